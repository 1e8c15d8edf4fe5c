import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { signOut } from "./session-store";

export function SignOutButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Sign out" icon="log-out" variant="danger" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Sign out of Larder?"
        message="Carts and drafts on this device will be removed."
        confirmLabel="Yes, sign out"
        destructive
        onConfirm={() => void signOut()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
