import type { Product } from "@larder/contract";
import type { Trend } from "./market";
import { fewestCompanies, type SignalKind } from "./rules";

/** Why a product has its place. A `trend` and a `partner` always have enough other companies behind them. */
export type Ground =
  { kind: "scored"; mostly: SignalKind; trend?: Trend; partner?: Trend } | { kind: "followed" | "popular" | "new" };

const ownReasons: Record<SignalKind, string> = {
  order: "Because you order",
  favorite: "Like your favorites in",
  view: "Because you looked at",
};

/** A reason names no other customer and gives no count. */
export function reasonFor(ground: Ground, { category, supplier, favorite }: Product): string {
  switch (ground.kind) {
    case "followed":
      return `New from ${supplier.name}`;
    case "popular":
      return "Popular with other kitchens";
    case "new":
      return "Recently added";
    case "scored":
      if (favorite) {
        return "A favorite that you have not ordered yet";
      }
      if (ground.partner) {
        return `Often bought with ${ground.partner.name}`;
      }
      if (ground.trend && ground.trend.newBuyers >= fewestCompanies) {
        return `Catching on in ${category}`;
      }
      return `${ownReasons[ground.mostly]} ${category}`;
  }
}
