import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, pressedLooks, radii, shadows } from "@/src/lib/theme";
import { Text } from "./text";

type Props = {
  children: ReactNode;
  padding?: 0 | 12 | 16 | 20;
  gap?: 0 | 4 | 8 | 12 | 16;
  /** Opens the card with spaced capitals, as a detail page's sections do. */
  title?: string;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  padding = 16,
  gap = 0,
  title,
  onPress,
  spokenLabel,
  style,
  testID,
}: Props): ReactElement {
  const box = [styles.card, paddings[padding], { gap }, padding === 0 && styles.clipped, style];
  const content = (
    <>
      {title ? (
        <Text role="heading" aria-level={2} variant="capitals" tone="second" style={gap === 0 && styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={box}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [box, pressed && pressedLooks.card]}
    >
      {content}
    </Pressable>
  );
}

// On the web an inline padding would beat the `paddingVertical` of a style sheet passed as `style`.
const paddings = StyleSheet.create({
  0: { padding: 0 },
  12: { padding: 12 },
  16: { padding: 16 },
  20: { padding: 20 },
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  clipped: { overflow: "hidden" },
  title: { marginBottom: 8 },
});
