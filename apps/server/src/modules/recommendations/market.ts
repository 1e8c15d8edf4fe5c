import { setImmediate as letOthersRun } from "node:timers/promises";
import { day } from "../../platform/clock";
import { groupBy } from "../../platform/collections";
import { fewestCompanies, signalsSince } from "./rules";

export type ProductFacts = { id: string; name: string; supplierId: string; categoryKey: string; offered: boolean };

/** A product that enough companies have bought for its figures to be used. */
export type Trend = ProductFacts & {
  /** First-time buyers, each counting half as much every ten days. */
  takeUp: number;
  /** Companies that bought it in the last 90 days, and those that first bought it in the last 30. */
  recentBuyers: number;
  newBuyers: number;
  /** What its buyers also buy, as positions in `Market.trends`, and the cosine of each pair. */
  neighbours: number[];
  cosines: number[];
};

/** What the whole market buys. Lists hold only what was on offer when it was built, best first. */
export type Market = {
  trends: Trend[];
  byId: Map<string, Trend>;
  byCategory: Map<string, Trend[]>;
  bySupplier: Map<string, Trend[]>;
  popular: Trend[];
  /** The trends that each company stands behind, as positions. */
  baskets: Map<string, Int32Array>;
};

/** One company's purchases, with their times in milliseconds. */
export type Basket = { customerId: string; productIds: string[]; firstAt: number[]; lastAt: number[] };

const halfLifeMs = 10 * day;
const neighboursKept = 20;
const stepsBetweenPauses = 1_000_000;

/** Works in slices, and takes its input in batches, so that requests are served meanwhile. */
export async function buildMarket(
  now: string,
  batches: AsyncIterable<Basket[]>,
  describe: (productIds: string[]) => Promise<ProductFacts[]>,
): Promise<Market> {
  const [nowMs, sinceMs] = [Date.parse(now), Date.parse(signalsSince(now))];
  const customerIds: string[] = [];
  const tallies = new Map<string, { buyers: number[]; takeUp: number; recentBuyers: number; newBuyers: number }>();
  for await (const batch of batches) {
    for (const { customerId, productIds, firstAt, lastAt } of batch) {
      const customer = customerIds.push(customerId) - 1;
      productIds.forEach((id, at) => {
        const tally = tallies.get(id) ?? { buyers: [], takeUp: 0, recentBuyers: 0, newBuyers: 0 };
        const age = Math.max(nowMs - (firstAt[at] ?? 0), 0);
        tally.buyers.push(customer);
        tally.takeUp += 0.5 ** (age / halfLifeMs);
        tally.recentBuyers += Number((lastAt[at] ?? 0) >= sinceMs);
        tally.newBuyers += Number(age <= 30 * day);
        tallies.set(id, tally);
      });
    }
  }

  const backed = [...tallies].flatMap(([id, tally]) => (tally.buyers.length >= fewestCompanies ? [id] : []));
  const trends: Trend[] = [];
  const buyersOf: number[][] = [];
  for (const { id, name, supplierId, categoryKey, offered } of await describe(backed)) {
    const { buyers = [], takeUp = 0, recentBuyers = 0, newBuyers = 0 } = tallies.get(id) ?? {};
    trends.push({
      id,
      name,
      supplierId,
      categoryKey,
      offered,
      takeUp,
      recentBuyers,
      newBuyers,
      neighbours: [],
      cosines: [],
    });
    buyersOf.push(buyers);
  }
  const bought = customerIds.map((): number[] => []);
  buyersOf.forEach((buyers, position) => buyers.forEach((customer) => bought[customer]?.push(position)));
  const baskets = bought.map((positions) => Int32Array.from(positions));
  await findNeighbours(trends, buyersOf, baskets);

  const offered = trends.filter((trend) => trend.offered).sort((a, b) => b.takeUp - a.takeUp || newerFirst(a, b));
  await letOthersRun();
  return {
    trends,
    byId: new Map(trends.map((trend) => [trend.id, trend])),
    byCategory: groupBy(offered, (trend) => trend.categoryKey),
    bySupplier: groupBy(offered, (trend) => trend.supplierId),
    popular: offered
      .filter((trend) => trend.recentBuyers >= fewestCompanies)
      .sort((a, b) => b.recentBuyers - a.recentBuyers),
    baskets: new Map(baskets.map((basket, customer) => [customerIds[customer] ?? "", basket])),
  };
}

async function findNeighbours(trends: Trend[], buyersOf: number[][], baskets: Int32Array[]): Promise<void> {
  const shared = new Int32Array(trends.length);
  let steps = 0;
  for (const [position, trend] of trends.entries()) {
    const buyers = buyersOf[position] ?? [];
    const candidates: number[] = [];
    for (const customer of buyers) {
      for (const other of baskets[customer] ?? []) {
        shared[other] = (shared[other] ?? 0) + 1;
        if (shared[other] === fewestCompanies && other !== position && trends[other]?.offered) {
          candidates.push(other);
        }
        steps += 1;
      }
    }
    for (const other of candidates) {
      keepIfClose(trend, other, (shared[other] ?? 0) / Math.sqrt(buyers.length * (buyersOf[other]?.length ?? 1)));
    }
    buyers.forEach((customer) => baskets[customer]?.forEach((other) => (shared[other] = 0)));
    if (steps > stepsBetweenPauses) {
      steps = 0;
      await letOthersRun();
    }
  }
}

function keepIfClose({ neighbours, cosines }: Trend, other: number, cosine: number): void {
  if (cosine > (cosines[neighboursKept - 1] ?? 0)) {
    const place = cosines.findLastIndex((kept) => kept >= cosine) + 1;
    neighbours.splice(place, 0, other);
    cosines.splice(place, 0, cosine);
    neighbours.length = cosines.length = Math.min(cosines.length, neighboursKept);
  }
}

/** Ids rise with time. */
export function newerFirst(a: { id: string }, b: { id: string }): number {
  return a.id < b.id ? 1 : -1;
}
