import type { PlacedThread } from "@larder/contract";
import { Redirect, router } from "expo-router";
import { useState, type ReactElement } from "react";
import { BackRow } from "@/components/ui/back-row";
import { Button } from "@/components/ui/button";
import { PageHeading } from "@/components/ui/page-heading";
import { PagedList } from "@/components/ui/paged-list";
import { Empty } from "@/components/ui/states";
import { useActing } from "@/src/features/session";
import { aimAt, aimPrivatelyAt } from "./comment-drafts";
import { Composer } from "./composer";
import { useNeedsReply } from "./needs-reply";
import { NeedsReplyCard } from "./needs-reply-card";
import { placeOf } from "./place";
import { lastWordOf } from "./thread-changes";

/** The team's shared list of threads whose last word is a customer's. */
export function NeedsReplyScreen(): ReactElement {
  const { company, can } = useActing();
  const query = useNeedsReply();
  const [answering, setAnswering] = useState<PlacedThread | null>(null);

  if (!can("supplier")) {
    return <Redirect href="/feed" />;
  }
  return (
    <>
      <PagedList
        query={query}
        what="threads"
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <NeedsReplyCard thread={item} answering={item.id === answering?.id} onReply={setAnswering} />
        )}
        header={
          <>
            <BackRow>
              <Button
                label="Barred customers"
                variant="plain"
                size="sm"
                onPress={() => router.push("/barred-customers")}
              />
            </BackRow>
            <PageHeading overline={company.name} title="Needs reply" detail="Shared with your team, oldest first." />
          </>
        }
        empty={
          <Empty
            icon="check-circle"
            title="Every question is answered"
            message="A thread comes here when a customer has the last word in it."
          />
        }
      />
      {answering ? <Answer key={answering.id} thread={answering} onDone={() => setAnswering(null)} /> : null}
    </>
  );
}

function idOf(thread: PlacedThread): string {
  return thread.id;
}

function Answer({ thread, onDone }: { thread: PlacedThread; onDone: () => void }): ReactElement {
  const last = lastWordOf(thread);
  return (
    <Composer
      place={placeOf(thread)}
      slot={thread.id}
      supplierName={thread.subject.supplier.name}
      restingAim={aimAt(last)}
      privateAim={thread.private ? undefined : aimPrivatelyAt(last)}
      autoFocus
      onSent={onDone}
      onClose={onDone}
    />
  );
}
