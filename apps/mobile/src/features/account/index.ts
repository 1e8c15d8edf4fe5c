export { AccountLink } from "./account-link";
export { AccountScreen } from "./account-screen";
