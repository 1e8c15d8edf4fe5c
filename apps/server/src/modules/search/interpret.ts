import { queryWords, type ProductFilters } from "@larder/contract";
import type { Db } from "../../db/engine";
import type { Scope } from "./scope";

export async function interpret(_db: Db, _scope: Scope, { q = "" }: ProductFilters): Promise<string[]> {
  return queryWords(q);
}
