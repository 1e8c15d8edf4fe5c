import { groupBy } from "../../platform/collections";
import { newerFirst, type Market, type Trend } from "./market";
import { signalWeights } from "./rules";
import { sharePlaces } from "./share-places";
import type { Shopper, Signals } from "./signals";

/** A product that the market's figures speak for. `partner` is the shopper's own product that goes with it best. */
export type Backed = { id: string; trend: Trend; rank: number; partner?: Trend };

/** One block's backed products that could win a place, by category, and the categories that have no more of them. */
export type Block = { backed: Map<string, Backed[]>; exhausted: string[] };

export type Shortlist = { followed: Block; others: Block; popular: Trend[] };

type Affinity = { sum: number; partner: Trend; strongest: number };

/** Lets take-up order the products that go with nothing of the shopper's. */
const baseAffinity = 0.05;

/** How much each product is bought together with what the shopper orders, favorites and views. */
function affinities(market: Market, signals: Signals): Map<Trend, Affinity> {
  const seeds = new Map<string, number>();
  signals.viewed.forEach((id) => seeds.set(id, signalWeights.view));
  signals.favorited.forEach((id) => seeds.set(id, signalWeights.favorite));
  signals.ordered.forEach((id) => seeds.set(id, signalWeights.order));
  const found = new Map<Trend, Affinity>();
  for (const [id, weight] of seeds) {
    const partner = market.byId.get(id);
    if (!partner) {
      continue;
    }
    market.neighbours(partner.position, (position, cosine) => {
      const trend = market.trends[position];
      const pull = weight * cosine;
      const affinity = trend && found.get(trend);
      if (affinity) {
        affinity.sum += pull;
        if (pull > affinity.strongest) {
          affinity.strongest = pull;
          affinity.partner = partner;
        }
      } else if (trend) {
        found.set(trend, { sum: pull, strongest: pull, partner });
      }
    });
  }
  return found;
}

function firstOf(trends: Trend[] = [], most: number, fits: (trend: Trend) => boolean): Trend[] {
  const kept: Trend[] = [];
  trends.some((trend) => fits(trend) && kept.push(trend) >= most);
  return kept;
}

/** Picks, from the market alone, every product that could stand in the first `depth` places. `stale` ones are left out. */
export function shortlist(
  market: Market,
  shopper: Shopper,
  signals: Signals,
  depth: number,
  stale: Set<string>,
): Shortlist {
  const excluded = new Set([...signals.ordered, ...signals.dismissed]);
  // After a cancelled order the shopper's own company may still be counted among a product's three.
  market.baskets.get(shopper.companyId)?.forEach((position) => excluded.add(market.trends[position]?.id ?? ""));
  const isOpen = (trend: Trend): boolean => !excluded.has(trend.id) && !stale.has(trend.id);
  const followed = new Set(signals.followed);

  const pulls = affinities(market, signals);
  let strongest = 0;
  pulls.forEach(({ sum }, trend) => (strongest = excluded.has(trend.id) ? strongest : Math.max(strongest, sum)));

  function toBlock(trendsOf: (categoryKey: string) => Trend[]): Block {
    const queues = signals.interests.map(({ categoryKey, score }) => {
      const items = trendsOf(categoryKey).map((trend): Backed => {
        const pull = pulls.get(trend);
        const rank = ((pull ? pull.sum / strongest : 0) + baseAffinity) * trend.takeUp;
        return { id: trend.id, trend, rank, partner: pull?.partner };
      });
      return { categoryKey, score, items: items.sort((a, b) => b.rank - a.rank || newerFirst(a, b)) };
    });
    // Products without figures only ever take places away from other categories, so these are all that can win one.
    const backed = groupBy(sharePlaces(queues, depth), (item) => item.trend.categoryKey);
    const spent = queues.filter(({ categoryKey, items }) => items.length === (backed.get(categoryKey)?.length ?? 0));
    return { backed, exhausted: spent.map((queue) => queue.categoryKey) };
  }

  const ofFollowed = signals.followed.flatMap((id) => market.bySupplier.get(id) ?? []).filter(isOpen);
  const followedByCategory = groupBy(ofFollowed, (trend) => trend.categoryKey);
  const first = toBlock((categoryKey) => followedByCategory.get(categoryKey) ?? []);
  if ([...first.backed.values()].flat().length >= depth) {
    return { followed: first, others: { backed: new Map(), exhausted: [] }, popular: [] };
  }

  const isOther = (trend: Trend): boolean => !followed.has(trend.supplierId) && isOpen(trend);
  const pulledByCategory = groupBy([...pulls.keys()].filter(isOther), (trend) => trend.categoryKey);
  const others = toBlock((categoryKey) => [
    ...(pulledByCategory.get(categoryKey) ?? []),
    ...firstOf(market.byCategory.get(categoryKey), depth + 1, (trend) => isOther(trend) && !pulls.has(trend)),
  ]);
  const isShort = followed.size === 0 && [...others.backed.values()].flat().length < depth;
  return { followed: first, others, popular: isShort ? firstOf(market.popular, depth, isOpen) : [] };
}
