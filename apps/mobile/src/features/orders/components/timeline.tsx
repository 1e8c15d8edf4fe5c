import type { OrderEvent } from "@larder/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { formatMoment } from "@/src/lib/dates";
import { colors, hues, radii, space } from "@/src/lib/theme";
import { statusLooks } from "../status-looks";

export function Timeline({ events }: { events: OrderEvent[] }): ReactElement {
  return (
    <Card title="Timeline" gap={12}>
      <View role="list" aria-label="Timeline">
        {events.map(({ id, status, by, at }, index) => {
          const { label, tone } = statusLooks[status];
          const latest = index === events.length - 1;
          return (
            <View key={id} role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <View
                  style={[styles.dot, latest && { backgroundColor: hues[tone].ink, borderColor: hues[tone].border }]}
                />
                {latest ? null : <View style={styles.stem} />}
              </View>
              <View style={[styles.words, !latest && styles.spaced]}>
                <Text variant="bold">{label}</Text>
                <Text variant="small" tone="second">{`${formatMoment(at)} · ${by?.displayName ?? "Automatic"}`}</Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center", paddingTop: 2 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.borderField,
  },
  stem: { flex: 1, width: 2, backgroundColor: colors.line },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
