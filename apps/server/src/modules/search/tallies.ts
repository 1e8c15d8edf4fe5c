import { isNumber } from "@larder/contract";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../../db/engine";
import { searchSuppliers } from "../../db/schema";
import { spellingKeys } from "./spelling";

type Counted = { active: boolean; words: string[]; categoryKey: string; category: string };

export type Tallies = { count: (entry: Counted, change: 1 | -1) => void; save: (db: Db) => Promise<void> };

/**
 * Collects what a change to one supplier's entries does to the counts of words and categories. All suppliers
 * share those rows, so they are written last and in one order: locks are short and cannot cross.
 */
export function startTallies(supplierId: string): Tallies {
  const words = new Map<string, { listed: number; entries: number }>();
  const categories = new Map<string, { name: string; listed: number; removed: number }>();
  let listed = 0;

  function count(entry: Counted, change: 1 | -1): void {
    const step = entry.active ? change : 0;
    listed += step;
    for (const word of entry.words.filter((each) => !isNumber(each))) {
      const tally = words.get(word) ?? { listed: 0, entries: 0 };
      words.set(word, { listed: tally.listed + step, entries: tally.entries + change });
    }
    if (entry.active) {
      const tally = categories.get(entry.categoryKey) ?? { name: entry.category, listed: 0, removed: 0 };
      categories.set(entry.categoryKey, {
        name: change > 0 ? entry.category : tally.name,
        listed: tally.listed + step,
        removed: tally.removed + Number(change < 0),
      });
    }
  }

  async function save(db: Db): Promise<void> {
    const changedWords = [...words]
      .filter(([, tally]) => tally.listed !== 0 || tally.entries > 0)
      .map(([word, tally]) => ({ word, listed: tally.listed, keys: spellingKeys(word) }));
    await db.execute(sql`
      insert into search_words (word, listed, spelling_keys)
      select * from json_to_recordset(${JSON.stringify(changedWords)}) as changed(word text, listed int, keys text[])
      order by word
      on conflict (word) do update set listed = search_words.listed + excluded.listed`);
    // A category keeps its first spelling for as long as any product that was listed under it stays.
    await db.execute(sql`
      with changed as (
        select * from json_to_recordset(${JSON.stringify([...categories].map(([key, tally]) => ({ key, ...tally })))})
          as changed(key text, name text, listed int, removed int)
      )
      insert into search_categories as stored (key, name, listed) select key, name, listed from changed order by key
      on conflict (key) do update set listed = stored.listed + excluded.listed,
        name = case when stored.listed = (select removed from changed where changed.key = stored.key)
          then excluded.name else stored.name end`);
    await db
      .update(searchSuppliers)
      .set({ listed: sql`${searchSuppliers.listed} + ${listed}` })
      .where(eq(searchSuppliers.supplierId, supplierId));
  }

  return { count, save };
}
