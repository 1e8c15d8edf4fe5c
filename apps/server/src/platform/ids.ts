import { createHash, randomBytes } from "node:crypto";
import { v7 } from "uuid";

/** Ids rise with time, which keeps indexes compact and breaks ties in order of creation. */
export function newId(): string {
  return v7();
}

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** What the database holds in place of a secret or an address. */
export function digest(...parts: string[]): string {
  return createHash("sha256").update(parts.join("\0")).digest("base64url");
}
