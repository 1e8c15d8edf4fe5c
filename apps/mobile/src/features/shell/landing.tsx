import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { AccountLink } from "@/src/features/account";
import { FirstCompanyScreen } from "@/src/features/company";
import { SignInScreen, useSession } from "@/src/features/session";
import { lastRoute } from "./last-route";

/** The root address: sign-in, then company setup, then on to the deep link or the last page. */
export function Landing(): ReactElement | null {
  const { loaded, me, companyId, destination } = useSession();
  if (!loaded) {
    return null;
  }
  if (!me) {
    return <SignInScreen />;
  }
  return companyId ? <Redirect href={destination ?? lastRoute()} withAnchor /> : <FirstCompanyScreen><AccountLink user={me.user} /></FirstCompanyScreen>;
}
