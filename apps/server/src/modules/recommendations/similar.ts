import { basePrice, categoryKey, splitWords, wordForms, type Product } from "@larder/contract";
import { sql, type SQL } from "drizzle-orm";
import { rows } from "../../db/queries";
import { products, searchEntries } from "../../db/schema";
import type { Work } from "../../platform/work";
import { headOf, tellingWords } from "../search";

/** Words that two quite different goods can share. */
const qualities = new Set(
  `organic bio fresh frozen dried smoked whole half sliced grated diced large small medium mini baby extra premium
  classic fine wild natural plain mixed red white green black yellow aged dop igp doc aop pdo ball block wheel bag box
  piece pack tin jar bottle case tub tray fresco fresca frais fraiche frisch frische biologico ecologico`
    .split(/\s+/)
    .flatMap(wordForms),
);

const mostWords = 5;
const candidatesPerProbe = 24;

type Candidate = { id: string; name: string; categoryKey: string };

/** The words that say what a product is, and the one that it is a kind of. */
function essenceOf(name: string): { words: string[]; head?: string } {
  const words = [...new Set(tellingWords(splitWords(name)))].filter((word) => word.length > 2 && !qualities.has(word));
  const head = headOf(name);
  return { words, head: head && words.includes(head) ? head : words.at(-1) };
}

/** Other suppliers' products of the same kind, or of the same category and with a word in common. Closest first. */
export async function findSimilar({ db }: Work, product: Product, most: number): Promise<string[]> {
  const { words: all, head = "" } = essenceOf(product.name);
  const words = [head, ...all.filter((word) => word !== head)].slice(0, mostWords);
  const category = categoryKey(product.category);
  const term = (word: string, where: string): string =>
    `(${wordForms(word)
      .map((form) => `'${form}':${where}`)
      .join("|")})`;
  const inName = words.map((word) => term(word, "AB"));

  // A common word has thousands of entries, so close matches are probed first, and loose ones only if those are few.
  function probe(query: string, condition: SQL = sql`true`): SQL {
    return sql`(select product_id from (
        select product_id, category_key from ${searchEntries}
        where terms @@ (select ${head ? query : null}::tsquery) and active and in_stock and supplier_id <> ${product.supplierId}
        limit ${sql.raw(String(5 * candidatesPerProbe))}) matching
      where ${condition} limit ${sql.raw(String(candidatesPerProbe))})`;
  }
  const candidates = await rows<Candidate>(
    db,
    sql`with close as (${probe(inName.join("&"))} union ${probe(term(head, "A"))})
        select found.* from (
          select * from close union
          select * from ${probe(inName.join("|"), sql`category_key = ${category}`)} loose
          where (select count(*) from close) < ${most}) matched,
        lateral (select id, name, category_key as "categoryKey" from ${products} where id = product_id limit 1) found
        order by id desc`,
  );

  const scored = candidates.map((candidate) => {
    const other = essenceOf(candidate.name);
    const shared = words.filter((word) => wordForms(word).some((form) => other.words.includes(form))).length;
    const sameKind = wordForms(head).includes(other.head ?? "");
    const overlap = shared / (all.length + other.words.length - shared);
    return {
      id: candidate.id,
      score: sameKind || candidate.categoryKey === category ? overlap + Number(sameKind) / 2 : 0,
    };
  });
  scored.sort((a, b) => b.score - a.score);
  // Beside a true match, one that merely shares a word would only mislead a comparison of prices.
  const close = scored.filter(({ score }) => score > 0 && score >= (scored[0]?.score ?? 0) / 3);
  return close.slice(0, most).map(({ id }) => id);
}

/** Those that are measured as `product` is come first, since only their prices compare with its own. */
export function byUnitPrice(similar: Product[], product: Product): Product[] {
  const unitPrice = (each: Product): { cents: number; per: string } =>
    basePrice(each) ?? { cents: each.priceCents / each.packSize, per: each.unit };
  const { per } = unitPrice(product);
  return similar
    .map((each) => ({ each, ...unitPrice(each) }))
    .sort((a, b) => Number(b.per === per) - Number(a.per === per) || a.per.localeCompare(b.per) || a.cents - b.cents)
    .map(({ each }) => each);
}
