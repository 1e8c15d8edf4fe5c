export { CategoryTile, ProductPicture } from "./product-picture";
export { PriceLine } from "./price-line";
export { StockBadge } from "./stock-badge";
