import { api, type OwnInvitation } from "@larder/contract";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { WriteError } from "@/components/ui/write-error";
import { refreshQuietly, refreshSession, roleNames, switchCompany } from "@/src/features/session";
import { formatDay } from "@/src/lib/dates";
import { useApiMutation, useApiQuery } from "@/src/lib/use-api";

export function useOwnInvitations(): OwnInvitation[] {
  return useApiQuery(api.listOwnInvitations).data?.items ?? [];
}

/** The user's pending invitations, each with its button. Nothing when there are none. */
export function InvitationOffers(): ReactElement | null {
  const invitations = useOwnInvitations();
  return invitations.length === 0 ? null : (
    <Section title="Invitations for you">
      {invitations.map((invitation) => (
        <Offer key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}

function Offer({ invitation: { token, company, role, expiresAt } }: { invitation: OwnInvitation }): ReactElement {
  const accept = useApiMutation(api.acceptInvitation, {
    onSuccess: async () => {
      await refreshSession();
      await switchCompany(company.id, "/feed");
      showToast(`You joined ${company.name}`);
    },
    // After a lost answer, the retry is refused although the user has joined.
    onError: refreshQuietly,
  });
  return (
    <Card padding={12} gap={8}>
      <Row
        leading={<Avatar id={company.id} name={company.name} url={company.logoUrl} />}
        title={company.name}
        detail={`Join as ${roleNames[role].toLowerCase()} · until ${formatDay(expiresAt)}`}
      />
      <WriteError error={accept.error} onRetry={accept.retry} />
      <Button
        label={accept.isPending ? "Joining…" : "Accept invitation"}
        spokenLabel={`Accept invitation to ${company.name}`}
        busy={accept.isPending}
        onPress={() => accept.mutate({ params: { token } })}
      />
    </Card>
  );
}
