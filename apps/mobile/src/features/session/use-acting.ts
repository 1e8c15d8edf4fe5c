import { can, type Company, type Me, type Permission, type Role, type User } from "@larder/contract";
import { createContext, use } from "react";

/** The signed-in user, and the company they act for. */
export type Acting = {
  user: User;
  company: Company;
  role: Role;
  membershipId: string;
  can: (permission: Permission) => boolean;
};

export function actingIn(me: Me | null, companyId: string | null): Acting | null {
  const membership = me?.memberships.find((own) => own.companyId === companyId);
  if (!me || !membership) {
    return null;
  }
  const { id, company, role } = membership;
  const standing = { companyType: company.type, role };
  return { user: me.user, company, role, membershipId: id, can: (permission) => can(standing, permission) };
}

export const ActingContext = createContext<Acting | null>(null);

/** For any screen inside the frame. All of them mount afresh when the company changes. */
export function useActing(): Acting {
  const acting = use(ActingContext);
  if (!acting) {
    throw new Error("useActing needs a screen under app/(app).");
  }
  return acting;
}
