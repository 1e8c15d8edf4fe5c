import { api } from "@larder/contract";
import { endpoint } from "../../platform/endpoint";
import { countCategories, findProducts } from "../search";
import { loadProduct, loadProducts } from "./load-products";

export const browsingEndpoints = [
  endpoint(api.listProducts, ({ db, actor, query }) =>
    findProducts(db, actor, query, (ids) => loadProducts(db, actor, ids)),
  ),

  endpoint(api.lookUpProducts, async ({ db, actor, body }) => ({ items: await loadProducts(db, actor, body.ids) }), {
    inTransaction: false,
  }),

  endpoint(api.getProduct, ({ db, actor, params }) => loadProduct(db, actor, params.id)),

  endpoint(api.listCategories, async ({ db, actor, query }) => {
    const items = await countCategories(db, actor, query);
    return { items, total: items.reduce((sum, { count }) => sum + count, 0) };
  }),
];
