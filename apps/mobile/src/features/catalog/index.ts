export { CatalogScreen } from "./catalog-screen";
export { FollowersScreen } from "./followers-screen";
export { ProductScreen } from "./product-screen";
export { RecommendationsScreen } from "./recommendations-screen";
export { SupplierScreen } from "./supplier-screen";
export { useCatalogUpkeep } from "./use-catalog-upkeep";
