import type { Answer, Route } from "@larder/contract";
import { notifyManager, type InfiniteData, type Query } from "@tanstack/react-query";
import { invalidateWhere, keyOf, queryClient, type Match } from "./query-client";

type Change<R extends Route> = (answer: Answer<R>, page: number) => Answer<R>;

function queriesOf<R extends Route>(route: R, match?: Match<R>): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: keyOf(route, match) });
}

function fetchOf(query: Query): Promise<unknown> | undefined {
  return query.state.fetchStatus === "fetching" ? query.promise : undefined;
}

function rewrite<R extends Route>({ queryKey, state: { data } }: Query, change: Change<R>): void {
  if (data === undefined) {
    return;
  }
  const list = queryKey[2] === "pages" ? (data as InfiniteData<Answer<R>>) : undefined;
  const before = list?.pages ?? [data as Answer<R>];
  const pages = before.map(change);
  if (pages.some((page, index) => page !== before[index])) {
    queryClient.setQueryData<unknown>(queryKey, list ? { ...list, pages } : pages[0]);
  }
}

/**
 * Writes a live change into a route's cached answers, and again into each answer that is on its way, which may
 * predate it. So `change` must be safe to repeat. It returns its input where it has nothing to do.
 */
export function amendCached<R extends Route>(route: R, change: Change<R>, match?: Match<R>): void {
  for (const query of queriesOf(route, match)) {
    rewrite(query, change);
    fetchOf(query)?.then(
      () => rewrite(query, change),
      () => undefined,
    );
  }
}

/** Fetches again after any fetch that is under way, so that on a slow line the first answer still gets to show. */
export async function refetchAfterwards<R extends Route>(route: R, match: Match<R> = {}): Promise<void> {
  await Promise.allSettled(queriesOf(route, match).map(fetchOf));
  await invalidateWhere(route, match);
}

/** Resolves once screens have heard of the cache's latest changes. Until then, whatever stands in for them must stay. */
export function cacheShown(): Promise<void> {
  return new Promise((resolve) => notifyManager.schedule(resolve));
}
