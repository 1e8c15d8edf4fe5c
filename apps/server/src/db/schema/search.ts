import { sql } from "drizzle-orm";
import { boolean, customType, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Ordered by code point, so that both engines agree and a prefix is a range. */
const plainText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** One narrow row for each product, with all that finds, filters and sorts it. */
export const searchEntries = pgTable(
  "search_entries",
  {
    productId: uuid().primaryKey(),
    supplierId: uuid().notNull(),
    priceCents: integer().notNull(),
    /** Words in the name, not counting sizes and links such as "with". */
    nameLength: integer().notNull(),
    /** Infinity for counted goods, which sorts them last. */
    basePriceCents: doublePrecision().notNull(),
    createdAt: instant().notNull(),
    active: boolean().notNull(),
    inStock: boolean().notNull(),
    categoryKey: plainText().notNull(),
    category: plainText().notNull(),
    sortName: plainText().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index("search_entries_terms").using("gin", table.terms),
    index().on(table.sortName, table.productId),
    index().on(table.priceCents, table.productId),
    index().on(table.basePriceCents, table.productId),
    index().on(table.createdAt, table.productId),
    index().on(table.supplierId, table.sortName, table.productId),
    index().on(table.categoryKey, table.sortName, table.productId),
  ],
);

/** Every word that a product has had, which is what typos are corrected against. */
export const searchWords = pgTable(
  "search_words",
  {
    word: plainText().primaryKey(),
    /** Listed products that have it. */
    listed: integer().notNull(),
    spellingKeys: text().array().notNull(),
  },
  (table) => [
    index().using("gin", table.spellingKeys).with({ fastupdate: false }),
    index("search_words_sound").on(sql`metaphone(${table.word}, 12)`),
  ],
);

export const searchCategories = pgTable("search_categories", {
  key: plainText().primaryKey(),
  name: text().notNull(),
  listed: integer().notNull(),
});

/** Writers of one supplier's entries take turns on its row. */
export const searchSuppliers = pgTable(
  "search_suppliers",
  { supplierId: uuid().primaryKey(), terms: tsvector().notNull(), listed: integer().notNull() },
  (table) => [index().using("gin", table.terms).with({ fastupdate: false })],
);
