import { readCursor, timeKey } from "../../db/paging";

/** The key below which a newest-first page starts. The first page has one too, so that all share one statement. */
export function startKey(cursor: string | undefined): [at: string, id: string] {
  return readCursor(timeKey, cursor) ?? ["infinity", "00000000-0000-0000-0000-000000000000"];
}
