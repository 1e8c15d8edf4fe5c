import { isNumber, wordForms } from "@larder/contract";
import type { Guess } from "./guesses";
import { synonymsIn } from "./synonyms";

/** One word of a query, and all that stands for it. A product must satisfy every term. */
export type Term = {
  word: string;
  /** The same word: its singular and plural, and what it makes when joined to the word before or after. */
  forms: string[];
  /** Beginnings of longer words. */
  starts: string[];
  /** Synonyms and other spellings, each a phrase. */
  others: string[][];
};

/** One way to understand a whole query. */
export type Reading = {
  terms: Term[];
  /** The whole query as a SKU or barcode. Only what was typed is ever taken for one. */
  code?: { text: string; looksLikeOne: boolean };
  droppedWords: string[];
};

/** "k" in "special k bars" and "l" in "1 l" are whole words; a last word may be unfinished. */
function mayBeUnfinished(words: string[], at: number): boolean {
  const [before = "", word = ""] = [words[at - 1], words[at]];
  return !isNumber(word) && (word.length > 2 || (at === words.length - 1 && !isNumber(before)));
}

export function readingOf(guesses: Guess[], droppedWords: string[] = []): Reading {
  const parts = guesses.flatMap(({ words, also }) => words.map((word) => ({ word, also })));
  const words = parts.map(({ word }) => word);
  const synonyms = synonymsIn(words);
  const terms = parts.map(({ word, also }, at): Term => {
    const joined = [words.slice(Math.max(at - 1, 0), at + 1), words.slice(at, at + 2)]
      .filter((pair) => pair.length === 2 && !pair.some(isNumber))
      .map((pair) => pair.join(""));
    return {
      word,
      forms: [word, ...joined].flatMap(wordForms),
      starts: [...(mayBeUnfinished(words, at) ? [word] : []), ...joined],
      others: [...also, ...(synonyms[at] ?? [])],
    };
  });
  return { terms, droppedWords };
}
