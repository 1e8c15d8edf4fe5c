export { NeedsReplyScreen as default } from "@/src/features/threads";
