import { api, errorBody, linesChanged, type CompanyBrief, type Order } from "@larder/contract";
import { invalidate, setCached } from "@/src/lib/query-client";
import { request } from "@/src/lib/request";
import { hasStatus, isRetryable } from "@/src/lib/request-error";
import { newRequestKey } from "@/src/lib/request-key";
import { withoutOrdered, withProblems, type CartLine } from "./cart-rules";
import { cartFor, changeCart, useCarts } from "./cart-store";

export type Changes = { changed: CartLine[]; gone: { name: string; outOfStock: boolean }[] };

export type Outcome =
  /** `earlier`: a try whose answer was lost had already made the order, from the cart as it was then. */
  { kind: "placed"; order: Order; earlier: boolean } | ({ kind: "changed" } & Changes);

/** The routes whose answers depend on what the company has bought. */
const purchaseReaders = [
  api.listUsualProducts,
  api.listRecommendations,
  api.listProducts,
  api.getProduct,
  api.listCategories,
];

function placed(supplier: CompanyBrief, order: Order, earlier: boolean): Outcome {
  changeCart(supplier, (cart) => withoutOrdered(cart, order));
  setCached(api.getOrder, { params: { id: order.id } }, order);
  void invalidate(api.listOrders, ...purchaseReaders);
  return { kind: "placed", order, earlier };
}

/** Sends a supplier's cart as an order, and brings the cart in line with the answer. */
export async function sendCart(supplier: CompanyBrief, requestedDate: string): Promise<Outcome> {
  const sent = cartFor(supplier);
  const requestKey = sent.requestKey ?? newRequestKey();
  changeCart(supplier, (cart) => ({ ...cart, requestKey, requestedDate, unanswered: true }));
  await useCarts.written();

  const body = {
    supplierId: supplier.id,
    requestedDate,
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    note: sent.note,
    lines: sent.lines.map(({ name: _name, previous: _previous, ...line }) => line),
  };
  try {
    return placed(supplier, await request(api.placeOrder, { body, idempotencyKey: requestKey }), false);
  } catch (error) {
    const conflict = hasStatus(error, 409) ? errorBody.parse(error.body) : undefined;
    if (conflict?.existingId) {
      return placed(supplier, await request(api.getOrder, { params: { id: conflict.existingId } }), true);
    }
    if (!isRetryable(error)) {
      // Only a conflict comes after the server has looked for the key, and so rules out an earlier order.
      changeCart(supplier, (cart) => ({ ...cart, unanswered: sent.unanswered && !conflict }));
    }
    const problems = linesChanged.safeParse(conflict).data?.lines;
    if (!problems) {
      throw error;
    }
    changeCart(supplier, (cart) => withProblems(cart, problems));
    void invalidate(api.getProduct, api.listProducts, api.listFavorites);
    const problemOf = new Map(problems.map(({ productId, problem }) => [productId, problem]));
    return {
      kind: "changed",
      changed: cartFor(supplier).lines.filter((line) => problemOf.has(line.productId)),
      gone: sent.lines.flatMap(({ productId, name }) => {
        const problem = problemOf.get(productId);
        return problem && problem !== "changed" ? { name, outOfStock: problem === "out_of_stock" } : [];
      }),
    };
  }
}
