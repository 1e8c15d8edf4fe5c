import type { PlacedThread } from "@larder/contract";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { formatAgo } from "@/src/lib/dates";
import { colors, space } from "@/src/lib/theme";
import { AudienceLine } from "./audience-line";
import { CommentBody } from "./comment-body";
import { markDone, useMarkedDone } from "./needs-reply";
import { OutgoingView } from "./outgoing-view";
import { placeOf } from "./place";
import { SubjectRow } from "./subject-row";
import { lastWordOf } from "./thread-changes";
import { useUnsent } from "./use-unsent";

type Props = { thread: PlacedThread; answering: boolean; onReply: (thread: PlacedThread) => void };

/** A customer's last word, with the two ways to settle it. */
export function NeedsReplyCard({ thread, answering, onReply }: Props): ReactElement {
  const { subject, replyCount, waitingSince } = thread;
  const place = placeOf(thread);
  const last = lastWordOf(thread);
  const unsent = useUnsent(
    place,
    useMemo(() => [thread], [thread]),
    thread,
  );
  const done = useMarkedDone(thread);
  const name = last.author?.displayName;

  return (
    <Card testID="waiting-thread" padding={12} gap={8} style={[styles.card, answering && styles.answering]}>
      <SubjectRow
        place={place}
        title={subject.title}
        imageUrl={subject.imageUrl}
        detail={replyCount > 0 ? `${replyCount + 1} messages` : undefined}
        onPress={() => router.push(`/threads/${thread.id}`)}
      />
      {thread.private ? (
        <AudienceLine private supplierName={subject.supplier.name} customerName={thread.customer?.name} />
      ) : null}
      {last.author ? (
        <CommentBody
          author={last.author}
          companyName={last.company?.name}
          fromSupplier={last.fromSupplier}
          when={formatAgo(waitingSince ?? last.createdAt)}
          text={last.text}
        />
      ) : null}
      {unsent.map((outgoing) => (
        <OutgoingView key={outgoing.key} outgoing={outgoing} />
      ))}
      {unsent.length > 0 ? null : (
        <View style={styles.actions}>
          <Button
            label={done ? "Done" : "Mark done"}
            spokenLabel={done ? "Done" : `Mark done: ${name}`}
            icon="check"
            variant="outline"
            size="sm"
            disabled={done}
            onPress={() => markDone(thread)}
            style={styles.action}
          />
          <Button
            label="Reply"
            spokenLabel={`Reply to ${name}`}
            icon="corner-up-left"
            variant="wash"
            size="sm"
            onPress={() => onReply(thread)}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  answering: { borderColor: colors.blue },
  actions: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
  action: { flex: 1, paddingHorizontal: space.sm },
});
