import fc from "fast-check";
import { expect, test } from "vitest";
import { tryFile } from "./price-list-files";

function product(name: string, more = {}) {
  const usual = {
    category: "Cheese",
    description: "Aged",
    unit: "g",
    packSize: 750,
    priceCents: 900,
    sku: null,
    barcode: "0123",
    active: true,
  };
  return { id: JSON.stringify([name, more]), name, ...usual, ...more };
}

test("a SKU finds its product, and absent columns and blank cells leave their fields alone", async () => {
  const catalog = [product("Brie", { sku: "BR-1" })];
  expect((await tryFile("SKU;Price\nbr-1;9,50", { catalog })).changes).toEqual([{ priceCents: 950 }]);
  expect((await tryFile("SKU;Name;Pack;EAN\nBR-1;Brie AOP;;", { catalog })).changes).toEqual([{ name: "Brie AOP" }]);
  expect((await tryFile("SKU;Price\nBR-2;9,50", { catalog })).refused[2]).toMatch(/None of your products has this SKU/);
});

test("without a SKU, name and pack decide, however the pack is written", async () => {
  const catalog = [product("Brie"), product("Brie", { unit: "kg", packSize: 3 })];
  const { steps } = await tryFile(
    "Name;Pack;Category;Price\nBrie;0,75 kg;CHEESE;9\nBrie;3000 g;;30\nBrie;1 kg;cheese;11",
    { catalog },
  );
  expect(steps.map((step) => step.outcome)).toEqual(["unchanged", "changed", "new"]);
  expect(steps[2].after.category).toBe("Cheese");
  expect((await tryFile("Name;Price\nBrie;9", { catalog })).refused[2]).toMatch(/2 of your products/);
});

test("a product gains the SKU that it lacked, and keeps zeros that a spreadsheet dropped", async () => {
  const catalog = [product("Brie"), product("Feta", { sku: "0042" })];
  const { steps } = await tryFile("SKU;Name;Pack;Price;EAN\nB1;Brie;750 g;9;0123\n42;Feta;750 g;9;123", { catalog });
  expect(steps.map((step) => step.changes)).toEqual([{ sku: "B1" }, undefined]);
});

test("a new unit without its amount is refused, so 750 g never becomes 750 kg", async () => {
  const { refused } = await tryFile("SKU;Unit;Price\nB1;kg;9", { catalog: [product("Brie", { sku: "B1" })] });
  expect(refused[2]).toMatch(/also needs a pack size/);
});

test("rows that clash are all refused, and an exact repeat only once", async () => {
  const { added, refused } = await tryFile("SKU,Name,Price\nA,Pear,1\na,Plum,2\n,Fig,1\n,fig,2\nC,Kiwi,3\nC,Kiwi,3");
  expect(added).toMatchObject([{ name: "Kiwi" }]);
  expect(refused).toEqual({
    2: "Rows 2 and 3 have the same SKU. Keep one.",
    3: "Rows 2 and 3 have the same SKU. Keep one.",
    4: "Rows 4 and 5 have the same name and pack. Keep one.",
    5: "Rows 4 and 5 have the same name and pack. Keep one.",
    7: "This row repeats row 6.",
  });
});

test("a product whose row is refused is not missing", async () => {
  const catalog = [product("Brie", { sku: "B1" }), product("Feta"), product("Edam")];
  const { missing } = await tryFile("SKU;Name;Pack;Price\nB1;Brie;750 g;ask\n;Feta;1-2 kg;3", {
    catalog,
    unlistMissing: true,
  });
  expect(missing).toEqual(["Edam"]);
});

test("an unlisted product returns only when the file is the whole catalog", async () => {
  const catalog = [product("Brie", { active: false })];
  expect((await tryFile("Name;Price\nBrie;9", { catalog })).steps).toMatchObject([
    { outcome: "unchanged", notes: [expect.stringMatching(/stays so/)] },
  ]);
  expect((await tryFile("Name;Price\nBrie;9", { catalog, unlistMissing: true })).changes).toEqual([{ active: true }]);
});

test("thousands of namesakes are told apart by their packs", async () => {
  const catalog = Array.from({ length: 5_000 }, (_, at) => product("Bolt", { packSize: at + 1 }));
  const { steps } = await tryFile(
    ["Name;Pack;Price", ...catalog.map(({ packSize }) => `Bolt;${packSize};9`)].join("\n"),
    { catalog },
  );
  expect(steps.map((step) => step.outcome)).toEqual(catalog.map(() => "unchanged"));
});

test("whatever was imported before, the same file again changes nothing", async () => {
  const row = fc.tuple(
    fc.constantFrom("", "", "A1", "a1", "B2", "007", "7"),
    fc.constantFrom("Brie", "brie", "Feta", ""),
    fc.constantFrom("", "1 kg", "1000 g", "2", "kg", "6 x 1 l"),
    fc.constantFrom("", "Cheese", "Dairy"),
    fc.constantFrom("1", "2,50", "2,50", "ask"),
  );
  const file = fc
    .array(row, { minLength: 1, maxLength: 5 })
    .map((rows) => ["SKU;Name;Pack;Category;Price", ...rows.map((cells) => cells.join(";"))].join("\n"));
  async function imported(text: string, catalog, unlistMissing: boolean) {
    const { steps } = await tryFile(text, { catalog, unlistMissing });
    const kept = catalog.map((each) => steps.find((step) => step.before === each)?.after ?? each);
    return [
      ...kept,
      ...steps.filter((step) => step.outcome === "new").map((step, at) => ({ ...step.after, id: kept.length + at })),
    ];
  }
  await fc.assert(
    fc.asyncProperty(file, file, fc.boolean(), async (earlier, latest, unlistMissing) => {
      const once = await imported(latest, await imported(earlier, [], false), unlistMissing);
      expect(await imported(latest, once, unlistMissing)).toEqual(once);
    }),
    { seed: 3, numRuns: 400 },
  );
});
