import { foldCode, isNumber, queryWords, splitWords, type ProductFilters } from "@larder/contract";
import { sql } from "drizzle-orm";
import type { Db } from "../../db/engine";
import { rows } from "../../db/queries";
import { asTyped, guessesFor, type Guess } from "./guesses";
import { asHead, tellingWords } from "./lexemes";
import { readingOf, type Reading } from "./reading";
import { entriesMatching, unseen, type Scope } from "./scope";
import { allOf, anyMatch, anyOne, loose, within } from "./tsquery";
import { surround } from "./vocabulary";

const mostWords = 16;
const mostCorrections = 16;

/** Letters that are part of a code or a size, such as "A4X", "12oz" or "FR-BRI". They are never corrected. */
function codeWordsIn(q: string): Set<string> {
  return new Set(
    q.split(/\s+/).flatMap((chunk) => {
      const words = splitWords(chunk);
      return words.filter((word) => words.some(isNumber) || (words.length > 1 && word.length < 4));
    }),
  );
}

type Word = { typed: string; guesses: Guess[]; isKnown: boolean };

function totalDoubt(guesses: Guess[]): number {
  return guesses.reduce((sum, guess) => sum + guess.doubt, 0);
}

/** The likeliest ways to read all the words together. A word that nothing has must change, if it can. */
function corrections(words: Word[]): Guess[][] {
  return words.reduce<Guess[][]>(
    (chains, { guesses, isKnown }) =>
      chains
        .flatMap((chain) =>
          (isKnown || guesses.length === 1 ? guesses : guesses.slice(1)).map((guess) => [...chain, guess]),
        )
        .sort((a, b) => totalDoubt(a) - totalDoubt(b))
        .slice(0, mostCorrections),
    [[]],
  );
}

/** Readings that leave words out: those that nothing has, then any one more, then all but one. */
function relaxations(words: Word[]): Reading[] {
  const possible = words.filter(({ guesses, isKnown }) => isKnown || guesses.length > 1);
  const doubtfulFirst = [...possible].sort(
    (a, b) => Number(a.isKnown) - Number(b.isKnown) || Number(isNumber(b.typed)) - Number(isNumber(a.typed)),
  );
  const keptSets = [
    possible,
    ...doubtfulFirst.slice(0, 5).map((dropped) => possible.filter((word) => word !== dropped)),
    possible.filter(({ typed }) => tellingWords([typed]).length > 0),
    ...(possible.length > 2 ? doubtfulFirst.slice(-5).reverse() : []).map((word) => [word]),
  ];
  return keptSets
    .filter((kept) => kept.length < words.length && tellingWords(kept.map(({ typed }) => typed)).length > 0)
    .map((kept) =>
      readingOf(
        corrections(kept)[0] ?? [],
        words.filter((word) => !kept.includes(word)).map(({ typed }) => typed),
      ),
    );
}

/** The first reading that finds a product in scope. Only such a reading is ever offered, so none tells of a hidden one. */
async function firstThatFinds(
  db: Db,
  scope: Scope,
  readings: Reading[],
  tsqueryOf: (reading: Reading) => string = anyMatch,
): Promise<Reading | undefined> {
  if (readings.length === 0) {
    return undefined;
  }
  const tsqueries = readings.map((reading) => within(scope, tsqueryOf(reading)));
  const [first] = await rows<{ place: number }>(
    db,
    sql`select place from unnest(${unseen(tsqueries, "tsquery[]")}) with ordinality as tried(query, place)
        where exists(
          with found as materialized (select active from ${entriesMatching(sql`tried.query`)} as entry)
          select from found where active or ${scope.withUnlisted}
        ) order by place limit 1`,
  );
  return first && readings[first.place - 1];
}

/** Of the words that are kept, one should say what the product is: "butter" rather than "smoked". */
function matchWithHead(reading: Reading): string {
  return allOf([anyMatch(reading), anyOne(reading.terms.map((term) => loose(term, { weights: asHead })))]);
}

/**
 * Decides what a query means: as typed if that finds anything, else with typos mended, else with words left out.
 * It looks at the whole scope and not at the switches, so that the list and its category counts agree.
 */
export async function interpret(
  db: Db,
  scope: Scope,
  { q = "", exact }: ProductFilters,
  { mayRelax = true } = {},
): Promise<Reading> {
  const typedWords = queryWords(q).slice(0, mostWords);
  const text = foldCode(q);
  const looksLikeOne = text.length > 3 && (/\d/.test(text) || /^\S+[-_/.]\S*$/.test(q));
  const code = text ? { text, looksLikeOne } : undefined;
  const codeWords = codeWordsIn(q);
  const open = typedWords.filter((word) => word.length > 2 && !codeWords.has(word));
  if (exact || open.length === 0) {
    return { ...readingOf(typedWords.map(asTyped)), code };
  }

  const surroundings = await surround(db, open);
  const words = typedWords.map((typed, at): Word => {
    const around = surroundings.get(typed);
    const guesses = around ? guessesFor(typed, around, at === typedWords.length - 1) : [asTyped(typed)];
    return { typed, guesses, isKnown: around?.uses !== 0 };
  });
  const plain = { ...readingOf(words.flatMap(({ guesses }) => guesses.slice(0, 1))), code };
  if (words.length === 1 && words[0]?.isKnown && !scope.supplierId) {
    return plain;
  }
  if (words.every(({ isKnown }) => isKnown) && (await firstThatFinds(db, scope, [plain]))) {
    return plain;
  }
  const mended = await firstThatFinds(db, scope, [plain, ...corrections(words).map((guesses) => readingOf(guesses))]);
  const relaxed = mended || !mayRelax ? [] : relaxations(words);
  return (
    mended ??
    (await firstThatFinds(db, scope, relaxed, matchWithHead)) ??
    (await firstThatFinds(db, scope, relaxed)) ?? { ...readingOf(typedWords.map(asTyped)), code }
  );
}
