import { date, index, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { users } from "./people";

// As with order lines, a foreign key to products would make these writes wait for a price list.

/** The third activity signal. Orders and favorites are read from their own tables, so undoing one takes it back. */
export const productViews = pgTable(
  "product_views",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** In UTC. */
    day: date().notNull(),
    productId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day, table.productId] }), index().on(table.day)],
);

/** "Not interested". */
export const dismissals = pgTable(
  "dismissals",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);

/** The products that a user was notified of. The two keys are the rule: never twice, and one a day. */
export const sentRecommendations = pgTable(
  "sent_recommendations",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid().notNull(),
    day: date().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] }), uniqueIndex().on(table.userId, table.day)],
);
