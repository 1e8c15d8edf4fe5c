import { z } from "zod";
import { done, id } from "./fields";
import { defineRoutes } from "./route";

const bySupplier = { params: z.object({ supplierId: id }), response: done };

export const followRoutes = defineRoutes({
  followSupplier: {
    method: "PUT",
    path: "/follows/:supplierId",
    summary: "Follow a supplier, for the whole company",
    access: "follow",
    ...bySupplier,
  },
  unfollowSupplier: {
    method: "DELETE",
    path: "/follows/:supplierId",
    summary: "Stop following a supplier",
    access: "follow",
    ...bySupplier,
  },
  muteSupplier: {
    method: "PUT",
    path: "/mutes/:supplierId",
    summary: "Stop the caller's notifications of a supplier's posts. The posts stay in the feed",
    access: "customer",
    ...bySupplier,
  },
  unmuteSupplier: {
    method: "DELETE",
    path: "/mutes/:supplierId",
    summary: "Be notified of a supplier's posts again",
    access: "customer",
    ...bySupplier,
  },
});

export type FollowEvents = {
  /** Someone in the user's company followed or unfollowed a supplier. */
  "follow:changed": (change: { companyId: string; supplierId: string; following: boolean }) => void;
};
