import { api, notificationCategories, type NotificationPrefs } from "@larder/contract";
import { eq } from "drizzle-orm";
import { only } from "../../db/queries";
import { users } from "../../db/schema";
import { endpoint } from "../../platform/endpoint";

function toPrefs({ silencedCategories }: typeof users.$inferSelect): NotificationPrefs {
  return Object.fromEntries(
    notificationCategories.map((each) => [each, !silencedCategories.includes(each)]),
  ) as NotificationPrefs;
}

export const preferenceEndpoints = [
  endpoint(api.getNotificationPrefs, async ({ db, actor }) =>
    toPrefs(only(await db.select().from(users).where(eq(users.id, actor.userId)))),
  ),

  endpoint(api.updateNotificationPrefs, async ({ db, actor, body }) => {
    const isCaller = eq(users.id, actor.userId);
    const prefs = { ...toPrefs(only(await db.select().from(users).where(isCaller).for("no key update"))), ...body };
    await db
      .update(users)
      .set({ silencedCategories: notificationCategories.filter((each) => !prefs[each]) })
      .where(isCaller);
    return prefs;
  }),
];
