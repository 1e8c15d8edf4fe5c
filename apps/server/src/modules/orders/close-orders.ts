import { and, eq, or } from "drizzle-orm";
import { only } from "../../db/queries";
import { companies, orders } from "../../db/schema";
import type { Work } from "../../platform/work";
import { tellCompany } from "./announce";
import { moveOrder } from "./move-order";

/** Call after closing a company. Its submitted orders end, and the other side of each open order is told. */
export async function closeOrdersOf(work: Work, companyId: string): Promise<void> {
  const { name, type } = only(await work.db.select().from(companies).where(eq(companies.id, companyId)));
  const open = await work.db
    .select()
    .from(orders)
    .where(and(eq(orders.stage, "open"), or(eq(orders.customerId, companyId), eq(orders.supplierId, companyId))))
    .orderBy(orders.id)
    .for("no key update");
  const reason = `${name} has closed its account.`;
  for (const { id, number, status, customerId, supplierId } of open) {
    if (status === "submitted") {
      await moveOrder(work, id, { status: type === "supplier" ? "rejected" : "cancelled", reason, companyId });
    } else {
      await tellCompany(work, type === "supplier" ? customerId : supplierId, id, {
        title: `Check order ${number}`,
        body: `${reason} The order was ${status}; phone them to settle it.`,
      });
    }
  }
}
