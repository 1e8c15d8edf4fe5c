import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "@/src/lib/theme";

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.line, style]} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.line } });
