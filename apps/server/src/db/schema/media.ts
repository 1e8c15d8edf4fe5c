import { mediaKinds } from "@larder/contract";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { companies } from "./companies";
import { users } from "./people";

export const media = pgTable(
  "media",
  {
    url: text().primaryKey(),
    kind: text({ enum: mediaKinds }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null for an upload made before the user had a company. */
    companyId: uuid().references(() => companies.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Which post, product, company or user shows a file. */
export const mediaUses = pgTable(
  "media_uses",
  {
    holderId: uuid().notNull(),
    url: text()
      .notNull()
      .references(() => media.url),
  },
  (table) => [primaryKey({ columns: [table.holderId, table.url] }), index().on(table.url)],
);
