import { api, handoffRedirect, type SignedIn } from "@larder/contract";
import { AuthRequest } from "expo-auth-session";
import { request } from "@/src/lib/request";
import { RequestError } from "@/src/lib/request-error";
import { serverAddress } from "@/src/lib/server-address";

// A passkey belongs to the server's domain, which a self-hosted app cannot claim, so phones use the server's own page.
async function visitSignInPage(
  extraParams: Record<string, string>,
): Promise<{ code: string; codeVerifier: string } | null> {
  const visit = new AuthRequest({ clientId: "larder", redirectUri: handoffRedirect, usePKCE: true, extraParams });
  const result = await visit.promptAsync(
    { authorizationEndpoint: `${serverAddress()}/handoff` },
    { preferEphemeralSession: true },
  );
  if (result.type === "error") {
    throw new RequestError(400, {
      code: "handoff_failed",
      message: "The sign-in page gave an unexpected answer. Try again.",
    });
  }
  return result.type === "success" ? { code: result.params.code ?? "", codeVerifier: visit.codeVerifier ?? "" } : null;
}

/** Null when the user backs out. */
export async function signInWithPasskey(email: string): Promise<SignedIn | null> {
  const body = await visitSignInPage({ login_hint: email });
  return body && request(api.finishHandoff, { body });
}

/** False when the user backs out. */
export async function createPasskey(email: string): Promise<boolean> {
  return (await visitSignInPage({ login_hint: email, intent: "add-passkey" })) !== null;
}
