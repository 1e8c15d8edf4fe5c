import { useLiveNotifications } from "@/src/features/notifications";
import { useLiveOrders } from "@/src/features/orders";

/** Each feature's listeners that must run whichever screen is open. */
export function LiveUpdates(): null {
  useLiveNotifications();
  useLiveOrders();
  return null;
}
