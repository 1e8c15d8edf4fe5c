import { api, type Supplier } from "@larder/contract";
import { and, eq, getTableColumns, isNull, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../../db/engine";
import { readCursor, toPage } from "../../db/paging";
import { companies } from "../../db/schema";
import { endpoint, type Actor } from "../../platform/endpoint";
import { found } from "../../platform/errors";
import { supplierMatch } from "../search";

const sortName = sql<string>`lower(companies.name)`;
const nameKey = z.tuple([z.string(), z.guid()]);

function selectSuppliers(
  db: Db,
  { companyId, userId }: Actor,
  condition: SQL | undefined,
  limit: number,
): Promise<(Supplier & { sortName: string })[]> {
  return db
    .select({
      ...getTableColumns(companies),
      sortName,
      productCount: sql<number>`coalesce((select listed from search_suppliers where supplier_id = companies.id), 0)`,
      following: sql<boolean>`exists(select from follows
        where customer_company_id = ${companyId} and supplier_id = companies.id)`,
      muted: sql<boolean>`exists(select from mutes where user_id = ${userId} and supplier_id = companies.id)`,
    })
    .from(companies)
    .where(and(sql`${companies.type} = 'supplier'`, isNull(companies.closedAt), condition))
    .orderBy(sortName, companies.id)
    .limit(limit);
}

export async function loadSupplier(db: Db, actor: Actor, id: string): Promise<Supplier> {
  const onlyItself = actor.companyType === "supplier" ? eq(companies.id, actor.companyId) : undefined;
  return found((await selectSuppliers(db, actor, and(eq(companies.id, id), onlyItself), 1))[0], "supplier");
}

export const supplierEndpoints = [
  endpoint(api.listSuppliers, async ({ db, actor, query }) => {
    const last = readCursor(nameKey, query.cursor);
    const condition = and(
      last && sql`(${sortName}, ${companies.id}) > (${last[0]}, ${last[1]}::uuid)`,
      query.followed
        ? sql`${companies.id} in (select supplier_id from follows where customer_company_id = ${actor.companyId})`
        : undefined,
      query.q
        ? sql`${companies.id} = any(array(
            select supplier_id from search_suppliers where terms @@ ${await supplierMatch(db, query.q)}::tsquery))`
        : undefined,
    );
    const suppliers = await selectSuppliers(db, actor, condition, query.limit + 1);
    return toPage(suppliers, query.limit, (supplier) => [supplier.sortName, supplier.id]);
  }),

  endpoint(api.getSupplier, ({ db, actor, params }) => loadSupplier(db, actor, params.id)),
];
