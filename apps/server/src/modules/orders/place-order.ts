import { api, isSameOffer, orderTotal, pastDateMessage, type LineProblem, type Received } from "@larder/contract";
import { and, eq, sql } from "drizzle-orm";
import { anyOf, prepared } from "../../db/queries";
import { companies, orderEvents, orderLines, orders, products } from "../../db/schema";
import { minute, shift } from "../../platform/clock";
import type { Call } from "../../platform/endpoint";
import { conflict, found, invalid } from "../../platform/errors";
import { creation } from "../../platform/idempotency";
import { newId } from "../../platform/ids";
import { announceOrder } from "./announce";
import { addPurchases } from "./purchases";
import { loadOrder } from "./read-orders";

type Placing = Call<typeof api.placeOrder>;
type Body = Received<typeof api.placeOrder, "body">;
type Offered = Awaited<ReturnType<typeof offeredProducts>>[number];
type Line = Offered & { quantity: number };

/** The last time zone in which a day ends. */
const LATEST_UTC_OFFSET = -12 * 60;

// Shared locks: orders do not wait for each other, but closing a company waits for them and then finds them.
const lockParties = prepared((db) =>
  db
    .select({ id: companies.id, type: companies.type, name: companies.name, closedAt: companies.closedAt })
    .from(companies)
    .where(anyOf(companies.id, sql.placeholder("ids")))
    .orderBy(companies.id)
    .for("share"),
);

// The lines are both checked against and copied from this one read, so an edit comes wholly before or after the order.
const offeredProducts = prepared((db) => {
  const { id, name, sku, unit, packSize, priceCents, active, inStock } = products;
  return db
    .select({ productId: id, name, sku, unit, packSize, unitPriceCents: priceCents, active, inStock })
    .from(products)
    .where(and(anyOf(id, sql.placeholder("productIds")), eq(products.supplierId, sql.placeholder("supplierId"))));
});

function requireComingDay(now: string, { requestedDate, utcOffsetMinutes = LATEST_UTC_OFFSET }: Body): void {
  if (requestedDate < shift(now, utcOffsetMinutes * minute).slice(0, 10)) {
    throw invalid({ requestedDate: pastDateMessage });
  }
}

async function requireOpenParties({ db, actor, body }: Placing): Promise<void> {
  const parties = await lockParties(db, { ids: [actor.companyId, body.supplierId] });
  found(
    parties.find((party) => party.type === "supplier"),
    "supplier",
  );
  const closed = parties.find((party) => party.closedAt);
  if (closed) {
    throw conflict("company_closed", `${closed.name} has closed its account. Nothing was ordered.`);
  }
}

function problemWith(asked: Body["lines"][number], product: Offered | undefined): LineProblem | undefined {
  const { productId } = asked;
  if (!product?.active) {
    return { problem: "unavailable", productId, name: product?.name ?? null };
  }
  if (!product.inStock) {
    return { problem: "out_of_stock", productId, name: product.name };
  }
  const { name, unitPriceCents, unit, packSize } = product;
  const current = { unitPriceCents, unit, packSize };
  return isSameOffer(asked, current) ? undefined : { problem: "changed", productId, name, current };
}

async function checkedLines({ db, body: { supplierId, lines } }: Placing): Promise<Line[]> {
  const offered = await offeredProducts(db, { supplierId, productIds: lines.map((line) => line.productId) });
  const byId = new Map(offered.map((product) => [product.productId, product]));
  const problems = lines.flatMap((line) => problemWith(line, byId.get(line.productId)) ?? []);
  if (problems.length > 0) {
    const subject = problems.length === 1 ? "1 line has" : `${problems.length} lines have`;
    throw conflict("lines_changed", `${subject} changed. Nothing was ordered.`, { lines: problems });
  }
  return lines.map(({ productId, quantity }) => ({ ...found(byId.get(productId), "product"), quantity }));
}

async function insertOrder({ db, now, actor, body }: Placing, id: string, lines: Line[]): Promise<void> {
  const leadingNames = lines.slice(0, 3).map((line) => line.name);
  const numbered = lines.map((line, position) => ({ ...line, position, id: newId() }));
  await db.execute(sql`
    with placed as (
      insert into ${orders} (id, customer_id, supplier_id, placed_by, status, requested_date, note, total_cents,
                             line_count, leading_names, created_at, updated_at)
      values (${id}, ${actor.companyId}, ${body.supplierId}, ${actor.userId}, 'submitted', ${body.requestedDate},
              ${body.note}, ${orderTotal(lines)}, ${lines.length}, ${sql.param(leadingNames)}, ${now}, ${now})
    ), submitted as (
      insert into ${orderEvents} (id, order_id, status, by_user_id, at)
      values (${newId()}, ${id}, 'submitted', ${actor.userId}, ${now})
    )
    insert into ${orderLines}
      (order_id, id, product_id, position, name_snapshot, sku, unit, pack_size, unit_price_cents, quantity)
    select ${id}::uuid, line.* from json_to_recordset(${JSON.stringify(numbered)}::text::json) as line(
      id uuid, "productId" uuid, position int, name text, sku text, unit text, "packSize" float8,
      "unitPriceCents" int, quantity int)`);
}

export const placeOrderEndpoint = creation(api.placeOrder, {
  async create(call, id) {
    requireComingDay(call.now, call.body);
    await requireOpenParties(call);
    await insertOrder(call, id, await checkedLines(call));
    const order = await loadOrder(call, id, call.actor.companyId);
    await addPurchases(call, order);
    await announceOrder(call, order, call.actor.userId);
    return order;
  },
  load: (call, id) => loadOrder(call, id, call.actor.companyId),
  describe: (order) => `Order ${order.number}`,
});
