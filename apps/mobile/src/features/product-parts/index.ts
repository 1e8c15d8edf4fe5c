export { CategoryTile, ProductPicture } from "./product-picture";
export { PriceLine } from "./price-line";
export { StockBadge } from "./stock-badge";
export { ProductEntry } from "./product-entry";
