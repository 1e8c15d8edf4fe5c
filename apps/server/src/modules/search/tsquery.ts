import type { Scope } from "./scope";

export function anyMatch(words: string[], _scope?: Scope): string {
  return words.map((word) => `'${word}':*`).join("&") || "'-'";
}
