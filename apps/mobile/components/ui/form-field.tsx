import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Field, type FieldProps } from "./field";

type Props<Values extends FieldValues, Output> = Omit<FieldProps, "value" | "error" | "ref"> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `Field` bound to react-hook-form: it shows its own error, and takes the focus when it is the first one wrong. */
export function FormField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...rest}
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
