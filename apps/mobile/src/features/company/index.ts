export { CompanyScreen } from "./company-screen";
export { EditCompanyScreen } from "./edit-company-screen";
export { InvitationOffers, useOwnInvitations } from "./invitation-offers";
export { FirstCompanyScreen, NewCompanyScreen } from "./setup-screens";
