export { FirstCompanyScreen } from "./first-company-screen";
export { InvitationOffers, useOwnInvitations } from "./invitation-offers";
