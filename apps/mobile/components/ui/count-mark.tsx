import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii } from "@/src/lib/theme";
import { Text } from "./text";

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** A small blue number on the corner of a control, whose own label must say the count. Nothing at zero. */
export function CountMark({ count, style }: Props): ReactElement | null {
  if (count <= 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.mark, style]}>
      <Text variant="overline" tone="onDark" maxFontSizeMultiplier={1.2} style={styles.number}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.blue,
  },
  number: { letterSpacing: 0 },
});
