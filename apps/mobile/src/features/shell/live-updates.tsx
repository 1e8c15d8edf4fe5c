import { useLiveNotifications } from "@/src/features/notifications";

/** Each feature's listeners that must run whichever screen is open. */
export function LiveUpdates(): null {
  useLiveNotifications();
  return null;
}
