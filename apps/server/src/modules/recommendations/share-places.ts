/** One category's score, and its products in order. */
export type Queue<Item> = { score: number; items: Item[] };

/**
 * Deals up to `places` items by the Sainte-Laguë method, so that any stretch from the top is shared in proportion
 * to score. The places of a queue that runs out go to the others. Of equal claims, the earlier queue wins.
 */
export function sharePlaces<Item>(queues: Queue<Item>[], places: number): Item[] {
  const claims = queues.flatMap(({ score, items }) =>
    items.slice(0, places).map((item, taken) => ({ item, claim: score / (2 * taken + 1) })),
  );
  return claims
    .sort((a, b) => b.claim - a.claim)
    .slice(0, places)
    .map(({ item }) => item);
}
