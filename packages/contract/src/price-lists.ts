import { z } from "zod";
import { byId, pageOf, pageQuery } from "./fields";
import { limits } from "./limits";
import { defineRoutes } from "./route";

export const priceListFields = ["name", "price", "sku", "pack", "unit", "category", "barcode", "description"] as const;
export type PriceListField = (typeof priceListFields)[number];

export const priceListFieldNames: Record<PriceListField, string> = {
  name: "Name",
  price: "Price",
  sku: "SKU",
  pack: "Pack",
  unit: "Unit",
  category: "Category",
  barcode: "Barcode",
  description: "Description",
};

export const priceListTooLarge = `A price list can be at most ${limits.priceListBytes / 1024 / 1024} MB. Split it into smaller files.`;

const decimalMark = z.enum([".", ","]);
export type DecimalMark = z.output<typeof decimalMark>;

const numberColumn = z.enum(["price", "pack"]);
const position = z.int().min(0);

/** How a file is read. */
export const priceListLayout = z.object({
  sheet: position,
  /** As a spreadsheet numbers it, or 0 if the file has no header. */
  headerRow: position,
  /** Each field's column, counted from 0. */
  columns: z.partialRecord(z.enum(priceListFields), position),
  /** The answers to `questions`. */
  decimalMarks: z.partialRecord(numberColumn, decimalMark),
  /** The file is the whole catalog: unlist what it lacks, and list again what it has. */
  unlistMissing: z.boolean(),
});
export type PriceListLayout = z.output<typeof priceListLayout>;

/** `skipped` rows are headings and notes. `missing` are listed products that the file lacks. `warned` overlaps the rest. */
export const priceListGroups = ["refused", "warned", "new", "changed", "unchanged", "skipped", "missing"] as const;
export type PriceListGroup = (typeof priceListGroups)[number];

export const priceListLine = z.object({
  /** Unique in its preview. */
  key: z.string(),
  /** Null for a product that the file lacks. */
  row: z.number().nullable(),
  title: z.string(),
  detail: z.string(),
  changes: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })),
  /** Why the row is refused or skipped, or what to check in it. */
  notes: z.array(z.string()),
});
export type PriceListLine = z.output<typeof priceListLine>;

/** A number such as "1,234" that its column does not settle, with its value under each decimal mark. */
const numberQuestion = z.object({
  column: numberColumn,
  row: z.number(),
  written: z.string(),
  readings: z.record(decimalMark, z.number()),
});
export type NumberQuestion = z.output<typeof numberQuestion>;

export const priceListPreview = z.object({
  id: z.string(),
  fileName: z.string(),
  sheetNames: z.array(z.string()),
  layout: priceListLayout,
  /** The rows that could be the header. */
  topRows: z.array(z.object({ row: z.number(), text: z.string() })),
  fileColumns: z.array(z.object({ title: z.string(), example: z.string() })),
  /** What the choice of columns still lacks. */
  problem: z.string().nullable(),
  questions: z.array(numberQuestion),
  /** Null while there is a problem or a question. */
  plan: z
    .object({
      counts: z.record(z.enum(priceListGroups), z.number()),
      /** Stands for exactly these changes. Confirming sends it back. */
      fingerprint: z.string(),
    })
    .nullable(),
});
export type PriceListPreview = z.output<typeof priceListPreview>;

export const priceListResult = z.object({
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  refused: z.number(),
  unlisted: z.number(),
});
export type PriceListResult = z.output<typeof priceListResult>;

export type PriceListEvents = {
  /** To the user who confirmed. Nothing is visible to others until all of it is saved. */
  "price-list:progress": (progress: { id: string; fraction: number }) => void;
};

export const priceListRoutes = defineRoutes({
  uploadPriceList: {
    method: "POST",
    path: "/price-lists",
    summary: "Read a CSV or XLSX file and preview it. The catalog does not change",
    access: "editProducts",
    upload: true,
    response: priceListPreview,
  },
  previewPriceList: {
    method: "PUT",
    path: "/price-lists/:id/layout",
    summary: "Choose how the file is read, and preview it again. Whatever is left out is proposed",
    access: "editProducts",
    params: byId,
    body: priceListLayout.partial(),
    response: priceListPreview,
  },
  listPriceListLines: {
    method: "GET",
    path: "/price-lists/:id/lines",
    summary: "The rows in one group of the preview",
    access: "editProducts",
    params: byId,
    query: pageQuery.extend({ group: z.enum(priceListGroups) }),
    response: pageOf(priceListLine),
  },
  confirmPriceList: {
    method: "POST",
    path: "/price-lists/:id/confirm",
    summary:
      "Apply the preview, all or nothing. 409 if it would now do something else. A repeat gives the first result",
    access: "editProducts",
    params: byId,
    body: z.object({ fingerprint: z.string().max(100) }),
    response: priceListResult,
  },
});
