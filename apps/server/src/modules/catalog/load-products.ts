import type { Product } from "@larder/contract";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../../db/engine";
import { anyOf, prepared } from "../../db/queries";
import { companies, products, toInstant } from "../../db/schema";
import { found } from "../../platform/errors";
import type { Viewer } from "../search";

const companyId = sql.placeholder("companyId");

const visibleProducts = prepared((db) =>
  db
    .select({
      product: products,
      supplier: { id: companies.id, name: companies.name, logoUrl: companies.logoUrl },
      favorite: sql<boolean | null>`(select true from favorites
        where user_id = ${sql.placeholder("userId")} and product_id = ${products.id})`,
      lastOrderedAt: sql<string | null>`(select last_ordered_at from purchases
        where customer_id = ${companyId} and product_id = ${products.id})`,
    })
    .from(products)
    .innerJoin(companies, eq(companies.id, products.supplierId))
    .where(
      and(
        anyOf(products.id, sql.placeholder("ids")),
        sql`case when ${sql.placeholder("isSupplier")} then ${products.supplierId} = ${companyId} else ${products.active} end`,
      ),
    ),
);

/** Products in the order asked, in one statement. A customer sees those that are listed, and a supplier its own. */
export async function loadProducts(db: Db, viewer: Viewer, ids: readonly string[]): Promise<Product[]> {
  const loaded = await visibleProducts(db, { ...viewer, ids, isSupplier: viewer.companyType === "supplier" });
  const byId = new Map(
    loaded.map(({ product, supplier, favorite, lastOrderedAt }): [string, Product] => [
      product.id,
      {
        ...product,
        supplier,
        currency: "EUR",
        favorite: favorite ?? false,
        lastOrderedAt: lastOrderedAt && toInstant(lastOrderedAt),
      },
    ]),
  );
  return ids.flatMap((id) => byId.get(id.toLowerCase()) ?? []);
}

export async function loadProduct(db: Db, viewer: Viewer, id: string): Promise<Product> {
  return found((await loadProducts(db, viewer, [id]))[0], "product");
}
