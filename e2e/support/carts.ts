import { api } from "@larder/contract";
import { button, field } from "./find";

/** Opens the app as `buyer`, and fills the cart with `[product, quantity]` pairs by way of Favorites. */
export async function openFilledCart(open, buyer, pairs, options = {}) {
  for (const [product] of pairs) {
    await buyer.call(api.addFavorite, { params: { productId: product.id } });
  }
  const page = await open(buyer, "/reorder?show=favorites", options);
  for (const [product, quantity] of pairs) {
    await button(page, `Add ${product.name} to cart`).click();
    await field(page, `Quantity of ${product.name}`).fill(String(quantity));
  }
  await button(page, /^Cart/).click();
  return page;
}

/** Lets the next matching write reach the server, and drops its answer. */
export async function loseNextAnswer(page, path: string) {
  await page.route(
    `**/api${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
