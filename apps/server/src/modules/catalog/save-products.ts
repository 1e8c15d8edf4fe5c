import { basePrice, categoryKey, type NewProduct } from "@larder/contract";
import { and, eq } from "drizzle-orm";
import { inBatches, upsertMany } from "../../db/bulk";
import { anyOf } from "../../db/queries";
import { products } from "../../db/schema";
import { found } from "../../platform/errors";
import { newId } from "../../platform/ids";
import type { Work } from "../../platform/work";
import { indexProducts } from "../search";

export type ProductRow = typeof products.$inferSelect;

const blank = { description: "", sku: null, barcode: null, imageUrls: [], active: true, inStock: true };

export function newRow({ now }: Work, supplierId: string, id: string, fields: NewProduct): ProductRow {
  return withChanges(now, { ...blank, ...fields, id, supplierId, createdAt: now }, { ...blank, ...stated(fields) });
}

function stated<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Partial<Fields>;
}

type Stored = Omit<ProductRow, "categoryKey" | "basePriceCents" | "baseUnit" | "updatedAt">;

export function withChanges(now: string, before: Stored, changes: Partial<NewProduct>): ProductRow {
  const after = { ...before, ...stated(changes), id: before.id };
  const price = basePrice(after);
  return {
    ...after,
    category: after.category.replace(/\s+/g, " "),
    categoryKey: categoryKey(after.category),
    basePriceCents: price?.cents ?? null,
    baseUnit: price?.per ?? null,
    updatedAt: now,
  };
}

/** Those of the ids that are the supplier's, held until the transaction ends. */
export function lockProducts({ db }: Work, supplierId: string, ids: string[]): Promise<ProductRow[]> {
  return db
    .select()
    .from(products)
    .where(and(anyOf(products.id, ids), eq(products.supplierId, supplierId)))
    .orderBy(products.id)
    .for("no key update");
}

/** Hears how much of a save is done, from 0 to 1. */
type Progress = (fraction: number) => void;

export async function storeRows(
  work: Work,
  supplierId: string,
  changed: ProductRow[],
  onProgress?: Progress,
): Promise<void> {
  // Each row is written once, then indexed once.
  let steps = 0;
  const onBatch = (size: number): void => onProgress?.((steps += size) / (2 * changed.length));
  for (const batch of inBatches(changed)) {
    await upsertMany(work.db, products, products.id, batch);
    onBatch(batch.length);
  }
  await indexProducts(
    work,
    supplierId,
    changed.map((row) => row.id),
    onBatch,
  );
}

/** A product to add, or changes to one that exists. Fields that are left out keep their value. */
export type ProductChange = (NewProduct & { id?: undefined }) | (Partial<NewProduct> & { id: string });

/**
 * Saves any number of one supplier's products and gives their ids. It notifies nobody and checks no pictures.
 * Call it once in a transaction, and near its end: it takes locks that all suppliers share.
 */
export function saveProducts(
  outer: Work,
  supplierId: string,
  changes: ProductChange[],
  onProgress?: Progress,
): Promise<string[]> {
  return outer.transact(async (work) => {
    const ids = changes.flatMap(({ id }) => id ?? []);
    const existing = new Map((await lockProducts(work, supplierId, ids)).map((row) => [row.id, row]));
    const changed = changes.map((change) =>
      change.id === undefined
        ? newRow(work, supplierId, newId(), change)
        : withChanges(work.now, found(existing.get(change.id), "product"), change),
    );
    await storeRows(work, supplierId, changed, onProgress);
    return changed.map((row) => row.id);
  });
}

/** Takes a closed company's products off the market. */
export async function unlistSupplier(work: Work, supplierId: string): Promise<void> {
  const listed = await work.db
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.supplierId, supplierId), eq(products.active, true)));
  if (listed.length > 0) {
    await saveProducts(
      work,
      supplierId,
      listed.map(({ id }) => ({ id, active: false })),
    );
  }
}
