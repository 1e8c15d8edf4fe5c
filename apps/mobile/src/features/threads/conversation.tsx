import type { Comment, Thread } from "@larder/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Notice } from "@/components/ui/notice";
import { keyboardBehaviour, PageFooter } from "@/components/ui/page";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { colors, space } from "@/src/lib/theme";
import { aimAtThread, changeCommentDraft, type Aim } from "./comment-drafts";
import { CommentMenu } from "./comment-menu";
import { Composer } from "./composer";
import type { Place } from "./place";
import { ThreadRowView } from "./thread-row-view";
import { threadRows, type ThreadRow } from "./thread-rows";
import { useReveal } from "./use-reveal";
import { useUnsent } from "./use-unsent";

type Props = {
  place: Place;
  supplierName: string;
  threads: Thread[];
  /** Makes it the page of this one thread, which the composer then answers. */
  only?: Thread;
  barred: boolean;
  /** The comment to scroll to and mark. */
  markedId?: string;
  /** Scrolls past a tall lead once the threads are there. */
  startAtThreads?: boolean;
  /** What scrolls above the threads. */
  lead: ReactNode;
  /** What scrolls below them, given whether there are none. */
  renderEnd?: (empty: boolean) => ReactElement | null;
  onEndReached?: () => void;
  onRefresh: () => Promise<unknown>;
};

// The lead is a row, not a header, so that the list holds it still when comments arrive under it.
const leadRow = { type: "lead", key: "lead" } as const;
type Row = ThreadRow | typeof leadRow;

/** Threads in a recycling list, over the composer. */
export function Conversation(props: Props): ReactElement {
  const { place, supplierName, threads, only, barred, markedId, startAtThreads } = props;
  const { lead, renderEnd, onEndReached, onRefresh } = props;
  const slot = only?.id ?? place.id;
  const list = useRef<FlashListRef<Row>>(null);
  const input = useRef<TextInput>(null);
  const pull = usePullToRefresh(onRefresh);
  const [menuFor, setMenuFor] = useState<Comment | null>(null);
  const unsent = useUnsent(place, threads, only);
  const rows = useMemo(() => [leadRow, ...threadRows(threads, unsent, markedId)], [threads, unsent, markedId]);

  const [sentKey, setSentKey] = useState<string>();
  const handleLoad = useReveal(list, rows, sentKey ?? markedId, startAtThreads);

  function handleAim(aim: Aim): void {
    changeCommentDraft(slot, { aim });
    input.current?.focus();
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    return item.type === "lead" ? (
      <View style={styles.lead}>{lead}</View>
    ) : (
      <ThreadRowView
        row={item}
        supplierName={supplierName}
        marked={item.key === markedId}
        onAim={barred ? undefined : handleAim}
        onMenu={setMenuFor}
      />
    );
  }

  return (
    <View style={styles.page}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        {...keyboardBehaviour}
        {...pull}
        onLoad={handleLoad}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.6}
        contentContainerStyle={styles.content}
        ListFooterComponent={renderEnd?.(rows.length === 1)}
      />
      {barred ? (
        <PageFooter>
          <Notice tone="grey" icon="slash" message={`${supplierName} has turned off comments for your company.`} />
        </PageFooter>
      ) : (
        <Composer
          place={place}
          slot={slot}
          supplierName={supplierName}
          restingAim={only && aimAtThread(only)}
          inputRef={input}
          onSent={setSentKey}
        />
      )}
      {menuFor ? <CommentMenu comment={menuFor} onClose={() => setMenuFor(null)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { padding: space.lg },
  lead: { gap: space.md },
});
