import { categoryKey, type ProductFilters } from "@larder/contract";
import { and, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../platform/endpoint";

export type Viewer = Pick<Actor, "userId" | "companyId" | "companyType">;

/** The products that a search can reach at all, whatever its switches. */
export type Scope = { supplierId: string | undefined; withUnlisted: boolean };

export function scopeOf(viewer: Viewer, { supplierId }: ProductFilters): Scope {
  return viewer.companyType === "supplier"
    ? { supplierId: viewer.companyId, withUnlisted: true }
    : { supplierId, withUnlisted: false };
}

/**
 * A parameter that the planner cannot look at. PostgreSQL keeps a statement's plan only if knowing the values
 * gives no cheaper one, and planning the ranking takes longer than running it.
 */
export function unseen(value: unknown, type: string): SQL {
  return sql`(select ${sql.param(value)}::${sql.raw(type)})`;
}

export function orderedBy({ companyId }: Viewer): SQL {
  return sql`select product_id from purchases where customer_id = ${unseen(companyId, "uuid")}`;
}

export function followedBy({ companyId }: Viewer): SQL {
  return sql`select supplier_id from follows where customer_company_id = ${unseen(companyId, "uuid")}`;
}

export function favoritesOf({ userId }: Viewer): SQL {
  return sql`select product_id from favorites where user_id = ${userId}`;
}

/** A condition on the columns of `search_entries`: what the viewer may see, narrowed by all but the text. */
export function passes(viewer: Viewer, filters: ProductFilters & { category?: string }): SQL {
  return sql`${and(
    viewer.companyType === "supplier" ? sql`supplier_id = ${viewer.companyId}` : sql`active`,
    filters.supplierId ? sql`supplier_id = ${filters.supplierId}` : undefined,
    filters.category ? sql`category_key = ${categoryKey(filters.category)}` : undefined,
    filters.inStock ? sql`in_stock` : undefined,
    filters.followed ? sql`supplier_id in (${followedBy(viewer)})` : undefined,
    filters.ordered ? sql`product_id in (${orderedBy(viewer)})` : undefined,
    filters.favorites ? sql`product_id in (${favoritesOf(viewer)})` : undefined,
  )}`;
}

/**
 * The entries that match a tsquery. The offset keeps outer conditions and orders out of its plan,
 * so that it is always read through the word index.
 */
export function entriesMatching(tsquery: SQL | string): SQL {
  return sql`(select * from search_entries where terms @@ ${tsquery}::tsquery offset 0)`;
}
