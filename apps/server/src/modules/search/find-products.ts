import type { api, ProductPage, Received } from "@larder/contract";
import type { Db } from "../../db/engine";
import { pageByField } from "./by-field";
import { interpret } from "./interpret";
import { barcodeLexeme } from "./lexemes";
import { passes, scopeOf, type Viewer } from "./scope";
import { anyMatch } from "./tsquery";

type Query = Received<typeof api.listProducts, "query">;
export type FoundProducts = Omit<ProductPage, "items"> & { items: string[] };

export async function findProducts(db: Db, viewer: Viewer, query: Query): Promise<FoundProducts> {
  const words = await interpret(db, scopeOf(viewer, query), query);
  const tsquery = query.barcode ? `'${barcodeLexeme(query.barcode)}'` : query.q ? anyMatch(words) : undefined;
  const page = await pageByField(db, { ...query, tsquery, condition: passes(viewer, query) });
  return { ...page, correctedQuery: null, droppedWords: [], matchedWords: words };
}

export async function supplierMatch(db: Db, q: string): Promise<string> {
  return anyMatch(await interpret(db, { supplierId: undefined, withUnlisted: false }, { q }));
}
