import { findableWords, fold, foldCode, isLinkWord, isNumber, splitWords } from "@larder/contract";

/**
 * What an entry's tsvector holds. A word's weight says where it stands:
 * A is the head of the name, B the rest of the name, C the other text, and D the SKU and pack.
 */
export const inName = "AB";
export const asHead = "A";

/** Name words are stored again under their name's length, so that the index can hand out short names first. */
export const lengthClasses = [2, 3, 4, 5, 6, 8, Infinity];

export function classLexeme(lengthClass: number, word: string): string {
  return `${lengthClass}/${word}`;
}

export function codeLexeme(code: string): string {
  return `#${foldCode(code)}`;
}

/** A scanner reads one barcode as 12, 13 or 14 digits. */
export function barcodeLexeme(barcode: string): string {
  return `=${foldCode(barcode).replace(/^0+/, "")}`;
}

export function supplierLexeme(supplierId: string): string {
  return `@${supplierId.toLowerCase()}`;
}

const sizeWords = new Set(
  "oz ounce ounces fl lb lbs g gr kg ml cl l lt x ct count pk pack pc pcs pz gal qt pt each ea".split(" "),
);

/** The words that say what a product is. */
export function tellingWords(words: string[]): string[] {
  return words.filter((word) => !isNumber(word) && !isLinkWord(word) && !sizeWords.has(word));
}

const phraseEnd = /[,;(]|\s[-–|]\s|\s\d|\s(?:with|in|mit)\s/;
const romanceLink = /\s(?:d[ieu]|del(?:l[aeo])?|des|al|all[aeo]|ai|aux?|con|a l[a'])\s|\s(?:d|dell|all)'/;

/** What the name is a kind of: "cookies" in "Butter cookies, 200 g", and "biscotti" in "Biscotti al burro". */
export function headOf(name: string): string | undefined {
  const phrases = fold(name).split(phraseEnd);
  const phrase = phrases.find((each) => tellingWords(splitWords(each)).length > 0) ?? "";
  return tellingWords(splitWords(phrase)).at(romanceLink.test(phrase) ? 0 : -1);
}

export type Indexed = {
  supplierId: string;
  name: string;
  category: string;
  description: string;
  unit: string;
  packSize: number;
  sku: string | null;
  barcode: string | null;
};

type Entry = {
  /** A tsvector literal. Words hold only letters, digits and points, so quoting them is enough. */
  terms: string;
  nameLength: number;
  /** Its part of the vocabulary. */
  words: string[];
};

export function entryOf(product: Indexed, supplierName: string): Entry {
  const { name, sku, barcode } = product;
  const ordered = splitWords(name).filter((word) => !isLinkWord(word));
  const nameWords = new Set([...ordered, ...findableWords(name)]);
  const nameLength = new Set(tellingWords(ordered)).size;
  const lengthClass = lengthClasses.findIndex((most) => nameLength <= most);
  const head = headOf(name);
  const words = new Set([
    ...nameWords,
    ...findableWords(`${product.category}\n${supplierName}\n${product.description}`),
  ]);
  const codes = [sku, barcode].filter((code): code is string => foldCode(code ?? "") !== "");
  const apart = ordered.length + 2;
  const terms = [
    ...ordered.map((word, at) => `'${word}':${at + 1}${word === head ? "A" : "B"}`),
    ...[...words]
      .filter((word) => !ordered.includes(word))
      .map((word) => `'${word}':${apart}${nameWords.has(word) ? "B" : "C"}`),
    ...findableWords(`${product.packSize} ${product.unit} ${sku ?? ""}`).map((word) => `'${word}':${apart + 2}`),
    ...[
      ...[...nameWords].map((word) => classLexeme(lengthClass, word)),
      ...codes.map(codeLexeme),
      ...(barcode ? [barcodeLexeme(barcode)] : []),
      supplierLexeme(product.supplierId),
    ].map((lexeme) => `'${lexeme}'`),
  ];
  return { terms: terms.join(" "), nameLength, words: [...words] };
}

export function supplierTerms(name: string): string {
  return findableWords(name)
    .map((word, at) => `'${word}':${at + 1}B`)
    .join(" ");
}
