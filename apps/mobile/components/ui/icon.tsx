import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { inks, type Ink } from "@/src/lib/theme";

// Feather has only outlines, and no flame or barcode.
const extras = {
  barcode: "barcode-outline",
  flame: "flame-outline",
  "flame-filled": "flame",
  "heart-filled": "heart",
  "thumbs-up-filled": "thumbs-up",
  "star-filled": "star",
  "play-filled": "play",
  pin: "pin-outline",
  store: "storefront-outline",
  restaurant: "restaurant-outline",
} as const;

export type IconName = keyof typeof Feather.glyphMap | keyof typeof extras;

type Props = { name: IconName; size?: number; tone?: Ink; color?: string };

/** A decorative icon. The control around it carries the spoken label. */
export function Icon({ name, size = 18, tone = "main", color = inks[tone] }: Props): ReactElement {
  const shared = { size, color, "aria-hidden": true, style: { width: size, height: size, lineHeight: size } };
  return isExtra(name) ? <Ionicons name={extras[name]} {...shared} /> : <Feather name={name} {...shared} />;
}

function isExtra(name: IconName): name is keyof typeof extras {
  return name in extras;
}
