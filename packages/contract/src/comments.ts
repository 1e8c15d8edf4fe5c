import { z } from "zod";
import { companyBrief } from "./companies";
import { byId, done, id, instant, pageOf, pageQuery, requiredText } from "./fields";
import { limits } from "./limits";
import { person } from "./people";
import { clientId } from "./posts";
import { defineRoutes } from "./route";

export const comment = z.object({
  id: z.string(),
  /** One of these two is set: a thread hangs from a post or from a product. */
  postId: z.string().nullable(),
  productId: z.string().nullable(),
  supplierId: z.string(),
  /** The thread's first comment, or null for that comment itself. */
  parentId: z.string().nullable(),
  /** Author and company are null once the comment is deleted. */
  authorId: z.string().nullable(),
  author: person.nullable(),
  companyId: z.string().nullable(),
  company: companyBrief.nullable(),
  fromSupplier: z.boolean(),
  text: z.string(),
  /** Whom it answers: for a reply to a reply, and for a private reply to a public comment. */
  replyTo: person.nullable(),
  private: z.boolean(),
  /** In a private thread, the one customer that sees it. */
  customer: companyBrief.nullable(),
  /** Only a thread's first comment is kept when deleted, without its text, while it has replies. */
  deleted: z.boolean(),
  clientId: z.string().nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Comment = z.output<typeof comment>;

/** A user in several companies hears the events of all of them: this picks those of the company in use. */
export function seesComment(companyId: string, { customer, supplierId }: Comment): boolean {
  return !customer || customer.id === companyId || supplierId === companyId;
}

type Member = { userId: string; companyId: string };
type Authored = Pick<Comment, "authorId" | "supplierId" | "deleted">;

export function mayEditComment({ userId }: Member, { authorId, deleted }: Authored): boolean {
  return !deleted && authorId === userId;
}

export function mayDeleteComment(member: Member, target: Authored): boolean {
  return mayEditComment(member, target) || (!target.deleted && target.supplierId === member.companyId);
}

export const thread = comment.extend({
  /** Oldest first. The latest few, or those around the reply that was asked for. */
  replies: z.array(comment),
  replyCount: z.number(),
  /** For `listReplies`, where there are replies before or after these. */
  earlierCursor: z.string().nullable(),
  laterCursor: z.string().nullable(),
  /** For the supplier: since when a customer has waited for an answer here. Otherwise null. */
  waitingSince: instant.nullable(),
});
export type Thread = z.output<typeof thread>;

/** A thread with what it hangs from, for showing it away from there. */
export const placedThread = thread.extend({
  subject: z.object({
    /** The product's name, or the start of the post's text. */
    title: z.string(),
    imageUrl: z.string().nullable(),
    supplier: companyBrief,
  }),
});
export type PlacedThread = z.output<typeof placedThread>;

export const commentBar = z.object({ customer: companyBrief, createdAt: instant });
export type CommentBar = z.output<typeof commentBar>;

export type CommentRemoval = Pick<Comment, "id" | "postId" | "productId" | "parentId"> & {
  /** Whether its thread is gone too. A first comment whose thread stays shows as removed. */
  threadGone: boolean;
};

/**
 * Public comments go to the post's watchers, the supplier's members and the thread's participants.
 * Private ones go only to the members of their two companies, watching or not.
 */
export type CommentEvents = {
  "comment:new": (comment: Comment) => void;
  "comment:updated": (comment: Comment) => void;
  "comment:deleted": (removal: CommentRemoval) => void;
  /** To the supplier's members, when the list or the last word of one of its threads changed. */
  "needs-reply:changed": (change: { companyId: string }) => void;
};

export const commentText = requiredText(limits.commentCharacters, "Write something first.");
const words = z.object({ text: commentText, clientId: clientId.optional() });

export const newComment = words.extend({
  /** The comment or reply that is answered. The answer joins its thread. */
  parentId: id.nullish(),
  /** Starts a thread that only the supplier sees. A reply inherits its thread's kind. */
  private: z.boolean().optional(),
});

/** Whether the supplier has barred the caller. Writing then answers 403 with the code barred. */
const barred = { barred: z.boolean() };

const threadList = { method: "GET", access: "member", params: byId, query: pageQuery } as const;
const writing = { method: "POST", access: "member", idempotent: true, params: byId, response: comment } as const;
const barring = { path: "/comment-bars/:id", access: "supplier", params: byId, response: done } as const;

export const commentRoutes = defineRoutes({
  listComments: {
    ...threadList,
    path: "/posts/:id/comments",
    summary: "A post's threads that the caller may see, newest first",
    response: pageOf(thread).extend(barred),
  },
  addComment: { ...writing, path: "/posts/:id/comments", summary: "Comment on a post, or reply", body: newComment },
  listQuestions: {
    ...threadList,
    path: "/products/:id/comments",
    summary: "The private threads on a product, newest first: a customer's own, or all for the supplier",
    response: pageOf(thread).extend(barred),
  },
  addQuestion: {
    ...writing,
    path: "/products/:id/comments",
    summary: "Ask the supplier about a product, or reply. Always private",
    body: newComment,
  },
  replyPrivately: {
    ...writing,
    access: "supplier",
    path: "/comments/:id/private-replies",
    summary: "Answer a customer's public comment in a new private thread with that customer",
    body: words,
  },
  getThread: {
    method: "GET",
    path: "/comments/:id/thread",
    summary: "The thread that holds a comment or reply, opened on it",
    access: "member",
    params: byId,
    response: placedThread.extend(barred),
  },
  listReplies: {
    ...threadList,
    path: "/comments/:id/replies",
    summary: "More of a thread's replies. Pages lead on the way their cursor points, and each is oldest first",
    response: pageOf(comment),
  },
  editComment: {
    method: "PATCH",
    path: "/comments/:id",
    summary: "Edit one's own comment",
    access: "member",
    params: byId,
    body: z.object({ text: commentText }),
    response: comment,
  },
  deleteComment: {
    method: "DELETE",
    path: "/comments/:id",
    summary: "Delete one's own comment or, as the supplier, any",
    access: "member",
    params: byId,
    response: done,
  },
  listNeedsReply: {
    method: "GET",
    path: "/needs-reply",
    summary: "Threads whose last word is a customer's, longest waiting first",
    access: "supplier",
    query: pageQuery,
    response: pageOf(placedThread).extend({ count: z.number().meta({ description: "Stops at 100." }) }),
  },
  markThreadDone: {
    method: "POST",
    path: "/comments/:id/done",
    summary: "Take a thread off Needs reply. Name the last comment seen: anything newer keeps it there",
    access: "supplier",
    params: byId,
    response: done,
  },
  listCommentBars: {
    method: "GET",
    path: "/comment-bars",
    summary: "The customers that may not comment, newest first",
    access: "supplier",
    query: pageQuery,
    response: pageOf(commentBar),
  },
  barCustomer: { ...barring, method: "PUT", summary: "Bar a customer company and its members from commenting" },
  unbarCustomer: { ...barring, method: "DELETE", summary: "Let a customer company comment again" },
});
