import { api, type User } from "@larder/contract";
import { eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { only, prepared } from "../../db/queries";
import { users } from "../../db/schema";
import { endpoint } from "../../platform/endpoint";
import type { Work } from "../../platform/work";
import { presentUser } from "../auth";
import { membershipsOf } from "../companies";
import { attachMedia } from "../media";

const userById = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

async function changeUser({ db }: Work, id: string, change: PgUpdateSetSource<typeof users>): Promise<User> {
  return presentUser(only(await db.update(users).set(change).where(eq(users.id, id)).returning()));
}

export const profileEndpoints = [
  endpoint(api.getMe, async (call) => {
    const { userId } = call.actor;
    const user = presentUser(only(await userById(call.db, { userId })));
    return { ...user, user, memberships: await membershipsOf(call, userId) };
  }),

  endpoint(api.updateMe, async (call) => {
    const { userId } = call.actor;
    const { avatarUrl, displayName = users.displayName } = call.body;
    const user = await changeUser(call, userId, { displayName, avatarUrl });
    if (avatarUrl !== undefined) {
      await attachMedia(call, {
        holderId: userId,
        urls: avatarUrl ? [avatarUrl] : [],
        from: { userId },
        field: "avatarUrl",
      });
    }
    return user;
  }),

  // Asking again does not restart the grace period.
  endpoint(api.requestDeletion, (call) =>
    changeUser(call, call.actor.userId, {
      deletionRequestedAt: sql`coalesce(${users.deletionRequestedAt}, ${call.now})`,
    }),
  ),

  endpoint(api.withdrawDeletion, (call) => changeUser(call, call.actor.userId, { deletionRequestedAt: null })),
];
