import { api } from "@larder/contract";
import { sql } from "drizzle-orm";
import { endpoint, ok } from "../platform/endpoint";

export const healthEndpoint = endpoint(api.health, ({ db }) => db.execute(sql`select 1`).then(() => ok));
