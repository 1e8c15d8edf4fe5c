import { api } from "@larder/contract";
import { eq } from "drizzle-orm";
import { only } from "../../db/queries";
import { users } from "../../db/schema";
import { endpoint } from "../../platform/endpoint";
import { invalid } from "../../platform/errors";
import { digest, newSecret } from "../../platform/ids";
import { openSession } from "./sessions";
import { issueTicket, redeemTicket } from "./tickets";

export const handoffEndpoints = [
  endpoint(api.startHandoff, async (call) => {
    const code = newSecret();
    await issueTicket(call, "handoff", `${code}.${call.body.codeChallenge}`, call.actor.userId);
    return { code };
  }),

  endpoint(api.finishHandoff, async (call) => {
    // An S256 challenge is the verifier's SHA-256 in base64url, which is what `digest` gives.
    const ticket = await redeemTicket(call, "handoff", `${call.body.code}.${digest(call.body.codeVerifier)}`);
    if (!ticket?.userId) {
      throw invalid({ code: "This sign-in has expired. Try again." });
    }
    return openSession(call, only(await call.db.select().from(users).where(eq(users.id, ticket.userId))));
  }),
];
