import type { Comment, Thread } from "@larder/contract";
import type { Outgoing } from "./outbox";

export type RepliesSide = "earlierCursor" | "laterCursor";

type Content =
  | { type: "comment"; comment: Comment }
  | { type: "outgoing"; outgoing: Outgoing }
  | { type: "more"; thread: Thread; side: RepliesSide };

/** One strip of a thread's card. A long thread is many rows, so that the list can recycle them. */
export type ThreadRow = Content & {
  key: string;
  opens: boolean;
  closes: boolean;
  private: boolean;
};

function keyOf(content: Content): string {
  if (content.type === "more") {
    return `${content.thread.id} ${content.side}`;
  }
  return content.type === "comment" ? content.comment.id : content.outgoing.key;
}

function asCard(contents: Content[], isPrivate: boolean): ThreadRow[] {
  return contents.map((content, index) => ({
    ...content,
    key: keyOf(content),
    opens: index === 0,
    closes: index === contents.length - 1,
    private: isPrivate,
  }));
}

function cardOf(thread: Thread, unsent: Outgoing[]): ThreadRow[] {
  const more = (side: RepliesSide): Content[] => (thread[side] ? [{ type: "more", thread, side }] : []);
  return asCard(
    [
      { type: "comment", comment: thread },
      ...more("earlierCursor"),
      ...thread.replies.map((comment): Content => ({ type: "comment", comment })),
      ...more("laterCursor"),
      ...unsent
        .filter(({ aim }) => aim?.threadId === thread.id)
        .map((outgoing): Content => ({ type: "outgoing", outgoing })),
    ],
    thread.private,
  );
}

export function isEmptied({ deleted, replies, earlierCursor, laterCursor }: Thread): boolean {
  return deleted && replies.length === 0 && !earlierCursor && !laterCursor;
}

/** The keys of this user's comments that the server is known to have. */
export function confirmedKeys(threads: Thread[], userId: string): Set<string> {
  const own = threads.flatMap((thread) => [thread, ...thread.replies]).filter(({ authorId }) => authorId === userId);
  return new Set(own.flatMap(({ clientId }) => clientId ?? []));
}

/**
 * The rows of some threads, each thread once. An unsent comment ends its thread. One that has none goes where new
 * threads do: first, or under the thread that holds the marked comment when that leads the list.
 */
export function threadRows(threads: Thread[], unsent: Outgoing[], markedId?: string): ThreadRow[] {
  const shown = new Map<string, Thread>();
  for (const thread of threads) {
    if (!shown.has(thread.id) && !isEmptied(thread)) {
      shown.set(thread.id, thread);
    }
  }
  const cards = [...shown.values()].map((thread) => cardOf(thread, unsent));
  const alone = unsent.filter(({ aim }) => !shown.has(aim?.threadId ?? "")).reverse();
  const top = cards[0]?.some(({ key }) => key === markedId) ? 1 : 0;
  cards.splice(top, 0, ...alone.map((outgoing) => asCard([{ type: "outgoing", outgoing }], outgoing.private)));
  return cards.flat();
}
