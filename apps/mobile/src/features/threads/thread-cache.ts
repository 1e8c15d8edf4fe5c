import { api, type Answer, type Comment, type CommentRemoval, type Thread } from "@larder/contract";
import { amendCached } from "@/src/lib/amend-cache";
import { cachedAnswers, invalidateWhere } from "@/src/lib/query-client";
import { request } from "@/src/lib/request";
import { placeOf, routesOf, threadIdOf, type Place } from "./place";
import { startThread, withEdit, withNewReply, withRemoval, withReplies } from "./thread-changes";

type ThreadChange = <T extends Thread>(thread: T) => T;

function amendList({ kind, id }: Place, change: (threads: Thread[], page: number) => Thread[]): void {
  amendCached(routesOf[kind].list, (page, index) => ({ ...page, items: change(page.items, index) }), {
    params: { id },
  });
}

function amendThreads(place: Place, change: ThreadChange): void {
  amendList(place, (threads) => threads.map(change));
  amendCached(api.getThread, change);
}

export function commentArrived(comment: Comment): void {
  const place = placeOf(comment);
  if (comment.parentId) {
    amendThreads(place, (thread) => withNewReply(thread, comment));
    return;
  }
  amendList(place, (threads, page) =>
    page > 0 || threads.some(({ id }) => id === comment.id) ? threads : [startThread(comment), ...threads],
  );
}

export function commentEdited(comment: Comment): void {
  amendThreads(placeOf(comment), (thread) => withEdit(thread, comment));
}

export function commentRemoved(removal: Omit<CommentRemoval, "threadGone"> & { threadGone?: boolean }): void {
  const place = placeOf(removal);
  amendThreads(place, (thread) => withRemoval(thread, removal));
  if (removal.threadGone) {
    amendList(place, (threads) => threads.filter(({ id }) => id !== threadIdOf(removal)));
  }
}

/** Fetches the next replies on one side of those that a thread shows. */
export async function loadMoreReplies(shown: Thread, side: "earlierCursor" | "laterCursor"): Promise<void> {
  const cursor = shown[side] ?? undefined;
  const { items, nextCursor } = await request(api.listReplies, { params: { id: shown.id }, query: { cursor } });
  // Another copy of the thread may show another stretch of it, which these replies do not adjoin.
  amendThreads(placeOf(shown), (thread) =>
    thread.id === shown.id && thread[side] === cursor ? { ...withReplies(thread, items), [side]: nextCursor } : thread,
  );
}

/** A thread that some list already holds, to show while its own page loads. */
export function cachedWaitingThread(id: string): Answer<typeof api.getThread> | undefined {
  const thread = cachedAnswers(api.listNeedsReply)
    .flatMap((page) => page.items)
    .find((waiting) => waiting.id === id);
  return thread && { ...thread, barred: false };
}

export function refetchPlace({ kind, id }: Place): void {
  void invalidateWhere(routesOf[kind].list, { params: { id } });
  void invalidateWhere(api.getThread, {});
}
