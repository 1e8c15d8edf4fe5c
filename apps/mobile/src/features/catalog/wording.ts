import { formatBasePrice, formatMoney, packLabel, type Product } from "@larder/contract";

/** "1 product", "1,500 products". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** What a screen reader says for a card. */
export function spokenProduct(product: Product): string {
  const { name, supplier, priceCents, inStock } = product;
  const facts = [packLabel(product), formatMoney(priceCents), formatBasePrice(product), !inStock && "out of stock"];
  return [name, supplier.name, ...facts].filter(Boolean).join(", ");
}
