import type { Thread } from "@larder/contract";
import { useEffect, useMemo } from "react";
import { useActing } from "@/src/features/session";
import { dropOutgoing, useOutgoing, type Outgoing } from "./outbox";
import type { Place } from "./place";
import { confirmedKeys } from "./thread-rows";

/** This user's comments in a place, or in `only` one thread, that are not among the threads yet. */
export function useUnsent(place: Place, threads: Thread[], only?: Thread): Outgoing[] {
  const userId = useActing().user.id;
  const outgoing = useOutgoing();
  const confirmed = useMemo(() => confirmedKeys(threads, userId), [threads, userId]);

  // A comment whose answer was lost turns up in a later fetch.
  useEffect(() => confirmed.forEach(dropOutgoing), [confirmed]);

  return useMemo(
    () =>
      outgoing.filter(
        ({ key, place: { id }, aim }) =>
          id === place.id &&
          !confirmed.has(key) &&
          (!only || aim?.threadId === only.id || [only, ...only.replies].some((said) => said.id === aim?.commentId)),
      ),
    [outgoing, confirmed, place.id, only],
  );
}
