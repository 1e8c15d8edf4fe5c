import { fold } from "@larder/contract";
import { eq, sql } from "drizzle-orm";
import { inBatches, upsertMany } from "../../db/bulk";
import type { Db } from "../../db/engine";
import { anyOf, only } from "../../db/queries";
import { companies, products, searchEntries, searchSuppliers } from "../../db/schema";
import type { Work } from "../../platform/work";
import { entryOf, supplierTerms } from "./lexemes";
import { startTallies } from "./tallies";

/** Waits for the supplier's other writers, and gives its name as they left it. */
async function takeTurn(db: Db, supplierId: string): Promise<string> {
  await db
    .insert(searchSuppliers)
    .values({ supplierId, terms: "", listed: 0 })
    .onConflictDoUpdate({ target: searchSuppliers.supplierId, set: { listed: sql`${searchSuppliers.listed}` } });
  return only(await db.select({ name: companies.name }).from(companies).where(eq(companies.id, supplierId))).name;
}

type OnBatch = (size: number) => void;

async function rewriteEntries(
  db: Db,
  supplierId: string,
  supplierName: string,
  productIds: string[],
  onBatch?: OnBatch,
): Promise<void> {
  const tallies = startTallies(supplierId);
  for (const ids of inBatches(productIds)) {
    const before = await db
      .select({
        active: searchEntries.active,
        categoryKey: searchEntries.categoryKey,
        category: searchEntries.category,
        words: sql<string[]>`tsvector_to_array(ts_filter(${searchEntries.terms}, '{a,b,c}'))`,
      })
      .from(searchEntries)
      .where(anyOf(searchEntries.productId, ids));
    const after = (await db.select().from(products).where(anyOf(products.id, ids))).map((product) => ({
      ...product,
      ...entryOf(product, supplierName),
      productId: product.id,
      basePriceCents: product.basePriceCents ?? Infinity,
      sortName: Array.from(fold(product.name)).slice(0, 60).join(""),
    }));
    before.forEach((entry) => tallies.count(entry, -1));
    after.forEach((entry) => tallies.count(entry, 1));
    await upsertMany(db, searchEntries, searchEntries.productId, after);
    onBatch?.(ids.length);
  }
  // GIN queues new entries in a list that every search would have to read from end to end.
  await db.execute(sql`select gin_clean_pending_list('search_entries_terms')`);
  await tallies.save(db);
}

/** Brings the index in step with some products of one supplier. Call it once in a transaction, after their last change. */
export async function indexProducts(
  { db }: Work,
  supplierId: string,
  productIds: string[],
  onBatch?: OnBatch,
): Promise<void> {
  await rewriteEntries(db, supplierId, await takeTurn(db, supplierId), productIds, onBatch);
}

/** Makes a new or renamed supplier, and its products, findable by its name. */
export async function indexSupplier({ db }: Work, supplierId: string): Promise<void> {
  const name = await takeTurn(db, supplierId);
  await db
    .update(searchSuppliers)
    .set({ terms: supplierTerms(name) })
    .where(eq(searchSuppliers.supplierId, supplierId));
  const own = await db.select({ id: products.id }).from(products).where(eq(products.supplierId, supplierId));
  if (own.length > 0) {
    await rewriteEntries(
      db,
      supplierId,
      name,
      own.map((product) => product.id),
    );
  }
}
