import { useState } from "react";
import type { TextInputProps } from "react-native";

type Handlers = Pick<TextInputProps, "onFocus" | "onBlur">;

/** Whether an input has the focus, with the handlers to give it. The caller's own handlers still run. */
export function useInputFocus({ onFocus, onBlur }: Handlers = {}): [focused: boolean, handlers: Handlers] {
  const [focused, setFocused] = useState(false);
  const handlers: Handlers = {
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return [focused, handlers];
}
