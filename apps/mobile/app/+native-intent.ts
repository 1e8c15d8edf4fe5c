import { handoffRedirect } from "@larder/contract";

/** The return from the sign-in page is for expo-auth-session, and must not move the app to another screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(handoffRedirect)) {
    return path;
  }
  return initial ? "/" : null;
}
