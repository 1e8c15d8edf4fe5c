import { newPost, postFaults } from "@larder/contract";
import type { PostDraft } from "./post-draft";

export type Faults = { text?: string; media?: string; productIds?: string };

/** Messages by dotted path, as the server names them, gathered under the editor's three fields. */
export function byField(messages: Record<string, string>): Faults {
  return Object.fromEntries(Object.entries(messages).map(([path, message]) => [path.split(".")[0], message]));
}

/** What the contract would refuse in a draft. Its files may still be on their way, so their addresses are not judged. */
export function faultsOf({ text, attachments, products }: PostDraft): Faults {
  const body = { text, media: attachments.map(({ alt }) => ({ alt })), productIds: products.map(({ id }) => id) };
  const issues = newPost.safeParse(body).error?.issues.filter(({ path }) => path.at(-1) !== "url") ?? [];
  return byField({
    ...postFaults({ text, media: attachments }),
    ...Object.fromEntries(
      issues.map(({ path, message }) => [path.join("."), path.at(-1) === "alt" ? `Alt text: ${message}` : message]),
    ),
  });
}
