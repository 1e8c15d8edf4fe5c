import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import {
  Animated,
  Keyboard,
  Platform,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { space } from "@/src/lib/theme";
import { SearchField, type SearchFieldProps } from "./search-field";

/** How far down a list starts, under the dock. */
export const DOCK_INSET = 72;
const SCROLL_STEP = 8;

type DockScroll = { hidden: boolean; onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void };

/** Hides the dock on a scroll down, and brings it back on a scroll up or at the top. */
export function useDockScroll(): DockScroll {
  const [hidden, setHidden] = useState(false);
  const lastOffset = useRef(0);
  const onScroll = useCallback<DockScroll["onScroll"]>(({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    const step = offset - lastOffset.current;
    lastOffset.current = offset;
    if (offset <= SCROLL_STEP || Math.abs(step) > SCROLL_STEP) {
      setHidden(offset > SCROLL_STEP && step > 0);
    }
  }, []);
  return { hidden, onScroll };
}

/** A search field that floats over a list. `PagedList` mounts one when given `search`. */
export function SearchDock({ hidden, ...field }: SearchFieldProps & { hidden: boolean }): ReactElement {
  const [shown] = useState(() => new Animated.Value(1));
  const [gone, setGone] = useState(false);

  useEffect(() => {
    if (hidden) {
      Keyboard.dismiss();
    }
    const slide = Animated.timing(shown, {
      toValue: hidden ? 0 : 1,
      duration: 180,
      useNativeDriver: Platform.OS !== "web",
    });
    slide.start(({ finished }) => setGone(finished && hidden));
    return () => slide.stop();
  }, [hidden, shown]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-64, 0] });
  return (
    <Animated.View
      style={[styles.dock, { opacity: shown, transform: [{ translateY }] }, hidden && gone && styles.gone]}
    >
      <SearchField {...field} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", top: 10, left: space.lg, right: space.lg, zIndex: 1 },
  gone: { display: "none" },
});
