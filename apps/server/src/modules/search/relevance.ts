import { sql, type SQL } from "drizzle-orm";
import { asHead, classLexeme, inName, lengthClasses, tellingWords } from "./lexemes";
import type { Reading, Term } from "./reading";
import { followedBy, orderedBy, type Viewer } from "./scope";
import { allOf, anyMatch, anyOne, begun, begunCode, exactCode, loose, oneOfWords, whole, type Place } from "./tsquery";

/** What lifts a product among those that match in the same way. See docs/search.md. */
const points = {
  exactCode: 4_000,
  tier: 1_000,
  typedForm: 100,
  nothingElseInName: 80,
  head: 50,
  ordered: 45,
  likeliestCategory: 40,
  wordOrder: 30,
  followed: 20,
  inStock: 10,
  eachNameWord: -3,
};

/** A way of matching. `lookups` are index queries that together cover it, shortest names first. */
export type Tier = { test: string; lookups: string[] };

const name: Place = { weights: inName };

function nameTier({ terms }: Reading, match: (term: Term, place: Place) => string): Tier {
  function everyTerm(place: Place): string {
    return allOf(terms.map((term) => match(term, place)));
  }
  return {
    test: everyTerm(name),
    lookups: lengthClasses.map((_, at) => everyTerm({ mark: (word) => classLexeme(at, word) })),
  };
}

/** The ways of matching, best first. */
export function tiersOf(reading: Reading): Tier[] {
  const code = reading.code?.looksLikeOne ? begunCode(reading) : exactCode(reading);
  const anywhere = anyMatch(reading);
  return [
    { test: code, lookups: [code] },
    nameTier(reading, whole),
    nameTier(reading, loose),
    { test: anywhere, lookups: [anywhere] },
  ];
}

/** The function behind `@@`. Written out, it is never answered from the index. */
export function holds(tsquery: SQL | string): SQL {
  return sql`ts_match_vq(terms, ${tsquery}::tsquery)`;
}

function when(condition: SQL, score: number): SQL {
  return sql`case when ${condition} then ${sql.raw(String(score))} else 0 end`;
}

/** "Tomatoes" is as good as "tomato". Other languages' endings may be chance, as with "pane" and "pani". */
function plainForms({ word, forms }: Term): string[] {
  return forms.filter((form) => form === word || [form, word].filter((each) => each.endsWith("s")).length === 1);
}

/** How well a row of `search_entries` matches, whoever asks. */
export function matchScore(reading: Reading, tiers: Tier[]): SQL {
  const { terms } = reading;
  const [code = "", wholeInName = "", looseInName = ""] = tiers.map(({ test }) => test);
  const typedForms = allOf(terms.map((term) => oneOfWords(plainForms(term), name)));
  const typedStarts = allOf(terms.map((term) => begun(term, name)));
  const inOrder = allOf(
    terms.map((term) => begun(term, name)),
    "<->",
  );
  const length = tellingWords(terms.map(({ word }) => word)).length;
  return sql`case
      when ${holds(code)} then ${sql.raw(String(3 * points.tier))} + ${when(holds(exactCode(reading)), points.exactCode)}
      when ${holds(wholeInName)} then ${sql.raw(String(2 * points.tier))} + ${when(holds(typedForms), points.typedForm)}
        + ${when(sql`name_length <= ${length}`, points.nothingElseInName)}
      when ${holds(looseInName)} then ${sql.raw(String(points.tier))} + ${when(holds(typedStarts), points.typedForm)}
      else 0 end
    + ${when(holds(anyOne(terms.map((term) => loose(term, { weights: asHead })))), points.head)}
    + ${when(holds(inOrder), points.wordOrder)}
    + name_length * ${sql.raw(String(points.eachNameWord))}`;
}

/** The category that the best matches are in. `pool` has `category_key` and `match`. */
export const likeliestCategory = sql`
  select category_key from pool group by category_key
  order by sum(power(2, greatest(match - (select max(match) from pool), -1000) / 40::float8)) desc, category_key limit 1`;

/** What is added to the match for this viewer. */
export function standingScore(viewer: Viewer, category: SQL): SQL {
  return sql`${when(sql`category_key = ${category}`, points.likeliestCategory)}
    + ${when(sql`product_id in (${orderedBy(viewer)})`, points.ordered)}
    + ${when(sql`supplier_id in (${followedBy(viewer)})`, points.followed)}
    + ${when(sql`in_stock`, points.inStock)}`;
}
