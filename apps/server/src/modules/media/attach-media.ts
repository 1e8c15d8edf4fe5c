import { and, eq, inArray, not, or } from "drizzle-orm";
import { anyOf } from "../../db/queries";
import { media, mediaUses } from "../../db/schema";
import { invalid, Refusal } from "../../platform/errors";
import type { Work } from "../../platform/work";
import { releaseMedia } from "./removal";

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
  work: Work,
  { holderId, urls, from, field, allowVideo = false }: Attachment,
): Promise<(typeof media.$inferSelect)[]> {
  const { db } = work;
  const ofHolder = eq(mediaUses.holderId, holderId);
  const accepted = or(
    from.companyId ? eq(media.companyId, from.companyId) : undefined,
    from.userId ? eq(media.userId, from.userId) : undefined,
    inArray(media.url, db.select({ url: mediaUses.url }).from(mediaUses).where(ofHolder)),
  );
  // The lock keeps the removal job off these files until their new use has committed.
  const known =
    urls.length === 0
      ? []
      : await db
          .select()
          .from(media)
          .where(and(anyOf(media.url, urls), accepted))
          .orderBy(media.url)
          .for("no key update");
  const files = urls.flatMap((url) => known.find((each) => each.url === url) ?? []);
  if (files.length < urls.length) {
    const { status, body } = invalid({ [field]: "A file is no longer stored. Upload it again." });
    throw new Refusal(status, { ...body, missingUrls: urls.filter((url) => !known.some((each) => each.url === url)) });
  }
  if (!allowVideo && files.some((file) => file.kind === "video")) {
    throw invalid({ [field]: "Choose a picture, not a video." });
  }

  if (urls.length > 0) {
    await db.update(media).set({ attached: true }).where(anyOf(media.url, urls));
    await db
      .insert(mediaUses)
      .values(urls.map((url) => ({ holderId, url })))
      .onConflictDoNothing();
  }
  await releaseMedia(
    work,
    await db
      .delete(mediaUses)
      .where(and(ofHolder, not(anyOf(mediaUses.url, urls))))
      .returning(),
  );
  return files;
}
