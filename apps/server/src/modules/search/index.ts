export { countCategories } from "./category-counts";
export { findProducts, supplierMatch } from "./find-products";
export { indexProducts, indexSupplier } from "./indexing";
export type { Viewer } from "./scope";
