import { fold, type Product } from "@larder/contract";
import { groupBy } from "../../platform/collections";
import { packKey, type Pack } from "./packs";
import type { FileRow, Stated } from "./read-rows";

export type Listed = Pick<Product, "id" | "active" | keyof Stated>;

/** A row's product, if it has one, or why it cannot be given one. */
export type Match = { product?: Listed; refusal?: string };

/** The pack of a new product, whose row may state half of one or none. */
export function packOf({ unit = "piece", packSize = 1 }: Stated): Pack {
  return { unit, packSize };
}

function nameKey(name = ""): string {
  return fold(name).replace(/\s+/g, " ");
}

function skuKey(sku: string | null | undefined): string {
  return (sku ?? "").toLowerCase();
}

/** A spreadsheet drops the zeros of 00731 when it opens a CSV file. */
export function lostZeros(written: string | null | undefined, known: string | null): boolean {
  return Boolean(written && known && /^0+$/.test(known.slice(0, -written.length)) && known.endsWith(written));
}

function holdsSamePack(stated: Stated, product: Listed): boolean {
  const { unit = product.unit, packSize = product.packSize } = stated;
  return packKey({ unit, packSize }) === packKey(product);
}

function narrow(products: Listed[], preferred: (product: Listed) => boolean): Listed[] {
  return products.some(preferred) ? products.filter(preferred) : products;
}

/**
 * Pairs rows with products: by SKU, then rows without one by name and pack, then new SKUs with products that had none.
 * `mentioned` has every product that some row may mean, a refused row included, so that it is never taken for missing.
 */
export function matchRows(
  rows: FileRow[],
  catalog: Listed[],
): { matches: Map<FileRow, Match>; mentioned: Set<Listed> } {
  const bySku = groupBy(catalog, (product) => skuKey(product.sku));
  const byName = groupBy(catalog, (product) => nameKey(product.name));
  const matches = new Map<FileRow, Match>();
  const claims = new Map<Listed, FileRow[]>();

  function assign(row: FileRow, candidates: Listed[], what: string): void {
    const closest = narrow(
      narrow(candidates, (each) => each.active),
      (each) => each.sku === (row.stated.sku ?? null),
    );
    const refusal = `${closest.length} of your products have this ${what}. Give each a SKU of its own.`;
    matches.set(row, closest.length > 1 ? { refusal } : { product: closest[0] });
    closest.forEach((product) => claims.get(product)?.push(row) ?? claims.set(product, [row]));
  }
  function namesakes({ stated }: FileRow, taken: Set<Listed>): Listed[] {
    return (byName.get(nameKey(stated.name)) ?? []).filter((each) => !taken.has(each) && holdsSamePack(stated, each));
  }

  const productRows = rows.filter((row) => !row.skip && (row.stated.sku || row.stated.name));
  const coded = productRows.filter((row) => row.stated.sku);
  for (const row of coded) {
    const sharing = bySku.get(skuKey(row.stated.sku));
    if (sharing) {
      assign(row, sharing, "SKU");
    }
  }
  const takenBySku = new Set(claims.keys());
  const uncoded = productRows.filter((row) => !row.stated.sku);
  uncoded.forEach((row) => assign(row, namesakes(row, takenBySku), "name and pack"));
  const taken = new Set(claims.keys());
  for (const row of coded.filter((each) => !matches.has(each))) {
    const adoptable = namesakes(row, taken).filter((each) => !each.sku || lostZeros(row.stated.sku, each.sku));
    assign(row, adoptable.slice(0, 1), "name and pack");
    adoptable.slice(0, 1).forEach((product) => taken.add(product));
  }

  const sameName = (row: FileRow): string => `${nameKey(row.stated.name)}\n${packKey(packOf(row.stated))}`;
  claims.forEach((group) => refuseRepeats(group, "mean the same product", matches));
  groupBy(uncoded, sameName).forEach((group) => refuseRepeats(group, "have the same name and pack", matches));
  groupBy(coded, (row) => skuKey(row.stated.sku)).forEach((group) =>
    refuseRepeats(group, "have the same SKU", matches),
  );

  const unread = rows.filter((row) => row.skip ?? row.refusal).map((row) => nameKey(row.title));
  return {
    matches,
    mentioned: new Set([...claims.keys(), ...[...new Set(unread)].flatMap((name) => byName.get(name) ?? [])]),
  };
}

/** Rows that disagree about one product are all refused. Of rows that agree in everything, the first stands. */
function refuseRepeats(group: FileRow[], clash: string, matches: Map<FileRow, Match>): void {
  const [first, ...repeats] = group;
  if (!first || repeats.length === 0) {
    return;
  }
  const said = JSON.stringify(first.stated);
  if (repeats.every((row) => JSON.stringify(row.stated) === said)) {
    repeats.forEach((row) => matches.set(row, { refusal: `This row repeats row ${first.number}.` }));
    return;
  }
  const numbers = group.slice(0, 5).map((row) => row.number);
  const last = group.length > 5 ? `${group.length - 5} more` : numbers.pop();
  group.forEach((row) => matches.set(row, { refusal: `Rows ${numbers.join(", ")} and ${last} ${clash}. Keep one.` }));
}
