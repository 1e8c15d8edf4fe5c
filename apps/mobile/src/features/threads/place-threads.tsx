import { api } from "@larder/contract";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { fetchNextRows, ListEnd } from "@/components/ui/paged-list";
import { QueryPlaceholder } from "@/components/ui/states";
import { hasStatus } from "@/src/lib/request-error";
import { useApiPages, useApiQuery } from "@/src/lib/use-api";
import { Conversation } from "./conversation";
import { routesOf, type Place } from "./place";

type Props = {
  place: Place;
  supplierName: string;
  /** Opens on this comment or reply, whose thread comes first however old it is. */
  commentId?: string;
  startAtThreads?: boolean;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
  /** The post or product, above its threads. */
  children: ReactNode;
};

// Events keep these fresh, and a refetch would fold up the replies that the reader has opened.
const live = { refetchOnWindowFocus: false };

/** A whole page: a post or product, all its threads, and the composer. */
export function PlaceThreads(props: Props): ReactElement {
  const { place, supplierName, commentId, startAtThreads, empty, onRefresh, children } = props;
  const query = useApiPages(routesOf[place.kind].list, { params: { id: place.id } }, live);
  const linked = useApiQuery(
    api.getThread,
    { params: { id: commentId ?? "" } },
    { ...live, enabled: Boolean(commentId), saved: "never" },
  );
  const removed = hasStatus(linked.error, 404);
  const first = !removed && linked.data?.postId === place.id ? linked.data : undefined;
  const pages = query.data?.pages;
  const threads = useMemo(
    () => [...(first ? [first] : []), ...(pages?.flatMap(({ items }) => items) ?? [])],
    [first, pages],
  );
  const what = place.kind === "post" ? "comments" : "questions";

  function renderEnd(none: boolean): ReactElement {
    if (!pages) {
      return <QueryPlaceholder what={what} query={query} />;
    }
    return none && !query.hasNextPage ? empty : <ListEnd what={what} query={query} />;
  }

  return (
    <Conversation
      place={place}
      supplierName={supplierName}
      threads={threads}
      barred={pages?.[0]?.barred ?? false}
      markedId={linked.isLoading ? undefined : commentId}
      startAtThreads={startAtThreads}
      lead={
        <>
          {children}
          {removed ? <Notice tone="grey" message="That comment was removed." /> : null}
        </>
      }
      renderEnd={renderEnd}
      onEndReached={() => fetchNextRows(query)}
      onRefresh={() => Promise.all([query.refetch(), first && linked.refetch(), onRefresh()])}
    />
  );
}
