import { api } from "@larder/contract";
import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, shoot, test, text } from "./support/fixtures";

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose file").click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

async function choose(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}: `)).click();
  await page.getByRole("radio", { name: new RegExp(`^${option}`) }).click();
  await expect(button(page, `${field}: ${option}`)).toBeEnabled();
}

const cheese = { category: "Cheese", unit: "kg", packSize: 2, priceCents: 2400 };

const springList = `Tarif de printemps

Réf.;Désignation;Conditionnement;Prix HT;EAN
;FROMAGES;;;
C1;Taleggio;2 kg;25,50 €;
C2;Tomme de Savoie fermière au lait cru, affinée six mois en cave naturelle;1,5 kg;1.020,00;8,00123E+12
C3;Fontina;1 kg;sur demande;
C4;Lait entier;6 x 1l;7,20;`;

test("a supplier previews a price list, unlists what it lacks, and imports it", async ({ cast, open }) => {
  const dairy = await cast.supplier();
  await dairy.call(api.createProduct, { body: { ...cheese, name: "Taleggio", sku: "C1" } });
  await dairy.call(api.createProduct, { body: { ...cheese, name: "Winter raclette" } });
  const page = await open(dairy, "/products");
  await button(page, "Load price list").click();
  await expect(button(page, "Choose file")).toBeVisible();
  await expectAccessible(page);
  await shoot(page, "price-list-start", [390, 320]);

  await chooseFile(page, "prices.csv", "%PDF-1.7");
  await expect(text(page, /This file is a PDF/)).toBeVisible();
  await shoot(page, "price-list-wrong-file", [320]);

  await chooseFile(page, "printemps.csv", Buffer.from(springList.replace("€", "\x80"), "latin1"));
  await expect(text(page, "“sur demande” is not a price.")).toBeVisible();
  await expect(text(page, "Row 7")).toBeVisible();
  await expectAccessible(page);
  await shoot(page, "price-list-refused", [390, 320]);
  await button(page, "New, 2").click();
  await expect(text(page, "€7.20 · 6 l · Fromages · C4")).toBeVisible();
  await text(page, "Lait entier").scrollIntoViewIfNeeded();
  await shoot(page, "price-list-new", [390, 320]);
  await button(page, "Changed, 1").click();
  await expect(text(page, "Price: €24.00 → €25.50")).toBeVisible();
  expect(await dairy.all(api.listProducts)).toHaveLength(2);

  await page.getByRole("switch", { name: "Unlist 1 product not in this file" }).click();
  await button(page, "Import 4 changes").click();
  await expect(text(page, "Price list imported")).toBeVisible();
  await expectAccessible(page);
  await shoot(page, "price-list-done", [390, 320]);
  await button(page, "See products").click();
  await expect(text(page, "Lait entier")).toBeVisible();
  const unlisted = (await dairy.all(api.listProducts)).filter((product) => !product.active);
  expect(unlisted).toMatchObject([{ name: "Winter raclette" }]);
});

test("unknown headers are mapped by hand, and an unsettled price is asked about", async ({ cast, open }) => {
  const dairy = await cast.supplier();
  const page = await open(dairy, "/price-list");
  await chooseFile(page, "hinnasto.csv", "Tuote;Hinta\nJuustokiekko;1,234");
  await expect(text(page, "Choose the column that holds the name, or the SKU.")).toBeVisible();
  await expectAccessible(page);
  await shoot(page, "price-list-columns", [390, 320]);
  await choose(page, "Name", "Tuote");
  await choose(page, "Price", "Hinta");
  await expect(button(page, "Answer above to continue")).toBeDisabled();
  await expectAccessible(page);
  await shoot(page, "price-list-question", [390, 320]);
  await button(page, /^€1234/).click();
  await button(page, "Import 1 change").click();
  await expect(text(page, "Price list imported")).toBeVisible();
  expect(await dairy.all(api.listProducts)).toMatchObject([{ name: "Juustokiekko", priceCents: 123400 }]);
});

test("an outdated preview is shown again, and a lost answer is safe to retry", async ({ cast, open }) => {
  const dairy = await cast.supplier();
  const taleggio = await dairy.call(api.createProduct, { body: { ...cheese, name: "Taleggio", sku: "C1" } });
  const page = await open(dairy, "/price-list");
  await chooseFile(page, "prices.csv", "SKU,Name,Price\nC1,Taleggio,26\nC2,Robiola,4");
  await button(page, "Changed, 1").click();
  await expect(text(page, "Price: €24.00 → €26.00")).toBeVisible();
  await dairy.call(api.updateProduct, { params: taleggio, body: { priceCents: 2700 } });
  await button(page, "Import 2 changes").click();
  await expect(text(page, /Nothing was imported/)).toBeVisible();
  await expect(text(page, "Price: €27.00 → €26.00")).toBeVisible();
  await shoot(page, "price-list-outdated", [320]);

  let letGo = () => {};
  const seen = new Promise<void>((resolve) => (letGo = resolve));
  await page.route(
    "**/confirm",
    async (route) => {
      await route.fetch();
      await seen;
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, "Import 2 changes").click();
  await expect(page.getByRole("progressbar", { name: "Importing" })).toHaveAttribute("aria-valuenow", "100");
  await shoot(page, "price-list-progress", [390]);
  letGo();
  await expect(text(page, /No answer came/)).toBeVisible();
  await button(page, "Import 2 changes").click();
  await expect(text(page, "Price list imported")).toBeVisible();
  expect(await dairy.all(api.listProducts)).toHaveLength(2);
});
