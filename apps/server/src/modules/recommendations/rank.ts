import { groupBy } from "../../platform/collections";
import type { Work } from "../../platform/work";
import type { Trend } from "./market";
import { currentMarket } from "./market-cache";
import { readOffers, type Offer } from "./offers";
import type { Ground } from "./reasons";
import { sharePlaces } from "./share-places";
import { shortlist, type Block, type Shortlist } from "./shortlist";
import { readSignals, type Shopper, type Signals } from "./signals";

export type Ranked = { id: string; ground: Ground };

/** The first `places` recommendations. Asking for more never changes the earlier ones. */
export async function rankProducts(work: Work, shopper: Shopper, places: number): Promise<Ranked[]> {
  const signals = await readSignals(work, shopper);
  const market = await currentMarket(work, signals.marketStamp);
  const stale = new Set<string>();
  // One round, unless a picked product was unlisted, sold out or moved since the market was built.
  for (let depth = places; ; depth *= 2) {
    const list = shortlist(market, shopper, signals, depth, stale);
    const trends = trendsIn(list);
    const shortlisted = [...new Set(trends.map((trend) => trend.id))];
    const offers = await readOffers(work, shopper, { shortlisted, list, followed: signals.followed, depth });
    const parts = groupBy(offers, (offer) => offer.part);
    const categories = new Map(parts.get("shortlisted")?.map((offer) => [offer.id, offer.categoryKey]));
    const changed = trends.filter((trend) => categories.get(trend.id) !== trend.categoryKey);
    if (changed.length === 0) {
      return arrange(signals, list, parts, places);
    }
    changed.forEach((trend) => stale.add(trend.id));
  }
}

function trendsIn({ followed, others, popular }: Shortlist): Trend[] {
  return [...[...followed.backed.values(), ...others.backed.values()].flat().map((item) => item.trend), ...popular];
}

function arrange(signals: Signals, list: Shortlist, parts: Map<string, Offer[]>, places: number): Ranked[] {
  function block({ backed }: Block, offers: Offer[] = []): Ranked[] {
    const newest = groupBy(offers, (offer) => offer.categoryKey);
    const queues = signals.interests.map(({ categoryKey, score, mostly }) => ({
      score,
      items: withoutRepeats([
        ...(backed.get(categoryKey) ?? []).map(({ id, trend, partner }): Ranked => {
          return { id, ground: { kind: "scored", mostly, trend, partner } };
        }),
        ...(newest.get(categoryKey) ?? []).map(({ id }): Ranked => ({ id, ground: { kind: "scored", mostly } })),
      ]),
    }));
    return sharePlaces(queues, places);
  }
  const fallback = signals.followed.length > 0 ? "followed" : "new";
  return withoutRepeats([
    ...block(list.followed, parts.get("followed")),
    ...block(list.others, parts.get("others")),
    ...list.popular.map(({ id }): Ranked => ({ id, ground: { kind: "popular" } })),
    ...(parts.get("newest") ?? []).map(({ id }): Ranked => ({ id, ground: { kind: fallback } })),
  ]).slice(0, places);
}

function withoutRepeats(picks: Ranked[]): Ranked[] {
  const seen = new Set<string>();
  return picks.filter(({ id }) => !seen.has(id) && seen.add(id));
}
