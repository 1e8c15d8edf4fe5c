import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";

type Props = { visible: boolean; onClose: () => void };

export function PhotosDeniedDialog({ visible, onClose }: Props): ReactElement {
  function handleConfirm(): void {
    onClose();
    void openSettings();
  }
  return (
    <ConfirmDialog
      visible={visible}
      title="Allow access to your photos"
      message="Larder can add pictures once you allow photo access in Settings."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
