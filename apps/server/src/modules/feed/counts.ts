import type { PostCounts, ReactionKind } from "@larder/contract";
import { eq, sql } from "drizzle-orm";
import { only } from "../../db/queries";
import { posts, privateCounts } from "../../db/schema";
import { emit } from "../../platform/live";
import type { Work } from "../../platform/work";
import { postAudience, type Audience } from "./audience";
import type { PostRow, ThreadRow } from "./visibility";

export function countsOf({ id, revision, like, love, fire, publicCommentCount }: PostRow): PostCounts {
  return { postId: id, revision, reactionCounts: { like, love, fire }, publicCommentCount };
}

/** Changes counts that everyone sees, and tells them. */
export async function changeCounts(
  work: Work,
  postId: string,
  { like = 0, love = 0, fire = 0, comments = 0 }: Partial<Record<ReactionKind | "comments", number>>,
  supplierRooms: string[],
): Promise<PostRow> {
  const post = only(
    await work.db
      .update(posts)
      .set({
        like: sql`${posts.like} + ${like}`,
        love: sql`${posts.love} + ${love}`,
        fire: sql`${posts.fire} + ${fire}`,
        publicCommentCount: sql`${posts.publicCommentCount} + ${comments}`,
        revision: sql`${posts.revision} + 1`,
      })
      .where(eq(posts.id, postId))
      .returning(),
  );
  emit(work, postAudience(postId, supplierRooms), "post:counts", countsOf(post));
  return post;
}

/** Counts a comment in or out. A private one leaves the post's row alone, so not even its revision tells of it. */
export async function countComment(work: Work, thread: ThreadRow, change: 1 | -1, audience: Audience): Promise<void> {
  const { subjectType, subjectId: postId, supplierId, customerId } = thread;
  if (subjectType !== "post") {
    return;
  }
  if (!customerId) {
    await changeCounts(work, postId, { comments: change }, audience.supplier);
    return;
  }
  const seen = await work.db
    .insert(privateCounts)
    .values([supplierId, customerId].map((companyId) => ({ postId, companyId, commentCount: change })))
    .onConflictDoUpdate({
      target: [privateCounts.postId, privateCounts.companyId],
      set: { commentCount: sql`${privateCounts.commentCount} + ${change}` },
    })
    .returning();
  const counts = countsOf(only(await work.db.select().from(posts).where(eq(posts.id, postId))));
  for (const { companyId, commentCount } of seen) {
    const rooms = companyId === supplierId ? audience.supplier : audience.customer;
    emit(work, rooms, "post:counts", { ...counts, private: { companyId, commentCount } });
  }
}
