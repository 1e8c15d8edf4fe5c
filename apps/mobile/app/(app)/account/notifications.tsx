export { NotificationSettingsScreen as default } from "@/src/features/notifications";
