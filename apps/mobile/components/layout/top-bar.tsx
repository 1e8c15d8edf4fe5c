import { useIsFocused } from "expo-router";
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { colors, radii, space } from "@/src/lib/theme";

const useSlot = create<{ owner: string | null; content: ReactNode }>(() => ({ owner: null, content: null }));

/** Shows its children at the right of the top bar while its screen has the focus. One per screen. */
export function TopBarSlot({ children }: { children: ReactNode }): null {
  const owner = useId();
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) {
      return;
    }
    useSlot.setState({ owner, content: children });
    return () => useSlot.setState((slot) => (slot.owner === owner ? { owner: null, content: null } : slot));
  }, [owner, focused, children]);
  return null;
}

/** The capsule over every signed-in screen. */
export function TopBar({ leading }: { leading: ReactNode }): ReactElement {
  const { owner, content } = useSlot();
  return (
    <View role="banner" style={styles.bar}>
      {leading}
      <View key={owner} style={styles.slot}>
        {content}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 68,
    marginTop: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: 9,
    borderRadius: radii.xxl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  slot: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: space.xs },
});
