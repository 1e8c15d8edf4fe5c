import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { companies } from "./companies";
import { users } from "./people";

const onOffer = sql`active and in_stock`;

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey(),
    supplierId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    category: text().notNull(),
    /** Shared by spellings that differ only in case, accents or spacing. */
    categoryKey: text().notNull(),
    description: text().notNull().default(""),
    unit: text().notNull(),
    packSize: doublePrecision().notNull(),
    priceCents: integer().notNull(),
    /** The price per `baseUnit`, for weights and volumes. */
    basePriceCents: doublePrecision(),
    baseUnit: text({ enum: ["kg", "l"] }),
    sku: text(),
    barcode: text(),
    imageUrls: text().array().notNull().default([]),
    active: boolean().notNull().default(true),
    inStock: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.supplierId, table.createdAt, table.id),
    // The newest on offer, for recommendations.
    index().on(table.createdAt, table.id).where(onOffer),
    index().on(table.categoryKey, table.createdAt, table.id).where(onOffer),
    index().on(table.supplierId, table.categoryKey, table.createdAt, table.id).where(onOffer),
  ],
);

export const follows = pgTable(
  "follows",
  {
    customerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    supplierId: uuid()
      .notNull()
      .references(() => companies.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerCompanyId, table.supplierId] }),
    index().on(table.supplierId, table.createdAt, table.customerCompanyId),
  ],
);

export const favorites = pgTable(
  "favorites",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] }), index().on(table.productId)],
);

/** Suppliers whose posts do not notify a user. */
export const mutes = pgTable(
  "mutes",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => companies.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.supplierId] })],
);
