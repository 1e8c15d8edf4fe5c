import { characterCount, commentText, limits } from "@larder/contract";
import type { ReactElement, Ref } from "react";
import { Pressable, StyleSheet, View, type TextInput } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { PageFooter } from "@/components/ui/page";
import { onSpaceKey } from "@/components/ui/space-key";
import { Text } from "@/components/ui/text";
import { useActing } from "@/src/features/session";
import { pressedLooks, radii, sizes, space } from "@/src/lib/theme";
import { AudienceLine } from "./audience-line";
import { changeCommentDraft, useCommentDraft, type Aim } from "./comment-drafts";
import { GrowingInput } from "./growing-input";
import { sendComment } from "./outbox";
import type { Place } from "./place";

type Props = {
  place: Place;
  supplierName: string;
  /** Whose draft it keeps: the id of the post, product or thread. */
  slot: string;
  /** What it answers until the user picks a comment. Without it, it starts a thread. */
  restingAim?: Aim;
  /** Offers the supplier this private answer in place of a public one. */
  privateAim?: Aim;
  onSent: (key: string) => void;
  /** Gives it a close button, for a screen that shows it only on demand. */
  onClose?: () => void;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
};

const COUNTER_FROM = limits.commentCharacters - 200;

/** The field under a thread list. It always says who will be able to read what is typed. */
export function Composer(props: Props): ReactElement | null {
  const { place, supplierName, slot, restingAim, privateAim, onSent, onClose, autoFocus, inputRef } = props;
  const isCustomer = useActing().can("customer");
  const draft = useCommentDraft(slot);
  const aim = draft.aim ?? restingAim ?? null;
  const isQuestion = place.kind === "product";
  const isPrivate = aim ? aim.customerName !== null : isQuestion || draft.onlySupplier;
  const parsed = commentText.safeParse(draft.text);
  const length = characterCount(draft.text.trim());
  const fault = length > 0 ? parsed.error?.issues[0]?.message : undefined;
  // What follows something private stays private until the customer says otherwise.
  const unaimed = { aim: null, onlySupplier: isPrivate && isCustomer && !isQuestion && !restingAim };

  function handleSend(): void {
    if (parsed.success) {
      onSent(sendComment({ place, text: parsed.data, private: isPrivate, aim }));
      changeCommentDraft(slot, { ...unaimed, text: "" });
    }
  }

  if (isQuestion && !aim && !isCustomer) {
    return null;
  }
  return (
    <PageFooter>
      <View style={styles.context}>
        <View style={styles.words}>
          {aim && (draft.aim || onClose) ? (
            <Text variant="smallBold" numberOfLines={1}>{`Replying to ${aim.name}`}</Text>
          ) : null}
          <AudienceLine private={isPrivate} supplierName={supplierName} customerName={aim?.customerName} />
        </View>
        {privateAim ? (
          <PrivacyToggle
            label="Privately"
            on={isPrivate}
            onToggle={() => changeCommentDraft(slot, { aim: isPrivate ? null : privateAim })}
          />
        ) : null}
        {draft.aim || onClose ? (
          <IconButton
            icon="x"
            label="Cancel reply"
            variant="plain"
            size="sm"
            onPress={onClose ?? (() => changeCommentDraft(slot, unaimed))}
            style={styles.tall}
          />
        ) : null}
        {!aim && !isQuestion && isCustomer ? (
          <PrivacyToggle
            label="Only the supplier"
            on={isPrivate}
            onToggle={() => changeCommentDraft(slot, { onlySupplier: !isPrivate })}
          />
        ) : null}
      </View>
      <View style={styles.entry}>
        <GrowingInput
          ref={inputRef}
          label={aim ? "Write a reply" : isQuestion ? "Ask a question" : "Write a comment"}
          value={draft.text}
          invalid={fault !== undefined}
          autoFocus={autoFocus}
          onChangeText={(text) => changeCommentDraft(slot, { text })}
        />
        <IconButton icon="arrow-up" label="Send" variant="solid" disabled={!parsed.success} onPress={handleSend} />
      </View>
      {length >= COUNTER_FROM ? (
        <Text role={fault ? "alert" : undefined} variant="small" tone={fault ? "red" : "faint"} align="right">
          {`${fault ?? ""} ${length.toLocaleString("en")} / ${limits.commentCharacters.toLocaleString("en")}`}
        </Text>
      ) : null}
    </PageFooter>
  );
}

function PrivacyToggle({ label, on, onToggle }: { label: string; on: boolean; onToggle: () => void }): ReactElement {
  const tone = on ? "amber" : "blue";
  return (
    <Pressable
      role="checkbox"
      aria-checked={on}
      aria-label={label}
      onPress={onToggle}
      {...onSpaceKey(onToggle)}
      style={({ pressed }) => [styles.toggle, styles.tall, pressed && pressedLooks.row]}
    >
      <Icon name={on ? "check-square" : "square"} size={16} tone={tone} />
      <Text variant="smallBold" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  context: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingLeft: space.xs },
  words: { flex: 1, gap: 2 },
  tall: { marginVertical: -space.sm },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.tap,
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
  entry: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
});
