import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { space } from "@/src/lib/theme";
import { Button } from "./button";
import { Fact } from "./fact";

/** Another company's number, with a button that dials it. */
export function PhoneFact({ phone }: { phone: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.number}>
        <Fact icon="phone" label="Phone" value={phone} />
      </View>
      <Button label="Call" variant="wash" size="sm" onPress={() => void Linking.openURL(`tel:${phone}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  number: { flexGrow: 1 },
});
