import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/lib/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = { icon: IconName; label: string; value: string };

/** One fact on a detail page: an icon, then a small label over a bold value. */
export function Fact({ icon, label, value }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} tone="faint" />
      </View>
      <View style={styles.words}>
        <Text variant="small" tone="second">
          {label}
        </Text>
        <Text variant="bold" selectable>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.md },
  // Level with the first two lines, however long the value runs.
  icon: { paddingTop: 10 },
  words: { flex: 1 },
});
