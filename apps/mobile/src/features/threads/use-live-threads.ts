import { api, seesComment } from "@larder/contract";
import { useActing } from "@/src/features/session";
import { cacheShown, refetchAfterwards } from "@/src/lib/amend-cache";
import { useLiveEvent } from "@/src/lib/live";
import { dropOutgoing } from "./outbox";
import { commentArrived, commentEdited, commentRemoved } from "./thread-cache";

/** Keeps every cached thread up to date, whichever screen is open. */
export function useLiveThreads(): void {
  const { user, company } = useActing();

  useLiveEvent("comment:new", (comment) => {
    if (seesComment(company.id, comment)) {
      commentArrived(comment);
    }
    if (comment.authorId === user.id) {
      void cacheShown().then(() => dropOutgoing(comment.clientId));
    }
  });
  useLiveEvent("comment:updated", commentEdited);
  useLiveEvent("comment:deleted", commentRemoved);
  useLiveEvent("needs-reply:changed", ({ companyId }) => {
    if (companyId === company.id) {
      void refetchAfterwards(api.listNeedsReply);
    }
  });
}
