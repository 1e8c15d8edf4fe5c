import { randomInt } from "node:crypto";
import { limits, type SignedIn } from "@larder/contract";
import { and, eq, gt, sql } from "drizzle-orm";
import { only } from "../../db/queries";
import { signInCodes, users } from "../../db/schema";
import { refund, spend, type Allowance } from "../../platform/allowances";
import { day, minute, shift } from "../../platform/clock";
import { invalid, unavailable } from "../../platform/errors";
import { digest, newId } from "../../platform/ids";
import type { Work } from "../../platform/work";
import { openSession } from "./sessions";

/** Counts the start of a sign-in, by code or passkey, against the client's address. */
export async function countSignInStart(work: Work, address: string): Promise<void> {
  const most = work.settings.SIGN_IN_STARTS_PER_MINUTE;
  const refusal = `The limit is ${most} sign-ins a minute from one network. Try again shortly.`;
  await spend(work, { key: `starts:${address}`, most, windowMs: minute, refusal });
}

/** Never looks for an account, so that neither its answer nor its time can reveal one. */
export async function mailCode(outer: Work, email: string, address: string): Promise<void> {
  const code = randomInt(1_000_000).toString().padStart(6, "0");
  const most = outer.settings.CODES_PER_QUARTER_HOUR;
  const refusal = `The limit is ${most} codes in 15 minutes. Use the latest one, or try again later.`;
  const codesSent = { key: `codes:${email}`, most, windowMs: 15 * minute, refusal };
  await outer.transact(async (work) => {
    await countSignInStart(work, address);
    await spend(work, codesSent);
    const fresh = {
      codeHash: digest(email, code),
      triesLeft: limits.codeTries,
      expiresAt: shift(work.now, limits.codeMinutes * minute),
    };
    await work.db
      .insert(signInCodes)
      .values({ emailHash: digest(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
  });
  try {
    // Not through the outbox, where the code would be stored in the clear.
    await outer.sendMail({
      recipient: email,
      subject: `${code} is your Larder code`,
      body: `Enter ${code} to sign in to Larder. It works once, for ${limits.codeMinutes} minutes.\n\nIf you did not ask for it, ignore this mail.`,
    });
  } catch (error) {
    outer.log.error({ code: (error as { code?: string }).code }, "A sign-in code could not be mailed");
    await refund(outer, codesSent);
    throw unavailable("The code could not be mailed just now. Try again in a minute.");
  }
}

export async function signInWithCode(outer: Work, email: string, code: string, address: string): Promise<SignedIn> {
  const guesses = wrongCodeAllowances(outer, email, address);
  // A wrong guess must commit, so it is refused only after the transaction.
  const outcome = await outer.transact(async (work) => {
    for (const allowance of guesses) {
      await spend(work, allowance);
    }
    const ofEmail = eq(signInCodes.emailHash, digest(email));
    const [pending] = await work.db
      .update(signInCodes)
      .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
      .where(and(ofEmail, gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, work.now)))
      .returning();
    if (!pending) {
      return "This code has expired or was tried too often. Ask for a new one.";
    }
    if (pending.codeHash !== digest(email, code)) {
      return "That code is not right. Check the latest e-mail.";
    }
    await work.db.delete(signInCodes).where(ofEmail);
    for (const allowance of guesses) {
      await refund(work, allowance);
    }
    return openSession(work, await findOrCreateUser(work, email));
  });
  if (typeof outcome === "string") {
    throw invalid({ code: outcome });
  }
  return outcome;
}

function wrongCodeAllowances({ settings }: Work, email: string, address: string): Allowance[] {
  const advice = "Use a passkey, or try again tomorrow.";
  const { WRONG_CODES_PER_ADDRESS: perAddress, WRONG_CODES_PER_EMAIL: perEmail } = settings;
  return [
    {
      key: `wrong:${address}`,
      most: perAddress,
      windowMs: day,
      refusal: `The limit is ${perAddress} wrong codes a day from one network. ${advice}`,
    },
    {
      key: `wrong:${email}`,
      most: perEmail,
      windowMs: day,
      refusal: `The limit is ${perEmail} wrong codes a day for one e-mail. ${advice}`,
    },
  ];
}

export async function findOrCreateUser({ db, now }: Work, email: string): Promise<typeof users.$inferSelect> {
  return only(
    await db
      .insert(users)
      .values({ id: newId(), email, displayName: nameFrom(email), createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

/** "anna.rossi@…" starts as "Anna Rossi". */
function nameFrom(email: string): string {
  const words = email.replace(/[+@].*/, "").match(/[a-z0-9']+/g) ?? ["New", "user"];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(" ")
    .slice(0, 80);
}
