import { useCatalogUpkeep } from "@/src/features/catalog";
import { useLiveNotifications } from "@/src/features/notifications";
import { useLiveOrders } from "@/src/features/orders";

/** Each feature's listeners that must run whichever screen is open. */
export function LiveUpdates(): null {
  useLiveNotifications();
  useLiveOrders();
  useCatalogUpkeep();
  return null;
}
