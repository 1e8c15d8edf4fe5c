import type { PriceListGroup } from "@larder/contract";

export const groupNames: Record<PriceListGroup, string> = {
  refused: "Refused",
  warned: "To check",
  new: "New",
  changed: "Changed",
  unchanged: "Unchanged",
  skipped: "Skipped",
  missing: "Not in file",
};

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
