import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/lib/theme";
import { Text } from "./text";

type Props = { title: string; children: ReactNode };

/** An overline above a group of controls or cards, in a sheet or on a page. */
export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="overline" tone="second" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { marginBottom: space.xs },
});
