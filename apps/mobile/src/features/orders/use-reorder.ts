import { api } from "@larder/contract";
import { showFailure, showToast } from "@/components/ui/toast";
import { fillCart, openCart, unavailableNotice } from "@/src/features/cart";
import { useApiMutation } from "@/src/lib/use-api";

/** Fills the cart from a past order at today's prices, and opens it. `busyId` is the order being fetched. */
export function useReorder(): { start: (orderId: string) => void; busyId: string | undefined } {
  const reorder = useApiMutation(api.getReorder, { onError: showFailure });

  function start(id: string): void {
    reorder.mutate(
      { params: { id } },
      {
        onSuccess(answer) {
          if (answer.lines.length === 0) {
            showToast(unavailableNotice(answer.unavailable.length), "error");
            return;
          }
          fillCart(answer);
          openCart(answer.supplier.id);
        },
      },
    );
  }

  return { start, busyId: reorder.isPending ? reorder.variables.params.id : undefined };
}
