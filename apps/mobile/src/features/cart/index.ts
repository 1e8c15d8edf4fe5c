export { AddToCart } from "./add-to-cart";
export { CartButton, openCart } from "./cart-button";
export { unavailableNotice } from "./cart-rules";
export { CartScreen } from "./cart-screen";
export { fillCart, useCartQuantity } from "./cart-store";
