import { and, eq, not, or } from "drizzle-orm";
import { anyOf } from "../../db/queries";
import { media, mediaUses } from "../../db/schema";
import { invalid } from "../../platform/errors";
import type { Work } from "../../platform/work";

type Attachment = {
  /** The post, product, company or user that shows the files. */
  holderId: string;
  urls: string[];
  /** Whose uploads are accepted: the company's, the user's, or either when both are given. */
  from: { companyId?: string; userId?: string };
  /** Where a refusal is shown. */
  field: string;
  allowVideo?: boolean;
};

/** Makes `urls` the files that a holder shows, in place of any before, and returns them in that order. */
export async function attachMedia(
  { db }: Work,
  { holderId, urls, from, field, allowVideo = false }: Attachment,
): Promise<(typeof media.$inferSelect)[]> {
  const owned = or(
    from.companyId ? eq(media.companyId, from.companyId) : undefined,
    from.userId ? eq(media.userId, from.userId) : undefined,
  );
  const known = await db
    .select()
    .from(media)
    .where(and(anyOf(media.url, urls), owned))
    .for("key share");
  const files = urls.map((url) => {
    const file = known.find((each) => each.url === url);
    if (!file || (file.kind === "video" && !allowVideo)) {
      throw invalid({
        [field]: file ? "Choose a picture, not a video." : "A file is no longer stored. Upload it again.",
      });
    }
    return file;
  });
  await db.delete(mediaUses).where(and(eq(mediaUses.holderId, holderId), not(anyOf(mediaUses.url, urls))));
  if (urls.length > 0) {
    await db
      .insert(mediaUses)
      .values(urls.map((url) => ({ holderId, url })))
      .onConflictDoNothing();
  }
  return files;
}
