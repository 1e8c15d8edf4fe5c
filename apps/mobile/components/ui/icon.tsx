import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import Flame from "lucide-react-native/icons/flame";
import Pin from "lucide-react-native/icons/pin";
import type { ReactElement } from "react";
import { inks, type Ink } from "@/src/lib/theme";

// Feather has only outlines, and no barcode.
const extras = {
  barcode: "barcode-outline",
  "heart-filled": "heart",
  "thumbs-up-filled": "thumbs-up",
  "play-filled": "play",
  store: "storefront-outline",
  restaurant: "restaurant-outline",
} as const;

// Ionicons draws these too thin to stand beside Feather's.
const drawn = { flame: Flame, "flame-filled": Flame, pin: Pin } as const;

export type IconName = keyof typeof Feather.glyphMap | keyof typeof extras | keyof typeof drawn;

type Props = { name: IconName; size?: number; tone?: Ink; color?: string };

/** A decorative icon. The control around it carries the spoken label. */
export function Icon({ name, size = 18, tone = "main", color = inks[tone] }: Props): ReactElement {
  if (isIn(drawn, name)) {
    const Glyph = drawn[name];
    return <Glyph aria-hidden size={size} color={color} fill={name.endsWith("-filled") ? color : "none"} />;
  }
  const shared = { size, color, "aria-hidden": true, style: { width: size, height: size, lineHeight: size } };
  return isIn(extras, name) ? <Ionicons name={extras[name]} {...shared} /> : <Feather name={name} {...shared} />;
}

function isIn<Table extends object>(table: Table, name: PropertyKey): name is keyof Table {
  return name in table;
}
