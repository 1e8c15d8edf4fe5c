import { customType } from "drizzle-orm/pg-core";

/** Turns a timestamp as PostgreSQL prints it into ISO 8601, for columns that raw SQL selects. */
export function toInstant(stored: string): string {
  return new Date(stored).toISOString();
}

/** A moment, held in code as an ISO string. Milliseconds only, so that a cursor survives the round trip. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: toInstant,
});
