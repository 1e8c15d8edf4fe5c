export { HandoffScreen as default } from "@/src/features/session";
