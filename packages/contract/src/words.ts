import { wordForms } from "./word-forms";

// Letters that Unicode does not take apart into a base and an accent.
const plainLetters: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ħ: "h", ı: "i", ς: "σ",
}; // prettier-ignore

/** Text without case or accents, and with one kind of apostrophe. */
export function fold(text: string): string {
  if (/^[ -_a-~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/[™℠]/g, " ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\u00ad]/gu, "")
    .replace(/[ßæœøłđðþħıς]/g, (letter) => plainLetters[letter] ?? letter);
}

// Letters and digits part company, so "12oz" and "12 oz" are the same two words.
const wordPattern = /\d+(?:[.,]\d+)?|\p{L}+(?:'\p{L}+)*/gu;
const elision = /^(?:[dl]|qu|[dn]ell|d?all|sull)'(?=..)/;
const longestWord = 40;
const longestCode = 64;

function plainWord(piece: string): string {
  const plain = /^\d/.test(piece) ? piece.replace(",", ".").replace(/\.00?$|(\.\d)0$/, "$1") : piece.replace(/'/g, "");
  return plain.length > longestWord ? Array.from(plain).slice(0, longestWord).join("") : plain;
}

/** The folded words of a text, in order. "Huile d'olive 0,75l" is huile, olive, 0.75, l. */
export function splitWords(text: string): string[] {
  return (fold(text).match(wordPattern) ?? []).map((piece) => plainWord(piece.replace(elision, "")));
}

const linkWords = new Set(
  "and with of the in di del della con al alla e de du des la le et au aux y mit und von".split(" "),
);

/** Words such as "with" and "di", which a name may have or lack. */
export function isLinkWord(word: string): boolean {
  return linkWords.has(word);
}

/** The words that a search asks for. A link word counts only at the end, where it may be the start of another. */
export function queryWords(query: string): string[] {
  return splitWords(query).filter((word, at, all) => !isLinkWord(word) || at === all.length - 1);
}

/** Every word by which a text is found: its own, and both readings of "d'olive" and "O'Brien". */
export function findableWords(text: string): string[] {
  return (fold(text).match(wordPattern) ?? []).flatMap((piece) =>
    [piece, ...(piece.includes("'") ? [piece.replace(/^.*?'/, "")].filter((rest) => rest.length > 2) : [])].map(
      plainWord,
    ),
  );
}

/** A SKU or barcode as it is compared: "FR-BRI 01" and "frbri01" are one code. */
export function foldCode(code: string): string {
  return (fold(code).match(/[\p{L}\d]/gu) ?? []).slice(0, longestCode).join("");
}

/** Numbers match whole: 12 is not 120. */
export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function wordTest(typed: string): (word: string) => boolean {
  const forms = wordForms(typed);
  return isNumber(typed) ? (word) => word === typed : (word) => word.startsWith(typed) || forms.includes(word);
}

type Searchable = {
  name: string;
  category: string;
  description: string;
  unit: string;
  packSize: number;
  sku: string | null;
  barcode: string | null;
  supplier: { name: string };
};

/** A test for products that are at hand. It follows the server's word rules, without its typos and synonyms. */
export function productMatcher(query: string): (product: Searchable) => boolean {
  const code = foldCode(query);
  const matchesText = textMatcher(query);
  return ({ name, category, description, packSize, unit, sku, barcode, supplier }) =>
    (code.length > 2 && [sku, barcode].some((each) => each && foldCode(each).startsWith(code))) ||
    matchesText([name, category, supplier.name, description, packSize, unit, sku].join(" "));
}

/** A test that a text has every word of the query, in any order, joined or apart. */
export function textMatcher(query: string): (text: string) => boolean {
  const typed = queryWords(query);
  const tests = typed.map(wordTest);
  return (text) => {
    const words = findableWords(text);
    const pairs = words.slice(1).map((word, at) => ({ first: words[at] ?? "", joined: words[at] + word }));
    return typed.every(
      (word, at) =>
        words.some((each) => tests[at]?.(each)) ||
        (!isNumber(word) &&
          (pairs.some(({ first, joined }) => word.length > first.length + 1 && joined.startsWith(word)) ||
            [word + (typed[at + 1] ?? ""), (typed[at - 1] ?? "") + word].some((joined) =>
              words.some(wordTest(joined)),
            ))),
    );
  };
}

export type TextRun = { text: string; matched: boolean };

/** Cuts a text into runs, marking the whole words that match. `words` is a search's `matchedWords`, or `splitWords(query)`. */
export function highlight(text: string, words: readonly string[]): TextRun[] {
  const tests = words.map(wordTest);
  const runs: TextRun[] = [];
  for (const piece of text.split(/(\d+(?:[.,]\d+)?|[\p{L}\p{M}]+(?:['’][\p{L}\p{M}]+)*)/u).filter(Boolean)) {
    const matched = findableWords(piece).some((word) => tests.some((test) => test(word)));
    const last = runs.at(-1);
    if (last?.matched === matched) {
      last.text += piece;
    } else {
      runs.push({ text: piece, matched });
    }
  }
  return runs;
}
