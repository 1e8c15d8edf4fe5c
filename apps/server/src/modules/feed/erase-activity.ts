import { eq } from "drizzle-orm";
import { only } from "../../db/queries";
import { comments, posts, reactions, threads } from "../../db/schema";
import type { Work } from "../../platform/work";
import { removeComment } from "./change-comment";
import { setReaction } from "./reactions";
import { lockThread } from "./visibility";

/** Removes a user's comments and reactions as if they had done so by hand. Their posts are the company's, and stay. */
export async function eraseUserActivity(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const written = await db
    .select({ thread: threads, comment: comments })
    .from(comments)
    .innerJoin(threads, eq(threads.id, comments.threadId))
    .where(eq(comments.authorId, userId))
    .orderBy(threads.subjectId, threads.id);
  for (const each of written) {
    const located = await lockThread(work, each);
    if (located?.comment.authorId) {
      await removeComment(work, located);
    }
  }

  for (const reaction of await db
    .select()
    .from(reactions)
    .where(eq(reactions.userId, userId))
    .orderBy(reactions.postId)) {
    const post = only(await db.select().from(posts).where(eq(posts.id, reaction.postId)).for("no key update"));
    await setReaction(work, post, reaction, null);
  }
}
