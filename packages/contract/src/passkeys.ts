import { z } from "zod";
import { signedIn } from "./auth";
import { byId, done, email, instant, pageOf, text } from "./fields";
import { defineRoutes } from "./route";

export const passkey = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.output<typeof passkey>;

/** WebAuthn's own JSON, which @simplewebauthn reads and writes at both ends. */
const ceremonyOptions = z.looseObject({ challenge: z.string() });
const credential = z.looseObject({ id: z.string().max(1_400) });

export const passkeyRoutes = defineRoutes({
  passkeySignInOptions: {
    method: "POST",
    path: "/auth/passkey/options",
    summary: "WebAuthn request options. They name no credential, so they reveal no account",
    access: "public",
    body: z.object({ email: email.optional() }),
    response: ceremonyOptions,
  },
  verifyPasskey: {
    method: "POST",
    path: "/auth/passkey/verify",
    summary: "Sign in with a passkey",
    access: "public",
    body: z.object({ credential }),
    response: signedIn,
  },
  newPasskeyOptions: {
    method: "POST",
    path: "/me/passkeys/options",
    summary: "WebAuthn creation options",
    access: "user",
    response: ceremonyOptions,
  },
  addPasskey: {
    method: "POST",
    path: "/me/passkeys",
    summary: "Add a passkey",
    access: "user",
    body: z.object({ credential, name: text(60).optional() }),
    response: passkey,
  },
  listPasskeys: {
    method: "GET",
    path: "/me/passkeys",
    summary: "All of the caller's passkeys",
    access: "user",
    response: pageOf(passkey),
  },
  removePasskey: {
    method: "DELETE",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey",
    access: "user",
    params: byId,
    response: done,
  },
});
