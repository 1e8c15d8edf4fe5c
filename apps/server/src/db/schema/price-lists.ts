import type { PriceListLayout, PriceListResult } from "@larder/contract";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { companies } from "./companies";

/** An uploaded price list, kept for a day so that a preview need not send the file again. */
export const priceLists = pgTable(
  "price_lists",
  {
    id: uuid().primaryKey(),
    supplierId: uuid()
      .notNull()
      .references(() => companies.id),
    fileName: text().notNull(),
    /** The cells, as JSON. Not jsonb, which refuses some characters that a file can hold. */
    sheets: text().notNull(),
    layout: jsonb().$type<PriceListLayout>().notNull(),
    /** Set once it is imported, to answer a repeated confirmation. */
    imported: jsonb().$type<PriceListResult>(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt)],
);
