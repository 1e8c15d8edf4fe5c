import type { Module } from "../../platform/endpoint";
import { browsingEndpoints } from "./browsing";
import { editingEndpoints } from "./editing";
import { favoriteEndpoints } from "./favorites";
import { followEndpoints } from "./follows";
import { supplierEndpoints } from "./suppliers";

export { dropFollows, forgetShopper } from "./forgetting";
export { loadProducts } from "./load-products";
export { saveProducts, unlistSupplier, type ProductChange } from "./save-products";

export const catalogModule: Module = {
  endpoints: [
    ...browsingEndpoints,
    ...editingEndpoints,
    ...favoriteEndpoints,
    ...followEndpoints,
    ...supplierEndpoints,
  ],
};
