import type { ReactElement } from "react";
import { Page } from "@/components/ui/page";
import { InvitationOffers } from "./invitation-offers";

export function FirstCompanyScreen(): ReactElement {
  return (
    <Page>
      <InvitationOffers />
    </Page>
  );
}
