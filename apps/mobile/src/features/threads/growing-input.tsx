import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "@/components/ui/text";
import { colors, fonts, radii, space } from "@/src/lib/theme";

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  invalid: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
};

/** One line that grows to five. A browser's textarea does not grow by itself, so an unseen copy of the text sizes it. */
export function GrowingInput({ label, invalid, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <View aria-hidden style={styles.padded}>
        <Text numberOfLines={5} style={styles.unseen}>{`${input.value}\u200b`}</Text>
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholder={label}
        placeholderTextColor={colors.textFaint}
        maxFontSizeMultiplier={2}
        multiline
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={[styles.padded, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.borderField,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.blue, boxShadow: `0 0 0 3px ${colors.blueBorder}` },
  invalid: { borderColor: colors.red },
  padded: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.md },
  unseen: { opacity: 0 },
  input: { ...fonts.body, position: "absolute", inset: 0, color: colors.text, textAlignVertical: "top" },
});
