import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/lib/theme";
import { Button } from "./button";

type Props = {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  /** The "-ing" form of the submit label. */
  busyLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  destructive?: boolean;
};

/** Two equal buttons that end a form or dialog. They stack when their labels do not fit side by side. */
export function FormActions(props: Props): ReactElement {
  const { submitLabel, onSubmit, onCancel, cancelLabel = "Cancel", busyLabel, busy, disabled, destructive } = props;
  return (
    <View style={styles.actions}>
      <Button label={cancelLabel} variant="outline" onPress={onCancel} style={styles.action} />
      <Button
        label={busy && busyLabel ? busyLabel : submitLabel}
        variant={destructive ? "danger" : "solid"}
        busy={busy}
        disabled={disabled}
        onPress={onSubmit}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: space.md },
  action: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", paddingHorizontal: space.md },
});
