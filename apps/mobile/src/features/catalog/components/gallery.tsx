import type { Product } from "@larder/contract";
import { useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { ProductPicture } from "@/src/features/product-parts";
import { colors, radii, space } from "@/src/lib/theme";

const RATIO = 3 / 2;

/** A product's pictures, one at a time, by swipe or by the arrows. */
export function Gallery({ product }: { product: Product }): ReactElement {
  const { imageUrls, category, name } = product;
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);

  if (imageUrls.length === 0) {
    return <ProductPicture product={product} side={144} style={styles.drawing} />;
  }
  const arrow = (step: -1 | 1, side: "left" | "right", label: string): ReactElement | null =>
    imageUrls[shown + step] ? (
      <IconButton
        icon={`chevron-${side}`}
        label={label}
        size="sm"
        onPress={() => strip.current?.scrollTo({ x: (shown + step) * width })}
        style={[styles.arrow, { [side]: space.xs }]}
      />
    ) : null;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.frame}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setShown(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {imageUrls.map((url, at) => (
          <View key={url} accessible role="img" aria-label={`${name}, picture ${at + 1} of ${imageUrls.length}`}>
            <ProductPicture
              product={{ category, imageUrls: [url] }}
              side={144}
              size="medium"
              style={{ width, height: width / RATIO, borderRadius: 0 }}
            />
          </View>
        ))}
      </ScrollView>
      {arrow(-1, "left", "Previous picture")}
      {arrow(1, "right", "Next picture")}
      {imageUrls.length > 1 ? (
        <Text variant="smallBold" tone="onDark" style={styles.position}>{`${shown + 1} / ${imageUrls.length}`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: "100%", borderRadius: 0 },
  frame: { aspectRatio: RATIO, backgroundColor: colors.recessed },
  arrow: { position: "absolute", top: "50%", marginTop: -22 },
  position: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.darkest,
    overflow: "hidden",
  },
});
