import { api, type Comment } from "@larder/contract";

/** What threads hang from. */
export type Place = { kind: "post" | "product"; id: string };

export const routesOf = {
  post: { list: api.listComments, add: api.addComment },
  product: { list: api.listQuestions, add: api.addQuestion },
} as const;

export function placeOf({ postId, productId }: Pick<Comment, "postId" | "productId">): Place {
  return postId ? { kind: "post", id: postId } : { kind: "product", id: productId ?? "" };
}

/** A thread is known by its first comment. */
export function threadIdOf({ id, parentId }: Pick<Comment, "id" | "parentId">): string {
  return parentId ?? id;
}
