import { mayDeleteComment, type Comment } from "@larder/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { useActing } from "@/src/features/session";
import { formatAgo } from "@/src/lib/dates";
import { colors, radii, space } from "@/src/lib/theme";
import { CommentBody } from "./comment-body";
import { aimAt, aimPrivatelyAt, type Aim } from "./comment-drafts";

type Props = {
  comment: Comment;
  marked?: boolean;
  /** Left out where the reader may not write. */
  onAim?: (aim: Aim) => void;
  onMenu?: (comment: Comment) => void;
};

export function CommentView({ comment, marked, onAim, onMenu }: Props): ReactElement {
  const { user, company, can } = useActing();
  const { author, fromSupplier, createdAt, editedAt } = comment;
  if (!author || comment.deleted) {
    return (
      <View style={styles.removed}>
        <Text tone="faint">Comment removed</Text>
      </View>
    );
  }
  const name = author.displayName;
  const hasMenu = onMenu && mayDeleteComment({ userId: user.id, companyId: company.id }, comment);

  return (
    <CommentBody
      author={author}
      companyName={comment.company?.name}
      fromSupplier={fromSupplier}
      when={`${formatAgo(createdAt)}${editedAt ? " · Edited" : ""}`}
      text={comment.text}
      answers={comment.replyTo?.displayName}
      marked={marked}
    >
      {onAim ? (
        <TextButton label="Reply" spokenLabel={`Reply to ${name}`} onPress={() => onAim(aimAt(comment))} />
      ) : null}
      {onAim && can("supplier") && !fromSupplier && !comment.private ? (
        <TextButton
          label="Reply privately"
          spokenLabel={`Reply privately to ${name}`}
          onPress={() => onAim(aimPrivatelyAt(comment))}
        />
      ) : null}
      {hasMenu ? (
        <IconButton
          icon="more-horizontal"
          label={`Options for the comment by ${name}`}
          variant="plain"
          size="sm"
          onPress={() => onMenu(comment)}
          style={styles.menu}
        />
      ) : null}
      {onAim || hasMenu ? null : <View style={styles.space} />}
    </CommentBody>
  );
}

const styles = StyleSheet.create({
  removed: {
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderFirm,
  },
  menu: { marginLeft: "auto" },
  space: { height: space.xl },
});
