import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/lib/theme";
import { Text } from "./text";

type Props = { title: string; overline?: string; detail?: string; trailing?: ReactNode };

export function PageHeading({ title, overline, detail, trailing }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        {overline ? (
          <Text variant="overline" tone="blue" numberOfLines={1} style={styles.overline}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        {detail ? <Text tone="second">{detail}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md, marginBottom: space.sm },
  words: { flex: 1, gap: space.xs },
  overline: { marginBottom: space.xs },
});
