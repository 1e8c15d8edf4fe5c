import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { space } from "@/src/lib/theme";

type Props = {
  count: number;
  /** The page to start on. */
  start?: number;
  onTurn: (index: number) => void;
  renderPage: (index: number) => ReactNode;
};

/** Fills its parent with pictures that swipe sideways. Only the page in view and its neighbours are drawn. */
export function Pager({ count, start = 0, onTurn, renderPage }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [index, setIndex] = useState(start);
  const width = size?.width ?? 0;

  function turnTo(page: number, animated = true): void {
    scroller.current?.scrollTo({ x: page * width, animated });
  }
  const realign = useEffectEvent(() => turnTo(index, false));
  useEffect(() => realign(), [width]);

  function handleScroll(offset: number): void {
    const page = Math.min(Math.max(Math.round(offset / width), 0), count - 1);
    if (page !== index) {
      setIndex(page);
      onTurn(page);
    }
  }

  if (count === 1) {
    return <View style={styles.fill}>{renderPage(0)}</View>;
  }
  return (
    // A screen that is covered by another measures zero in a browser.
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size ? (
        <ScrollView
          // A page can be a scroll view too, and this must not take it over.
          key="pages"
          ref={scroller}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          contentOffset={{ x: start * width, y: 0 }}
          scrollEventThrottle={32}
          tabIndex={0}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        >
          {Array.from({ length: count }, (_, page) => (
            <View key={page} style={{ width, height: size.height }}>
              {Math.abs(page - index) <= 1 ? renderPage(page) : null}
            </View>
          ))}
        </ScrollView>
      ) : (
        renderPage(start)
      )}
      {/* A mouse cannot swipe. */}
      {Platform.OS === "web" && index > 0 ? (
        <IconButton
          icon="chevron-left"
          label="Previous picture"
          variant="scrim"
          size="sm"
          onPress={() => turnTo(index - 1)}
          style={[styles.arrow, styles.previous]}
        />
      ) : null}
      {Platform.OS === "web" && index < count - 1 ? (
        <IconButton
          icon="chevron-right"
          label="Next picture"
          variant="scrim"
          size="sm"
          onPress={() => turnTo(index + 1)}
          style={[styles.arrow, styles.next]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  arrow: { position: "absolute", top: "50%", marginTop: -22 },
  previous: { left: space.xs },
  next: { right: space.xs },
});
