import type { Notification } from "@larder/contract";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { anyOf, rows } from "../../db/queries";
import { memberships, notifications, users } from "../../db/schema";
import { newId } from "../../platform/ids";
import { delivery, emit, userRoom } from "../../platform/live";
import type { Work } from "../../platform/work";

/** Its text may name companies, never people: a person's name must be erasable. */
export type Notice = Pick<Notification, "category" | "title" | "body" | "targetType" | "targetId"> & {
  commentId?: string;
  /** Give one to find the rows again. A user who already has it gets that row back as unread, not a second. */
  id?: string;
};

export type Recipient = { userId: string; companyId: string };

/** A condition on `memberships`: everyone in these companies. */
export function inCompanies(companyIds: string[]): SQL {
  return anyOf(memberships.companyId, companyIds);
}

/**
 * Notifies the active members that `audience`, a condition on `memberships`, picks: once each, in one statement.
 * It leaves out the user who acted and those who have the category off.
 */
export async function notify(
  work: Work,
  audience: SQL | undefined,
  notice: Notice,
  actingUserId?: string,
): Promise<Recipient[]> {
  const { id = newId(), category, title, body, targetType, targetId, commentId = null } = notice;
  const recipients = await rows<Recipient>(
    work.db,
    sql`insert into ${notifications}
          (id, user_id, company_id, category, title, body, target_type, target_id, comment_id, created_at)
        select distinct on (${memberships.userId}) ${id}::uuid, ${memberships.userId}, ${memberships.companyId}, ${category}::text,
          ${title}::text, ${body}::text, ${targetType}::text, ${targetId}::uuid, ${commentId}::uuid, ${work.now}::timestamptz
        from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
        where (${audience ?? sql`false`}) and ${memberships.status} = 'active'
          and ${memberships.userId} is distinct from ${actingUserId ?? null}::uuid
          and ${category}::text <> all(${users.silencedCategories})
        order by ${memberships.userId}, ${memberships.joinedAt}
        on conflict (id, user_id) do update
          set title = excluded.title, body = excluded.body, read = false, created_at = excluded.created_at
        returning user_id as "userId", company_id as "companyId"`,
  );
  const shared = { id, category, title, body, targetType, targetId, commentId, read: false, createdAt: work.now };
  work.deliver(recipients.map((each) => delivery([userRoom(each.userId)], "notification:new", { ...shared, ...each })));
  return recipients;
}

function announceChange(work: Work, changed: { userId: string }[]): void {
  emit(work, [...new Set(changed.map((row) => userRoom(row.userId)))], "notification:changed");
}

/** Removes the notifications that a condition on their table picks. */
export async function withdrawNotifications(work: Work, which: SQL): Promise<void> {
  announceChange(work, await work.db.delete(notifications).where(which).returning({ userId: notifications.userId }));
}

/** Changes the words of everyone's copy of a notification, without raising it again. */
export async function rewordNotification(
  work: Work,
  id: string,
  words: Partial<Pick<Notice, "title" | "body">>,
): Promise<void> {
  announceChange(
    work,
    await work.db
      .update(notifications)
      .set(words)
      .where(eq(notifications.id, id))
      .returning({ userId: notifications.userId }),
  );
}

/** Removes what a user was told as a member of one company. */
export async function withdrawMemberNotifications(work: Work, { userId, companyId }: Recipient): Promise<void> {
  await withdrawNotifications(
    work,
    sql`${and(eq(notifications.userId, userId), eq(notifications.companyId, companyId))}`,
  );
}
