import type { ReactElement } from "react";
import { Platform, type StyleProp, type TextStyle } from "react-native";
import { Text } from "./text";

type Props = { text: string; style: StyleProp<TextStyle> };

/** White letters that are part of a picture, such as initials. On the web CSS draws them, so they join no control's name. */
export function Glyphs({ text, style }: Props): ReactElement {
  const content = Platform.OS === "web" ? { dataSet: { glyphs: text } } : { children: text };
  return <Text tone="onDark" allowFontScaling={false} style={style} {...content} />;
}
