import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { prepared } from "../../db/queries";
import { comments, posts, products, threads } from "../../db/schema";
import type { Actor } from "../../platform/endpoint";
import { found, notFound, Refusal } from "../../platform/errors";
import type { Work } from "../../platform/work";

export type PostRow = typeof posts.$inferSelect;
export type ThreadRow = typeof threads.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;

/** A thread with one of its comments. */
export type Located = { thread: ThreadRow; comment: CommentRow };

/** Work done for a member of a company. */
export type MemberWork = Work & { actor: Actor };

export function isOpen(supplierId: SQLWrapper): SQL<boolean> {
  return sql`(select open.closed_at is null from companies open where open.id = ${supplierId})`;
}

/** Every customer sees a supplier's posts. Another supplier never does. */
export function seesSupplier(viewer: Pick<Actor, "companyId" | "companyType">, supplierId: string): boolean {
  return viewer.companyType === "customer" || viewer.companyId === supplierId;
}

export function seesThread(actor: Actor, { supplierId, customerId }: ThreadRow): boolean {
  return customerId ? [customerId, supplierId].includes(actor.companyId) : seesSupplier(actor, supplierId);
}

export function requireVisible<Row extends Pick<PostRow, "supplierId" | "deleted">>(
  actor: Actor,
  post: Row | undefined,
): Row {
  if (!post || !seesSupplier(actor, post.supplierId)) {
    throw notFound("post");
  }
  if (post.deleted) {
    throw new Refusal(404, { code: "post_deleted", message: "This post was deleted." });
  }
  return post;
}

const openPost = sql`${posts.id} = ${sql.placeholder("id")} and ${isOpen(posts.supplierId)}`;

/**
 * Comments and reactions take `counts`. The fan-out takes `reading`, which holds up only a change of `content`.
 * Whoever needs both a post and one of its threads locks the post first.
 */
export const selectPost = {
  none: prepared((db) => db.select().from(posts).where(openPost)),
  reading: prepared((db) => db.select().from(posts).where(openPost).for("key share")),
  counts: prepared((db) => db.select().from(posts).where(openPost).for("no key update")),
  content: prepared((db) => db.select().from(posts).where(openPost).for("update")),
};

export async function findPost(
  { db, actor }: MemberWork,
  id: string,
  lock: keyof typeof selectPost = "none",
): Promise<PostRow> {
  const [post] = await selectPost[lock](db, { id });
  return requireVisible(actor, post);
}

const productById = prepared((db) =>
  db
    .select({ id: products.id, supplierId: products.supplierId, name: products.name, active: products.active })
    .from(products)
    .where(sql`${products.id} = ${sql.placeholder("id")} and ${isOpen(products.supplierId)}`),
);

/** Unlisted products too: a conversation that has begun stays open. */
export async function findProduct(
  { db, actor }: MemberWork,
  id: string,
): Promise<Awaited<ReturnType<typeof productById>>[number]> {
  const [product] = await productById(db, { id });
  if (!product || !seesSupplier(actor, product.supplierId)) {
    throw notFound("product");
  }
  return product;
}

const commentWithThread = prepared((db) =>
  db
    .select({ thread: threads, comment: comments, open: isOpen(threads.supplierId) })
    .from(comments)
    .innerJoin(threads, eq(threads.id, comments.threadId))
    .where(eq(comments.id, sql.placeholder("id"))),
);

export async function findComment({ db, actor }: MemberWork, id: string): Promise<Located> {
  const [located] = await commentWithThread(db, { id });
  if (!located?.open || !seesThread(actor, located.thread)) {
    throw notFound("comment");
  }
  return located;
}

/** Takes the locks for changing a comment's thread, and gives both as they then are. */
export async function lockThread({ db }: Work, { thread, comment }: Located): Promise<Located | undefined> {
  await db.select({ id: posts.id }).from(posts).where(eq(posts.id, thread.subjectId)).for("no key update");
  await db.select({ id: threads.id }).from(threads).where(eq(threads.id, thread.id)).for("update");
  return (await commentWithThread(db, { id: comment.id }))[0];
}

export async function lockComment(work: MemberWork, id: string): Promise<Located> {
  return found(await lockThread(work, await findComment(work, id)), "comment");
}
