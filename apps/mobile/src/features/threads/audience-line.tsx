import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useActing } from "@/src/features/session";

type Props = { private: boolean; supplierName: string; customerName?: string | null; style?: StyleProp<ViewStyle> };

/** Says who can read a thread, or what is being written. */
export function AudienceLine({ private: isPrivate, supplierName, customerName, style }: Props): ReactElement {
  const isSupplier = useActing().can("supplier");
  const tone = isPrivate ? "amber" : "second";
  const open = isSupplier ? "All customers can see this" : "Other customers can see this";
  return (
    <View style={[styles.line, style]}>
      <Icon name={isPrivate ? "lock" : "users"} size={13} tone={tone} />
      <Text
        variant={isPrivate ? "smallBold" : "small"}
        tone={tone}
        numberOfLines={4}
        maxFontSizeMultiplier={1.4}
        style={styles.words}
      >
        {isPrivate ? `Private with ${isSupplier ? customerName : supplierName}` : open}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flexShrink: 1 },
});
