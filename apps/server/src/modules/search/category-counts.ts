import { categoryKey, standardCategories, type CategoryCount, type ProductFilters } from "@larder/contract";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/engine";
import { rows } from "../../db/queries";
import { interpret } from "./interpret";
import { entriesMatching, favoritesOf, orderedBy, passes, scopeOf, type Viewer } from "./scope";
import { anyMatch, within } from "./tsquery";

const standardNames = new Map(standardCategories.map((name) => [categoryKey(name), name]));

async function counting(db: Db, viewer: Viewer, filters: ProductFilters): Promise<SQL> {
  const { q, supplierId, followed, ordered, inStock, favorites } = filters;
  const scope = scopeOf(viewer, filters);
  if (![q, scope.supplierId, supplierId, followed, ordered, inStock, favorites].some(Boolean)) {
    return sql`select key, name, listed as count from search_categories where listed > 0`;
  }
  const source = q
    ? entriesMatching(within(scope, anyMatch(await interpret(db, scope, filters))))
    : sql`search_entries`;
  // Within one supplier, a category is spelt that supplier's way.
  const name = scope.supplierId
    ? sql`mode() within group (order by category)`
    : sql`(select name from search_categories where key = category_key)`;
  return sql`select category_key as key, ${name} as name, count(*) as count
             from ${source} as entry where ${passes(viewer, filters)} group by category_key`;
}

/** The categories of what the filters find: the viewer's own first, then the largest. */
export async function countCategories(db: Db, viewer: Viewer, filters: ProductFilters): Promise<CategoryCount[]> {
  const counts = await rows<CategoryCount>(
    db,
    sql`select counted.*, key = any(array(
          select distinct category_key from search_entries
          where product_id = any(array(${orderedBy(viewer)} union all ${favoritesOf(viewer)}))
        )) as mine
        from (${await counting(db, viewer, filters)}) as counted order by mine desc, count desc, key`,
  );
  return counts.map((each) => ({ ...each, name: standardNames.get(each.key) ?? each.name }));
}
