import { api, type Thread } from "@larder/contract";
import { showFailure } from "@/components/ui/toast";
import { useActing } from "@/src/features/session";
import { amendCached, cacheShown } from "@/src/lib/amend-cache";
import { createInstantWrite } from "@/src/lib/instant-write";
import { invalidate } from "@/src/lib/query-client";
import { request } from "@/src/lib/request";
import { useApiPages } from "@/src/lib/use-api";
import { lastWordOf } from "./thread-changes";

export function useNeedsReply(): ReturnType<typeof useApiPages<typeof api.listNeedsReply>> {
  return useApiPages(api.listNeedsReply, {}, { enabled: useActing().can("supplier") });
}

// Keyed by the last comment seen, so a customer's newer word is never marked done unread.
const marks = createInstantWrite({
  send: (id, _done: boolean) => request(api.markThreadDone, { params: { id } }),
  async onSaved(id) {
    amendCached(api.getThread, (thread) => (lastWordOf(thread).id === id ? { ...thread, waitingSince: null } : thread));
    await invalidate(api.listNeedsReply);
    await cacheShown();
  },
  onFailed: showFailure,
});

export function markDone(thread: Thread): void {
  marks.set(lastWordOf(thread).id, true);
}

export function useMarkedDone(thread: Thread): boolean {
  return marks.useValue(lastWordOf(thread).id, false);
}
