import type { OrderStatus } from "@larder/contract";
import type { Hue } from "@/src/lib/theme";

export const statusLooks: Record<OrderStatus, { label: string; tone: Hue }> = {
  submitted: { label: "Submitted", tone: "amber" },
  accepted: { label: "Accepted", tone: "blue" },
  preparing: { label: "Preparing", tone: "blue" },
  shipped: { label: "Shipped", tone: "blue" },
  delivered: { label: "Delivered", tone: "green" },
  rejected: { label: "Rejected", tone: "red" },
  cancelled: { label: "Cancelled", tone: "grey" },
};
