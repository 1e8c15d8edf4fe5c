import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useInputFocus } from "@/hooks/use-input-focus";
import { colors, fonts, radii, sizes } from "@/src/lib/theme";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  /** What is counted. The controls are called "Quantity of …", "More …" and "Fewer …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  max: number;
  min?: number;
  /** Turns the minus into a bin at the minimum. */
  onRemove?: () => void;
  /** Told when the typed text stops or starts being a quantity, so that a submit button can wait. */
  onValidChange?: (valid: boolean) => void;
  disabled?: boolean;
};

/** Minus, a typed whole number, plus. Wrong text stays on screen with its error and never reaches `onChange`. */
export function Stepper(props: Props): ReactElement {
  const { label, value, onChange, max, min = 1, onRemove, onValidChange, disabled } = props;
  // Typed text belongs to one label and value, so a recycled row or an outside change drops it.
  const [typed, setTyped] = useState<{ text: string; label: string; value: number } | null>(null);
  const [focused, focusHandlers] = useInputFocus();
  const text = typed?.value === value && typed.label === label ? typed.text : String(value);
  const invalid = parse(text) === null;
  const removes = onRemove !== undefined && value <= min;

  function parse(candidate: string): number | null {
    const number = /^\d+$/.test(candidate.trim()) ? Number(candidate) : NaN;
    return number >= min && number <= max ? number : null;
  }

  function handleText(next: string): void {
    const number = parse(next);
    setTyped({ text: next, label, value: number ?? value });
    onValidChange?.(number !== null);
    if (number !== null) {
      onChange(number);
    }
  }

  function handleRemove(): void {
    setTyped(null);
    onValidChange?.(true);
    onRemove?.();
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.pill, focused && styles.focused, invalid && styles.invalid]}>
        <IconButton
          icon={removes ? "trash-2" : "minus"}
          label={`${removes ? "Remove" : "Fewer"} ${label}`}
          variant="plain"
          tone="blue"
          disabled={disabled || (!removes && value <= min)}
          onPress={removes ? handleRemove : () => handleText(String(value - 1))}
        />
        <TextInput
          aria-label={`Quantity of ${label}`}
          aria-invalid={invalid}
          inputMode="numeric"
          selectTextOnFocus
          readOnly={disabled}
          maxFontSizeMultiplier={1.3}
          value={text}
          onChangeText={handleText}
          {...focusHandlers}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          label={`More ${label}`}
          variant="plain"
          tone="blue"
          disabled={disabled || value >= max}
          onPress={() => handleText(String(value + 1))}
        />
      </View>
      {invalid ? (
        <Text role="alert" variant="small" tone="red">
          {`Enter a whole number from ${min} to ${max.toLocaleString("en")}.`}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { width: sizes.tap * 3 + 2, gap: 4 },
  pill: {
    flexDirection: "row",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.blueBorder,
    backgroundColor: colors.blueWash,
  },
  focused: { borderColor: colors.blue },
  invalid: { borderColor: colors.red, backgroundColor: colors.redWash },
  input: {
    width: sizes.tap,
    minHeight: sizes.tap,
    padding: 0,
    textAlign: "center",
    fontSize: fonts.bold.fontSize,
    fontWeight: fonts.bold.fontWeight,
    color: colors.text,
  },
});
