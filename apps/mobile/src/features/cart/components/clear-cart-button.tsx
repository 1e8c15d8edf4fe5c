import type { CompanyBrief } from "@larder/contract";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { emptyCart } from "../cart-rules";
import { changeCart } from "../cart-store";

export function ClearCartButton({ supplier, disabled }: { supplier: CompanyBrief; disabled: boolean }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Empty this cart" variant="plain" size="sm" disabled={disabled} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={`Empty the cart for ${supplier.name}?`}
        confirmLabel="Empty cart"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => changeCart(supplier, () => emptyCart(supplier))}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
