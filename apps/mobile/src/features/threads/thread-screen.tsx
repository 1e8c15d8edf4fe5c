import { api, type PlacedThread } from "@larder/contract";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { BackRow } from "@/components/ui/back-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Page } from "@/components/ui/page";
import { Empty } from "@/components/ui/states";
import { WaitingPage } from "@/components/ui/waiting-page";
import { useActing } from "@/src/features/session";
import { hasStatus } from "@/src/lib/request-error";
import { useApiQuery } from "@/src/lib/use-api";
import { Conversation } from "./conversation";
import { markDone, useMarkedDone } from "./needs-reply";
import { placeOf } from "./place";
import { SubjectRow } from "./subject-row";
import { cachedWaitingThread } from "./thread-cache";
import { isEmptied } from "./thread-rows";

type Props = { id: string; commentId?: string };

/** One thread by itself, under the post or product that it is about. */
export function ThreadScreen({ id, commentId }: Props): ReactElement {
  const onReply = useApiQuery(api.getThread, { params: { id: commentId ?? id } }, { refetchOnWindowFocus: false });
  // The reply that was linked to may be gone while its thread lives on.
  const replyGone = commentId !== undefined && hasStatus(onReply.error, 404);
  const onThread = useApiQuery(api.getThread, { params: { id } }, { enabled: replyGone, refetchOnWindowFocus: false });
  const query = replyGone ? onThread : onReply;
  const thread = query.data ?? cachedWaitingThread(id);
  const threads = useMemo(() => (thread ? [thread] : []), [thread]);

  if (hasStatus(query.error, 404) || (thread && isEmptied(thread))) {
    return (
      <Page>
        <BackRow />
        <Empty icon="message-circle" title="This thread is gone" message="It was deleted, or it is not yours to see." />
      </Page>
    );
  }
  if (!thread) {
    return <WaitingPage what="the thread" query={query} />;
  }
  return (
    <Conversation
      place={placeOf(thread)}
      supplierName={thread.subject.supplier.name}
      threads={threads}
      only={thread}
      barred={thread.barred}
      markedId={commentId}
      lead={<ThreadLead thread={thread} />}
      onRefresh={query.refetch}
    />
  );
}

function ThreadLead({ thread }: { thread: PlacedThread }): ReactElement {
  const { title, imageUrl, supplier } = thread.subject;
  const place = placeOf(thread);
  const done = useMarkedDone(thread);
  const isSupplier = useActing().can("supplier");
  return (
    <>
      <BackRow>
        {isSupplier && thread.waitingSince && !done ? (
          <Button label="Mark done" icon="check" variant="wash" size="sm" onPress={() => markDone(thread)} />
        ) : null}
      </BackRow>
      <Card padding={12}>
        <SubjectRow
          {...{ place, title, imageUrl }}
          detail={supplier.name}
          onPress={() => router.push(`/${place.kind}s/${place.id}`)}
        />
      </Card>
    </>
  );
}
