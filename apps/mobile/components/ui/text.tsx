import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { fonts, inks, type Font, type Ink } from "@/src/lib/theme";

type Props = TextProps & { variant?: Font; tone?: Ink; align?: "left" | "center" | "right" };

/** All text in the app. It does not inherit: give a nested `Text` the variant of its parent. */
export function Text({ variant = "body", tone = "main", align, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[fonts[variant], { color: inks[tone], textAlign: align }, style]}
    />
  );
}
