import { api } from "@larder/contract";
import { useActing } from "@/src/features/session";
import { useLiveEvent } from "@/src/lib/live";
import { invalidate, invalidateWhere, updateCachedItems } from "@/src/lib/query-client";

/** Keeps the lists and the open order up to date, whoever moved it. */
export function useLiveOrders(): void {
  const companyId = useActing().company.id;
  useLiveEvent("order:updated", ({ id, customerId, supplierId, status }) => {
    if (companyId === customerId || companyId === supplierId) {
      updateCachedItems(api.listOrders, (order) => (order.id === id ? { ...order, status } : order));
      void invalidate(api.listOrders);
      void invalidateWhere(api.getOrder, { params: { id } });
    }
  });
}
