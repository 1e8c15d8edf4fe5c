import { sql, type SQL } from "drizzle-orm";
import { rows } from "../../db/queries";
import { dismissals, products, purchases } from "../../db/schema";
import type { Work } from "../../platform/work";
import type { Shortlist } from "./shortlist";
import type { Shopper } from "./signals";

/**
 * A product that may be recommended right now. `shortlisted` confirms one that the market picked. `followed` and
 * `others` are the newest of that block's exhausted categories, and `newest` is the fallback.
 */
export type Offer = { part: "shortlisted" | "followed" | "others" | "newest"; id: string; categoryKey: string };

type Wanted = { shortlisted: string[]; list: Shortlist; followed: string[]; depth: number };

/** A value that the planner cannot see. It then keeps one plan, where planning anew would take longer than running. */
function unseen(value: unknown, type: string): SQL {
  return sql`(select ${sql.param(value)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** Newest first. One statement, whose later parts run only if the earlier ones leave places open. */
export function readOffers({ db }: Work, { userId, companyId }: Shopper, wanted: Wanted): Promise<Offer[]> {
  const { list } = wanted;
  const depth = unseen(wanted.depth, "int");
  const followed = unseen(wanted.followed, "uuid[]");
  function newest(condition: SQL): SQL {
    return sql`select id, category_key, created_at from ${products}
      where ${condition} and active and in_stock and id not in (select product_id from excluded)
      order by created_at desc, id desc limit ${depth}`;
  }
  return rows<Offer>(
    db,
    sql`with excluded as materialized (
          select product_id from ${purchases} where customer_id = ${companyId}
          union all select product_id from ${dismissals} where user_id = ${userId}),
        followed as (
          select best.* from unnest(${unseen(list.followed.exhausted, "text[]")}) category(key), lateral (
            select offer.* from unnest(${followed}) supplier(id),
              lateral (${newest(sql`supplier_id = supplier.id and category_key = category.key`)}) offer
            order by created_at desc, id desc limit ${depth}) best),
        others as (
          select offer.* from unnest(${unseen(list.others.exhausted, "text[]")}) category(key),
            lateral (${newest(sql`category_key = category.key and supplier_id <> all(${followed})`)}) offer
          where (select count(*) from followed) < ${depth}),
        fallback as (
          select * from (
            (select offer.* from unnest(${followed}) supplier(id), lateral (${newest(sql`supplier_id = supplier.id`)}) offer
             order by created_at desc, id desc limit ${depth})
            union all (${newest(sql`cardinality(${followed}) = 0`)})) either
          where (select count(*) from followed) + (select count(*) from others) < ${depth})
        select part, id, category_key as "categoryKey" from (
          select 'shortlisted' as part, offer.* from unnest(${unseen(wanted.shortlisted, "uuid[]")}) picked(id), lateral (
            select id, category_key, created_at from ${products} where id = picked.id and active and in_stock limit 1) offer
          union all select 'followed', * from followed
          union all select 'others', * from others
          union all select 'newest', * from fallback) offers
        order by created_at desc, id desc`,
  );
}
