import { wordForms } from "@larder/contract";
import { barcodeLexeme, codeLexeme, supplierLexeme } from "./lexemes";
import type { Reading, Term } from "./reading";
import type { Scope } from "./scope";

/** No entry has this lexeme. */
export const nothing = "'-'";

export function anyOne(queries: string[]): string {
  return queries.length > 0 ? `(${queries.join("|")})` : nothing;
}

export function allOf(queries: string[], operator: "&" | "<->" = "&"): string {
  return queries.length > 0 ? `(${queries.join(operator)})` : nothing;
}

/** Where words are looked for: under a weight, which needs the row, or under a mark, which the index alone answers. */
export type Place = { weights?: string; mark?: (word: string) => string };

function lexeme(word: string, { weights = "", mark }: Place, isStart = false): string {
  const flags = (isStart ? "*" : "") + weights;
  return `'${mark ? mark(word) : word}'${flags && `:${flags}`}`;
}

export function oneOfWords(words: string[], place: Place): string {
  return anyOne(words.map((word) => lexeme(word, place)));
}

export function whole(term: Term, place: Place): string {
  return oneOfWords(term.forms, place);
}

export function begun(term: Term, place: Place): string {
  return anyOne([whole(term, place), ...term.starts.map((start) => lexeme(start, place, true))]);
}

export function loose(term: Term, place: Place): string {
  const phrases = term.others.map((phrase) =>
    // Marked lexemes have no positions.
    allOf(
      phrase.map((word) => oneOfWords(wordForms(word), place)),
      place.mark ? "&" : "<->",
    ),
  );
  return anyOne([begun(term, place), ...phrases]);
}

export function exactCode({ code }: Reading): string {
  return anyOne(code ? [`'${codeLexeme(code.text)}'`, `'${barcodeLexeme(code.text)}'`] : []);
}

/** One or two characters are the start of too many codes to mean any. */
export function begunCode(reading: Reading): string {
  const text = reading.code?.text ?? "";
  return anyOne([exactCode(reading), ...(text.length > 2 ? [`'${codeLexeme(text)}':*`] : [])]);
}

export function within({ supplierId }: Scope, tsquery: string): string {
  return supplierId ? allOf([tsquery, `'${supplierLexeme(supplierId)}'`]) : tsquery;
}

/** Everything that a reading finds. */
export function anyMatch(reading: Reading): string {
  return anyOne([allOf(reading.terms.map((term) => loose(term, {}))), begunCode(reading)]);
}
