import { invalid } from "../platform/errors";

const deepest = 12;

/** Refuses NUL, which PostgreSQL cannot store, and half characters, which it would silently replace. */
export function refuseUnstorableText(value: unknown, path: string[] = []): void {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    throw invalid({ [path.join(".")]: "This holds a character that cannot be stored. Type it again." });
  }
  if (typeof value === "object" && value !== null) {
    if (path.length > deepest) {
      throw invalid({ [path.join(".")]: "This is nested too deeply." });
    }
    for (const [key, inner] of Object.entries(value)) {
      refuseUnstorableText(inner, [...path, key]);
    }
  }
}
