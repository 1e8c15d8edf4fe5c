import { z } from "zod";
import { done, id, pageOf, pageQuery } from "./fields";
import { product } from "./products";
import { defineRoutes } from "./route";

const byProduct = { access: "customer", params: z.object({ productId: id }), response: done } as const;

export const favoriteRoutes = defineRoutes({
  listFavorites: {
    method: "GET",
    path: "/favorites",
    summary: "The caller's favorite products that are listed, latest mark first",
    access: "customer",
    query: pageQuery,
    response: pageOf(product),
  },
  addFavorite: { method: "PUT", path: "/favorites/:productId", summary: "Mark a product as favorite", ...byProduct },
  removeFavorite: { method: "DELETE", path: "/favorites/:productId", summary: "Remove the mark", ...byProduct },
  listUsualProducts: {
    method: "GET",
    path: "/me/products",
    summary: "Listed products that the company has ordered or the caller has marked, for use offline. Latest first",
    access: "customer",
    query: pageQuery,
    response: pageOf(product),
  },
});
