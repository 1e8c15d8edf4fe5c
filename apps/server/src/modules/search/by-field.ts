import type { Page, ProductSort } from "@larder/contract";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../../db/engine";
import { cursorInstant, readCursor, toPage } from "../../db/paging";
import { rows } from "../../db/queries";
import { toInstant } from "../../db/schema";
import { entriesMatching } from "./scope";

const sorts = {
  relevance: { column: "sort_name", type: "text", key: z.string() },
  price: { column: "price_cents", type: "int", key: z.string().regex(/^\d{1,9}$/) },
  basePrice: {
    column: "base_price_cents",
    type: "float8",
    key: z.string().regex(/^(Infinity|\d{1,20}(\.\d{1,30})?(e[+-]\d\d?)?)$/),
  },
  newest: { column: "created_at", type: "timestamptz", key: cursorInstant },
} satisfies Record<ProductSort, unknown>;

type Listing = { tsquery: string | undefined; condition: SQL; sort: ProductSort; cursor?: string; limit: number };

/** A page of product ids in the order of one field. With nothing to be relevant to, that field is the name. */
export async function pageByField(db: Db, { tsquery, condition, sort, cursor, limit }: Listing): Promise<Page<string>> {
  const { type, key } = sorts[sort];
  const column = sql.raw(sorts[sort].column);
  const [direction, beyond] = sort === "newest" ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const last = readCursor(z.tuple([z.literal(sort), key, z.guid()]), cursor);
  const found = await rows<{ id: string; value: string | number }>(
    db,
    sql`select product_id as id, ${column} as value
        from ${tsquery === undefined ? sql`search_entries` : entriesMatching(tsquery)} as entry
        where ${condition}
          ${last && sql`and (${column}, product_id) ${beyond} (${last[1]}::${sql.raw(type)}, ${last[2]}::uuid)`}
        order by ${column} ${direction}, product_id ${direction} limit ${limit + 1}`,
  );
  const page = toPage(found, limit, ({ id, value }) => [
    sort,
    sort === "newest" ? toInstant(String(value)) : String(value),
    id,
  ]);
  return { ...page, items: page.items.map(({ id }) => id) };
}
