import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack, type TabPath } from "@/src/lib/navigation";
import { space } from "@/src/lib/theme";
import { Button } from "./button";

type Props = { fallback?: TabPath; onBack?: () => void; children?: ReactNode };

/** The first line of a stacked page: "Back", facing a badge or buttons. */
export function BackRow({ fallback, onBack = () => goBack(fallback), children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Button label="Back" icon="arrow-left" variant="plain" size="sm" onPress={onBack} style={styles.back} />
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, marginVertical: -space.xs },
  back: { paddingHorizontal: space.sm, marginLeft: -space.sm },
  end: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: space.xs },
});
