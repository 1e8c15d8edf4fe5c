import { formatMoney, orderTotal } from "@larder/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Text } from "@/components/ui/text";
import type { CartLine } from "../cart-rules";
import type { Changes } from "../send-cart";
import { OfferChange } from "./offer-change";

type Props = { changes: Changes; lines: CartLine[]; onConfirm: () => void; onCancel: () => void };

/** Shows what changed since the buyer filled the cart, and asks for the new total. */
export function ChangesDialog({ changes: { changed, gone }, lines, onConfirm, onCancel }: Props): ReactElement {
  return (
    <ConfirmDialog
      visible
      title="Your order has changed"
      message="Nothing has been ordered yet."
      confirmLabel={`Confirm ${formatMoney(orderTotal(lines))}`}
      cancelLabel="Back to cart"
      onConfirm={lines.length > 0 ? onConfirm : undefined}
      onCancel={onCancel}
    >
      {changed.map((line) => (
        <View key={line.productId}>
          <Text variant="bold">{`${line.quantity.toLocaleString("en")} × ${line.name}`}</Text>
          {line.previous ? <OfferChange previous={line.previous} current={line} /> : null}
        </View>
      ))}
      {gone.map(({ name, outOfStock }, index) => (
        <View key={index}>
          <Text variant="bold">{name}</Text>
          <Text variant="smallBold" tone="red">
            {`${outOfStock ? "Out of stock" : "No longer available"}, so it is left out`}
          </Text>
        </View>
      ))}
    </ConfirmDialog>
  );
}
