import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { showToast } from "@/components/ui/toast";
import { useActing } from "@/src/features/session";
import { failureMessage, isRetryable } from "@/src/lib/request-error";
import { sizes, space } from "@/src/lib/theme";
import { CommentBody } from "./comment-body";
import { deliver, dropOutgoing, useAttempt, type Outgoing } from "./outbox";

/** A comment that is on its way, or that failed and keeps its text until it is sent or discarded. */
export function OutgoingView({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { user, company, can } = useActing();
  const { sending, error } = useAttempt(outgoing.key);
  const [discarding, setDiscarding] = useState(false);
  const { aim, text } = outgoing;

  async function handleCopy(): Promise<void> {
    await setStringAsync(text);
    showToast("Text copied");
  }

  return (
    <CommentBody
      author={user}
      companyName={company.name}
      fromSupplier={can("supplier")}
      when={sending ? "Sending…" : "Not sent"}
      text={text}
      answers={aim && aim.commentId !== aim.threadId ? aim.name : undefined}
    >
      {sending ? (
        <View style={styles.space} />
      ) : (
        <>
          <Text role="alert" variant="small" tone="red" style={styles.failure}>
            {error ? failureMessage(error) : "Larder was closed before this was sent."}
          </Text>
          {isRetryable(error) ? (
            <TextButton label="Retry" onPress={() => void deliver(outgoing)} />
          ) : (
            <TextButton label="Copy text" onPress={() => void handleCopy()} />
          )}
          <TextButton label="Discard" tone="second" onPress={() => setDiscarding(true)} />
          <ConfirmDialog
            visible={discarding}
            title="Discard this comment?"
            confirmLabel="Discard"
            cancelLabel="Keep"
            destructive
            onConfirm={() => dropOutgoing(outgoing.key)}
            onCancel={() => setDiscarding(false)}
          />
        </>
      )}
    </CommentBody>
  );
}

const styles = StyleSheet.create({
  // As tall as the buttons that take its place, so nothing moves when the comment is confirmed.
  space: { height: sizes.tap },
  failure: { width: "100%", marginTop: space.md, marginBottom: -space.xs },
});
