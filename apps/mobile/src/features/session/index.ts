export { companyTypeNames, roleNames } from "./role-names";
export { refreshQuietly, refreshSession, signOut, switchCompany, useSession } from "./session-store";
export { SignInScreen } from "./sign-in-screen";
export { ActingContext, actingIn, useActing, type Acting } from "./use-acting";
export { useSessionUpkeep } from "./use-session-upkeep";
export { WelcomeCard } from "./welcome-card";
export { SignOutButton } from "./sign-out-button";
