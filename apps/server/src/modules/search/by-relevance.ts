import type { Page } from "@larder/contract";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../../db/engine";
import { readCursor, toPage } from "../../db/paging";
import { only, rows } from "../../db/queries";
import type { Reading } from "./reading";
import { holds, likeliestCategory, matchScore, standingScore, tiersOf } from "./relevance";
import { orderedBy, unseen, type Scope, type Viewer } from "./scope";
import { allOf, anyMatch, within } from "./tsquery";

/** More than a page, so that two sections always fill one. */
const sectionSize = 150;

const step = z.int().min(1).max(100);
const position = z.object({
  first: step,
  last: step,
  category: z.string(),
  score: z.int().min(-100_000).max(100_000),
  id: z.guid(),
});
/** Where a product stands. The section's bounds and category are kept, so that later pages rank by the same rule. */
type Position = z.output<typeof position>;

type Search = {
  viewer: Viewer;
  scope: Scope;
  reading: Reading;
  condition: SQL;
  ordered?: boolean;
  cursor?: string;
  limit: number;
};

/**
 * Ranks one section of the matches. A common word has tens of thousands, too many to score. So the index is
 * read in steps, from the best tier and shortest names down, and a section ends once it holds enough.
 * What the company has ordered joins the first section, however long its name.
 */
async function rankSection(
  db: Db,
  { viewer, scope, reading, condition, ordered, limit }: Search,
  first: number,
  after?: Position,
): Promise<{ ranked: Position[]; next: number | undefined }> {
  const tiers = tiersOf(reading);
  const lookups = tiers.flatMap((tier) => tier.lookups.map((lookup) => within(scope, lookup)));
  const tierOfStep = tiers.flatMap((tier, at) => tier.lookups.map(() => at + 1));
  const tests = tiers.map(({ test }, at) => allOf([test, ...tiers.slice(0, at).map((better) => `!${better.test}`)]));
  const steps = sql.raw(String(lookups.length));
  const isFirst = unseen(first === 1, "boolean");
  // All that was ordered is in the first section anyway, so a search of only that need not read further.
  const last = ordered ? 1 : (after?.last ?? null);
  const category = sql`(select category from likeliest)`;
  const section = only(
    await rows<{ last: number; category: string; ranked: [score: number, id: string][] }>(
      db,
      sql`with recursive ladder(step, found) as (
            select ${first - 1}::int, '{}'::tid[]
            union all
            select step + 1, found || array(
              select place from (
                select ctid as place, * from search_entries
                where terms @@ (${sql.param(lookups)}::tsquery[])[step + 1] offset 0
              ) as entry
              where ${holds(sql`(${sql.param(tests)}::tsquery[])[(${sql.param(tierOfStep)}::int[])[step + 1]]`)}
                and ${condition} and (${isFirst} or product_id not in (${orderedBy(viewer)})))
            from ladder
            where step < ${steps} and coalesce(step < ${unseen(last, "int")}, cardinality(found) < ${sql.raw(String(sectionSize))})
          ), section as (
            select step, found || array(
              select place from (
                select ctid as place, * from search_entries where product_id = any(array(${orderedBy(viewer)})) offset 0
              ) as entry
              where ${isFirst} and reached.step < ${steps} and ${holds(anyMatch(reading))} and ${condition}
            ) as found
            from (select * from ladder order by step desc limit 1) as reached
          ), pool as materialized (
            select product_id, supplier_id, category_key, in_stock, ${matchScore(reading, tiers)} as match
            from search_entries where ctid = any((select found from section)::tid[])
          ), likeliest as materialized (
            select coalesce(${unseen(after?.category ?? null, "text")}, (${likeliestCategory}), '') as category
          )
          select step as last, ${category} as category, to_json(array(
            select json_build_array(score, product_id) from (
              select * from (select product_id, match + ${standingScore(viewer, category)} as score from pool offset 0) as scored
              where coalesce((-score, product_id) > (-${unseen(after?.score ?? null, "int")}, ${unseen(after?.id ?? null, "uuid")}), true)
              order by score desc, product_id limit ${unseen(limit + 1, "int")}
            ) as best
          )) as ranked from section`,
    ),
  );
  return {
    ranked: section.ranked.map(([score, id]) => ({ first, last: section.last, category: section.category, score, id })),
    next: !ordered && section.last < lookups.length ? section.last + 1 : undefined,
  };
}

export async function pageByRelevance(db: Db, search: Search): Promise<Page<string>> {
  const after = readCursor(position, search.cursor);
  const { ranked, next } = await rankSection(db, search, after?.first ?? 1, after);
  if (next && ranked.length <= search.limit) {
    ranked.push(...(await rankSection(db, search, next)).ranked);
  }
  const page = toPage(ranked, search.limit, (last) => last);
  return { ...page, items: page.items.map(({ id }) => id) };
}
