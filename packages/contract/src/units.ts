import { formatMoney } from "./money";
import { fold } from "./words";

/** What the editor offers first. Other units are accepted. */
export const standardUnits = [
  "kg", "g", "l", "ml", "cl", "piece", "case", "box", "bottle", "can", "bag", "tray", "bunch", "dozen", "lb", "oz",
] as const; // prettier-ignore

export type BaseUnit = "kg" | "l";

const spellings: [base: BaseUnit, factor: number, names: string][] = [
  ["kg", 1, "kg kgs kilo kilos kilogram kilograms kilogramm kilogramme chilo chili"],
  ["kg", 0.001, "g gr gram grams gramm gramme grammes grammi gramos"],
  ["kg", 0.45359237, "lb lbs pound pounds"],
  ["kg", 0.028349523125, "oz ounce ounces"],
  ["l", 1, "l lt ltr litre litres liter liters litro litri litros"],
  ["l", 0.1, "dl"],
  ["l", 0.01, "cl"],
  ["l", 0.001, "ml"],
];
const measures = new Map(
  spellings.flatMap(([base, factor, names]) => names.split(" ").map((name) => [name, { base, factor }] as const)),
);

function measureOf(unit: string): { base: BaseUnit; factor: number } | undefined {
  return measures.get(fold(unit).replace(/[\s.]/g, ""));
}

type Pack = { unit: string; packSize: number };

/** The price per kg or litre, not rounded. Null for goods that are counted. */
export function basePrice(product: Pack & { priceCents: number }): { cents: number; per: BaseUnit } | null {
  const measure = measureOf(product.unit);
  return measure ? { cents: product.priceCents / (product.packSize * measure.factor), per: measure.base } : null;
}

/** "€12.00/kg", or null for goods that are counted. */
export function formatBasePrice(product: Pack & { priceCents: number }): string | null {
  const price = basePrice(product);
  if (!price) {
    return null;
  }
  return `${price.cents < 0.5 ? `under ${formatMoney(1)}` : formatMoney(Math.round(price.cents))}/${price.per}`;
}

const amounts = new Intl.NumberFormat("en-IE", { maximumFractionDigits: 3 });
const countedUnits = new Set(["piece", "case", "box", "bottle", "can", "bag", "tray", "bunch"]);

/** "750 g", "24 bottles", or "6 × vaschetta" for a unit whose plural is not known. */
export function packLabel({ unit, packSize }: Pack): string {
  const amount = amounts.format(packSize);
  if (packSize === 1 || unit === "dozen" || measureOf(unit)) {
    return `${amount} ${unit}`;
  }
  return countedUnits.has(unit) ? `${amount} ${unit}${/(x|ch)$/.test(unit) ? "es" : "s"}` : `${amount} × ${unit}`;
}
