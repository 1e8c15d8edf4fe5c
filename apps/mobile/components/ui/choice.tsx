import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, pressedLooks, radii, space } from "@/src/lib/theme";
import { Card } from "./card";
import { FieldFrame, FieldLabel, type FieldFrameProps } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Row } from "./row";
import { Sheet } from "./sheet";
import { Text } from "./text";

export type ChoiceOption<Value> = { value: Value; label: string; detail?: string; icon?: IconName };

type ListProps<Value> = {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

type Props<Value> = ListProps<Value> & FieldFrameProps & { placeholder?: string; disabled?: boolean };

/** A box that shows the chosen option and opens a sheet with the others. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, placeholder = "Choose", disabled, required, help, error, style } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function handleChange(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <FieldFrame hideLabel {...{ label, help, error, style }}>
      <Pressable
        role="button"
        aria-label={`${label}: ${chosen?.label ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.box, error ? styles.invalid : null, (pressed || disabled) && pressedLooks.row]}
      >
        <View style={styles.words}>
          <FieldLabel label={label} required={required} />
          <Text variant={chosen ? "bold" : "body"} tone={chosen ? "main" : "faint"} numberOfLines={2}>
            {chosen?.label ?? placeholder}
          </Text>
        </View>
        <Icon name="chevron-down" tone="faint" />
      </Pressable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChoiceList label={label} options={options} value={value} onChange={handleChange} />
      </Sheet>
    </FieldFrame>
  );
}

/** The options of a single choice, laid open. Prefer it to `Choice` for a few options, and inside a sheet. */
export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ListProps<Value>): ReactElement {
  return (
    <Card padding={0}>
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {options.map((option) => (
          <Row
            key={option.value}
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            tone={option.value === value ? "blue" : undefined}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.borderField,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red },
  words: { flex: 1, gap: 2 },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
