export { useLiveNotifications, useUnreadCount } from "./notification-queries";
export { NotificationSettingsScreen } from "./notification-settings-screen";
export { NotificationsScreen } from "./notifications-screen";
