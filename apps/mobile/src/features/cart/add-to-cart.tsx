import { limits } from "@larder/contract";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/ui/button";
import { Stepper } from "@/components/ui/stepper";
import { useActing } from "@/src/features/session";
import { addToCart, setQuantity, useCartQuantity, type CartProduct } from "./cart-store";

type Props = {
  product: CartProduct;
  /** "sm" for rows and tiles; "md" is a page's main action. */
  size?: "sm" | "md";
  /** For the button. The stepper is always 134 wide. */
  style?: StyleProp<ViewStyle>;
};

/** One tap adds a pack, and the button becomes a stepper. It is nothing for a member who cannot order. */
export function AddToCart({ product, size = "sm", style }: Props): ReactElement | null {
  const { id, name, supplier, active, inStock } = product;
  const quantity = useCartQuantity(product);
  if (!useActing().can("placeOrder")) {
    return null;
  }
  if (quantity > 0) {
    return (
      <Stepper
        label={name}
        value={quantity}
        max={limits.quantity}
        onChange={(next) => setQuantity(supplier, id, next)}
        onRemove={() => setQuantity(supplier, id, 0)}
      />
    );
  }
  return (
    <Button
      label={size === "sm" ? "Add" : "Add to cart"}
      spokenLabel={size === "sm" ? `Add ${name} to cart` : undefined}
      icon="plus"
      variant={!active || !inStock ? "outline" : size === "sm" ? "wash" : "solid"}
      size={size}
      disabled={!active || !inStock}
      onPress={() => addToCart(product)}
      style={style}
    />
  );
}
