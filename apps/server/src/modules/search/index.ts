export { countCategories } from "./category-counts";
export { findProducts, supplierMatch } from "./find-products";
export { indexProducts, indexSupplier } from "./indexing";
export { headOf, tellingWords } from "./lexemes";
export type { Viewer } from "./scope";
