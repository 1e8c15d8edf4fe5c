import { eq, lt } from "drizzle-orm";
import { passkeys, sessions, signInCodes, tickets } from "../../db/schema";
import type { Chore } from "../../platform/chores";
import { hour } from "../../platform/clock";
import { digest } from "../../platform/ids";
import { dropSockets, userRoom } from "../../platform/live";
import type { Work } from "../../platform/work";
import { idleSince } from "./sessions";

export const forgetLapsedSignIns: Chore = {
  name: "forget-lapsed-sign-ins",
  everyMs: hour,
  async run({ db, now }) {
    await db.delete(sessions).where(lt(sessions.lastUsedAt, idleSince(now)));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(tickets).where(lt(tickets.expiresAt, now));
  },
};

/** Removes every way to sign in as a user, and ends their sessions. */
export async function eraseCredentials(work: Work, userId: string, email: string): Promise<void> {
  for (const table of [sessions, passkeys, tickets]) {
    await work.db.delete(table).where(eq(table.userId, userId));
  }
  await work.db.delete(signInCodes).where(eq(signInCodes.emailHash, digest(email)));
  dropSockets(work, userRoom(userId));
}
