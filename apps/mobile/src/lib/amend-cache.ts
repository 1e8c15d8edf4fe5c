import type { Route } from "@larder/contract";
import { notifyManager, type Query } from "@tanstack/react-query";
import { invalidateWhere, queriesOf, rewrite, type Change, type Match } from "./query-client";

function fetchOf(query: Query): Promise<unknown> | undefined {
  return query.state.fetchStatus === "fetching" ? query.promise : undefined;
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
