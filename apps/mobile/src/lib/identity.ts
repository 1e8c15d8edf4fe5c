import { create } from "zustand";

export type Identity = { token: string | null; userId: string | null; companyId: string | null };

export const nobody: Identity = { token: null, userId: null, companyId: null };

/** Whom requests are sent as. The session feature is its only writer. */
export const useIdentity = create<Identity>(() => nobody);
