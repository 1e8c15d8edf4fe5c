import { api } from "@larder/contract";
import { anyOf } from "../../db/queries";
import { products } from "../../db/schema";
import { endpoint } from "../../platform/endpoint";
import { loadOrder } from "./read-orders";

export const reorderEndpoint = endpoint(api.getReorder, async (call) => {
  const { supplier, lines } = await loadOrder(call, call.params.id, call.actor.companyId);
  const { id, name, priceCents, unit, packSize, active, inStock } = products;
  const productIds = lines.map((line) => line.productId);
  const today = await call.db
    .select({ id, name, unitPriceCents: priceCents, unit, packSize, active, inStock })
    .from(products)
    .where(anyOf(id, productIds));
  const orderable = new Map(
    today.filter((each) => each.active && each.inStock && !supplier.closedAt).map((each) => [each.id, each]),
  );
  return {
    supplier,
    lines: lines.flatMap((previous) => {
      const current = orderable.get(previous.productId);
      const { productId, quantity } = previous;
      return current ? { productId, quantity, name: current.name, current, previous } : [];
    }),
    unavailable: lines
      .filter((line) => !orderable.has(line.productId))
      .map(({ productId, nameSnapshot }) => ({ productId, name: nameSnapshot })),
  };
});
