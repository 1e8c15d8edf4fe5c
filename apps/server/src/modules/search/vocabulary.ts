import { wordForms } from "@larder/contract";
import { sql } from "drizzle-orm";
import type { Db } from "../../db/engine";
import { rows } from "../../db/queries";
import { spellingKeys } from "./spelling";
import { synonymGroups } from "./synonyms";

export type KnownWord = { word: string; listed: number; soundsAlike: boolean };

/** What the catalog knows about a typed word. Counts are of listed products, so they give nothing away. */
export type Surroundings = {
  /** Roughly how many products have the word, a form of it, or a word that it starts. */
  uses: number;
  /** Words that may be a few edits away. */
  near: KnownWord[];
  /** The ways to cut it into two known words. */
  halves: [KnownWord, KnownWord][];
};

// A misspelt "aubergine" should be mended even where every product says "eggplant".
const synonymsByKey = new Map<string, string[]>();
for (const word of new Set(synonymGroups.flat(2))) {
  spellingKeys(word).forEach((key) => synonymsByKey.set(key, [...(synonymsByKey.get(key) ?? []), word]));
}

function cutsOf(word: string): string[][] {
  const letters = Array.from(word);
  return letters.slice(3).map((_, at) => [letters.slice(0, at + 2).join(""), letters.slice(at + 2).join("")]);
}

/** Looks around each of the words, in one statement. */
export async function surround(db: Db, words: string[]): Promise<Map<string, Surroundings>> {
  const asked = [...new Set(words)].map((word) => ({
    word,
    keys: spellingKeys(word),
    pieces: [...wordForms(word), ...cutsOf(word).flat()],
    spoken: /^[a-z]{5,}$/.test(word) ? word : null,
  }));
  const found = await rows<KnownWord & { typed: string; kind: "near" | "piece" | "longer" }>(
    db,
    sql`select asked.word as typed, found.*
        from json_to_recordset(${JSON.stringify(asked)}) as asked(word text, keys text[], pieces text[], spoken text),
        lateral (
          select 'near' as kind, word, listed, false as "soundsAlike" from search_words where spelling_keys && asked.keys
          union all
          select 'near', word, listed, true from search_words
          where metaphone(word, 12) = metaphone(asked.spoken collate "C", 12)
          union all
          select 'piece', word, listed, false from search_words where word = any(asked.pieces)
          union all
          select 'longer', '', coalesce(sum(listed), 0)::int, false from search_words
          where word > asked.word and word < asked.word || chr(1114111)
        ) as found`,
  );
  return new Map(
    asked.map(({ word, keys }) => {
      const own = found.filter(({ typed }) => typed === word);
      const pieces = new Map(own.filter(({ kind }) => kind === "piece").map((piece) => [piece.word, piece]));
      const counted = [...wordForms(word).map((form) => pieces.get(form)), own.find(({ kind }) => kind === "longer")];
      const synonyms = keys.flatMap((key) => synonymsByKey.get(key) ?? []);
      const near = [
        ...synonyms.map((synonym) => ({ word: synonym, listed: 0, soundsAlike: false })),
        ...own.filter(({ kind }) => kind === "near").sort((a, b) => Number(a.soundsAlike) - Number(b.soundsAlike)),
      ];
      const surroundings: Surroundings = {
        uses: counted.reduce((sum, each) => sum + (each?.listed ?? 0), 0),
        near: [...new Map(near.map((each) => [each.word, each])).values()],
        halves: cutsOf(word).flatMap((cut) => {
          const [left, right] = cut.map((piece) => pieces.get(piece));
          return left && right ? [[left, right]] : [];
        }),
      };
      return [word, surroundings];
    }),
  );
}
