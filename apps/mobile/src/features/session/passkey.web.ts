import type { SignedIn } from "@larder/contract";
import { presentPasskey, registerPasskey } from "./webauthn";

// A browser runs the ceremony itself, and needs no address to pass on to another page.

export function signInWithPasskey(): Promise<SignedIn | null> {
  return presentPasskey();
}

export function createPasskey(): Promise<boolean> {
  return registerPasskey();
}
