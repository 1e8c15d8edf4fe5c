import { api, me as meSchema, type Me, type SignedIn } from "@larder/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { removeStored } from "@/src/lib/device-storage";
import { releaseAllFiles } from "@/src/lib/held-files";
import { nobody, useIdentity } from "@/src/lib/identity";
import { parseJson } from "@/src/lib/parse-json";
import { request, setRefusalHandler } from "@/src/lib/request";
import { loadSavedCache } from "@/src/lib/saved-cache";
import { loadSavedStores } from "@/src/lib/saved-store";
import { readToken, writeToken } from "./token-vault";

type Session = {
  /** False until the saved session has been read. */
  loaded: boolean;
  me: Me | null;
  companyId: string | null;
  /** Where to go once a company is open: a deep link, or a notification's target. */
  destination: string | null;
  /** The server ended the last session, and sign-in says so. */
  expired: boolean;
};

export const useSession = create<Session>(() => ({
  loaded: false,
  me: null,
  companyId: null,
  destination: null,
  expired: false,
}));

const SAVED_KEY = "larder.session";
const savedSession = z.object({ me: meSchema, companyId: z.string().nullable() });

let lastChange = Promise.resolve();

/** Changes read and write storage, so they run one after another. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const next = lastChange.then(change);
  lastChange = next.catch(() => undefined);
  return next;
}

/** Makes this the session. Stores, cache and screens change company in one step, so none sees another's data. */
async function enter(
  token: string | null,
  me: Me | null,
  wanted: string | null,
  also?: Partial<Session>,
): Promise<void> {
  const membership = me?.memberships.find((own) => own.companyId === wanted) ?? me?.memberships[0];
  const next = { token, userId: me?.id ?? null, companyId: membership?.companyId ?? null };
  const before = useIdentity.getState();

  if (next.token !== before.token || next.companyId !== before.companyId) {
    const scope = membership ? { userId: membership.userId, companyId: membership.companyId } : null;
    const swaps = await Promise.all([loadSavedStores(scope), loadSavedCache(scope)]);
    swaps.forEach((swap) => swap());
    useIdentity.setState(next);
  }
  useSession.setState({ loaded: true, me, companyId: next.companyId, ...also });
  await (me ? AsyncStorage.setItem(SAVED_KEY, JSON.stringify({ me, companyId: next.companyId })) : undefined);
}

async function readSaved(): Promise<Partial<z.output<typeof savedSession>>> {
  return savedSession.safeParse(parseJson(await AsyncStorage.getItem(SAVED_KEY))).data ?? {};
}

/** Reopens the saved session without waiting for the network. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    const [token, saved] = await Promise.all([readToken(), readSaved()]);
    // The keychain outlives a reinstall, so a token can come without the rest.
    const me = token ? (saved.me ?? (await fetchOwnProfile(token))) : null;
    await enter(token, me, saved.companyId ?? null);
  }).catch(() => useSession.setState({ loaded: true }));
}

function fetchOwnProfile(token: string): Promise<Me> {
  return request(api.getMe, { as: { ...nobody, token } });
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  // The code is spent by now. If the line drops here, the memberships arrive with the next refresh.
  const me = await fetchOwnProfile(token).catch(() => ({ ...user, user, memberships: [] }));
  await inTurn(async () => {
    const saved = await readSaved();
    await writeToken(token);
    await enter(token, me, saved.companyId ?? null, { expired: false });
  });
}

// Answers can overtake each other, and an older one must not undo a newer.
let newestRefresh = 0;
let appliedRefresh = 0;

/** Reads the user and their memberships again. A company they have lost is closed, and its saved data removed. */
export async function refreshSession(): Promise<void> {
  const { token } = useIdentity.getState();
  const ticket = ++newestRefresh;
  const me = await request(api.getMe);
  await inTurn(async () => {
    if (ticket < appliedRefresh || token !== useIdentity.getState().token) {
      return;
    }
    appliedRefresh = ticket;
    const before = useSession.getState();
    await enter(token, me, before.companyId);
    const lost = before.me?.memberships.filter((old) => !me.memberships.some((own) => own.companyId === old.companyId));
    await Promise.all((lost ?? []).flatMap((scope) => [removeStored("cache", scope), removeStored("state", scope)]));
  });
}

/** For refreshes that nobody waits for: the offline strip already tells of a failure. */
export function refreshQuietly(): void {
  refreshSession().catch(() => undefined);
}

/** Acts for another of the user's companies, and opens `destination` there. */
export function switchCompany(companyId: string, destination: string | null = null): Promise<void> {
  return inTurn(() => enter(useIdentity.getState().token, useSession.getState().me, companyId, { destination }));
}

/** After a 401 the cart and drafts stay for the same user. After signing out, nothing of theirs does. */
function endSession(reason: "expired" | "signedOut"): Promise<void> {
  return inTurn(async () => {
    const { userId } = useIdentity.getState();
    if (!userId) {
      return;
    }
    await writeToken(null);
    await enter(null, null, null, { expired: reason === "expired", destination: null });
    await removeStored("cache", { userId });
    if (reason === "signedOut") {
      await Promise.all([removeStored("state", { userId }), releaseAllFiles(), AsyncStorage.removeItem(SAVED_KEY)]);
    }
  });
}

/** Signs out on this device at once, even offline, and tells the server if it can be reached. */
export async function signOut(): Promise<void> {
  const leaving = useIdentity.getState();
  await endSession("signedOut");
  await request(api.signOut, { as: leaving }).catch(() => undefined);
}

setRefusalHandler((status, route) => {
  if (status === 401) {
    void endSession("expired");
  } else if (route !== api.getMe) {
    refreshQuietly();
  }
});
