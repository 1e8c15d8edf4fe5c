import fc from "fast-check";
import { expect, test } from "vitest";
import { typedPrice } from "./fields";
import { limits } from "./limits";
import { formatMoney, orderTotal, parsePrice, priceToText } from "./money";

const seed = 20;
const cents = fc.integer({ min: 1, max: limits.priceCents });
const line = fc.record({ unitPriceCents: cents, quantity: fc.integer({ min: 1, max: limits.quantity }) });
const largestOrder = Array(limits.orderLines).fill({ unitPriceCents: limits.priceCents, quantity: limits.quantity });

test.each([
  ["8,5", 850],
  ["12.50", 1250],
  [" € 1.234,50 ", 123_450],
  ["1,234.5", 123_450],
  ["1 234", 123_400],
  [",99", 99],
  ["19.99", 1999],
  ["7", 700],
])("the price typed %j is %i cents", (typed, expected) => {
  expect(typedPrice.parse(typed)).toBe(expected);
});

test.each(["", "0", "0,00", "-1", "1,234", "1.234", "1.2.3", "1e3", "twelve", "12.505", "1000000.01"])(
  "%j is refused as a price",
  (typed) => expect(typedPrice.safeParse(typed).success).toBe(false),
);

test("any price survives being shown and typed back, in any European style", () => {
  const styles = ["en-IE", "de-DE", "fr-FR", "it-IT", "de-CH"].map(
    (locale) => new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" }),
  );
  fc.assert(
    fc.property(cents, (amount) => {
      const texts = [priceToText(amount), formatMoney(amount), ...styles.map((style) => style.format(amount / 100))];
      expect(texts.map(parsePrice)).toEqual(texts.map(() => amount));
    }),
    { seed, numRuns: 500 },
  );
});

test("every total within the limits is exact, and is shown to the cent", () => {
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: limits.orderLines, size: "max" }), (lines) => {
      const exact = lines.reduce((sum, each) => sum + BigInt(each.unitPriceCents) * BigInt(each.quantity), 0n);
      expect(BigInt(orderTotal(lines))).toBe(exact);
      expect(BigInt(formatMoney(orderTotal(lines)).replace(/\D/g, ""))).toBe(exact);
    }),
    { seed, examples: [[largestOrder]] },
  );
});
