import { expect, expectAccessible, shoot, test as base, text } from "./support/fixtures";

// A worker fixture of its own gets this file a server that no other test has filled.
const test = base.extend<object, { untouched: true }>({ untouched: [true, { scope: "worker", auto: true }] });

test("a new install's Catalog says that there are no suppliers yet", async ({ cast, open }) => {
  const page = await open(await cast.customer(), "/catalog");
  await expect(text(page, "No suppliers yet.")).toBeVisible();
  await expect(page.getByRole("region", { name: "Recommended for you" })).toBeHidden();
  await expectAccessible(page);
  await shoot(page, "catalog-empty");
});
