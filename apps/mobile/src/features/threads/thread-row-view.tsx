import type { Comment, Thread } from "@larder/contract";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/ui/text-button";
import { showFailure } from "@/components/ui/toast";
import { colors, radii, space } from "@/src/lib/theme";
import { AudienceLine } from "./audience-line";
import type { Aim } from "./comment-drafts";
import { CommentView } from "./comment-view";
import { OutgoingView } from "./outgoing-view";
import { loadMoreReplies } from "./thread-cache";
import type { RepliesSide, ThreadRow } from "./thread-rows";

type Props = {
  row: ThreadRow;
  supplierName: string;
  marked: boolean;
  onAim?: (aim: Aim) => void;
  onMenu: (comment: Comment) => void;
};

/** One strip of a thread's card: its first comment, a reply set in under it, or the way to more replies. */
export function ThreadRowView({ row, supplierName, marked, onAim, onMenu }: Props): ReactElement {
  const { opens, closes } = row;
  const customerName =
    row.type === "comment"
      ? row.comment.customer?.name
      : row.type === "outgoing"
        ? row.outgoing.aim?.customerName
        : null;
  return (
    <View style={[styles.strip, opens && styles.top, closes && styles.bottom, row.private && styles.private]}>
      {opens && row.private ? (
        <AudienceLine private supplierName={supplierName} customerName={customerName} style={styles.audience} />
      ) : null}
      <View testID={row.type === "more" ? undefined : opens ? "comment" : "reply"} style={!opens && styles.reply}>
        {row.type === "comment" ? (
          <CommentView comment={row.comment} marked={marked} onAim={onAim} onMenu={onMenu} />
        ) : row.type === "outgoing" ? (
          <OutgoingView key={row.key} outgoing={row.outgoing} />
        ) : (
          <MoreReplies key={row.key} thread={row.thread} side={row.side} />
        )}
      </View>
    </View>
  );
}

function MoreReplies({ thread, side }: { thread: Thread; side: RepliesSide }): ReactElement {
  const load = useMutation({ mutationFn: () => loadMoreReplies(thread, side), onError: showFailure });
  const label = side === "earlierCursor" ? "Show earlier replies" : "Show later replies";
  return (
    <TextButton label={load.isPending ? "Loading replies…" : label} onPress={() => load.isPending || load.mutate()} />
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderFirm,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  private: { borderColor: colors.amberBorder },
  audience: { marginBottom: space.sm, paddingHorizontal: space.xs },
  reply: { marginLeft: space.md, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.line },
});
