import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState, type ReactElement } from "react";
import { ConfirmDialog } from "./confirm-dialog";

type Guard = {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call it after a save, before leaving. */
  release: () => void;
};

/** Asks before a screen with unsaved typing is left. */
export function useDiscardGuard(dirty: boolean): Guard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [blocked, setBlocked] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) {
      leave();
    } else {
      setBlocked({ leave });
    }
  });

  function handleDiscard(): void {
    setBlocked(null);
    blocked?.leave();
  }

  return {
    release: () => void (released.current = true),
    dialog: (
      <ConfirmDialog
        visible={blocked !== null}
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={handleDiscard}
        onCancel={() => setBlocked(null)}
      />
    ),
  };
}
