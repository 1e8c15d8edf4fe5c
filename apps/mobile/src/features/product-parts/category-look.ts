import { splitWords } from "@larder/contract";
import type { LucideIcon } from "lucide-react-native";
import Apple from "lucide-react-native/icons/apple";
import BedDouble from "lucide-react-native/icons/bed-double";
import Beef from "lucide-react-native/icons/beef";
import Beer from "lucide-react-native/icons/beer";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import Can from "lucide-react-native/icons/can";
import Carrot from "lucide-react-native/icons/carrot";
import Cheese from "lucide-react-native/icons/cheese";
import Coffee from "lucide-react-native/icons/coffee";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Croissant from "lucide-react-native/icons/croissant";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Droplet from "lucide-react-native/icons/droplet";
import Drumstick from "lucide-react-native/icons/drumstick";
import Fish from "lucide-react-native/icons/fish";
import Ham from "lucide-react-native/icons/ham";
import Leaf from "lucide-react-native/icons/leaf";
import Martini from "lucide-react-native/icons/martini";
import Milk from "lucide-react-native/icons/milk";
import Nut from "lucide-react-native/icons/nut";
import Package from "lucide-react-native/icons/package";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Snowflake from "lucide-react-native/icons/snowflake";
import Soup from "lucide-react-native/icons/soup";
import SprayCan from "lucide-react-native/icons/spray-can";
import Wheat from "lucide-react-native/icons/wheat";
import Wine from "lucide-react-native/icons/wine";
import { tints } from "@/src/lib/theme";

type Tint = keyof typeof tints;
export type CategoryLook = { Glyph: LucideIcon; ink: string; wash: string };

// Suppliers name their own categories, so these go by how a word starts. The first row that fits wins.
const looks: [starts: string, Glyph: LucideIcon, tint: Tint][] = [
  ["frozen surgel tiefk congel", Snowflake, "sky"],
  ["fish seafood shellfish pesce poisson fisch pescad", Fish, "sky"],
  ["cheese formagg fromage kase queso", Cheese, "butter"],
  ["dairy milk egg lattic lait molkerei lacteo", Milk, "sky"],
  ["poultry chicken poll volaille geflugel", Drumstick, "crust"],
  ["charcut deli salum wurst", Ham, "berry"],
  ["meat beef butcher carn viande fleisch", Beef, "berry"],
  ["veg produce salad verdur legume gemuse", Carrot, "leaf"],
  ["fruit frutt frut obst", Apple, "leaf"],
  ["herb spice spezi epice gewurz", Leaf, "leaf"],
  ["bakery bread pastr pane boulang brot", Croissant, "crust"],
  ["pasta rice grain flour baking cereal dry farin", Wheat, "butter"],
  ["oil vinegar olio huile aceite", Droplet, "leaf"],
  ["sauce condiment soup sals", Soup, "crust"],
  ["tin canned preserv conserv pantry", Can, "crust"],
  ["dessert sweet chocolat cake dolci", CakeSlice, "berry"],
  ["snack nut", Nut, "crust"],
  ["coffee tea caff cafe kaffee", Coffee, "crust"],
  ["wine vino vini vins wein", Wine, "plum"],
  ["beer cider birr bier cervez", Beer, "butter"],
  ["spirit liqu alcohol", Martini, "plum"],
  ["drink beverage water juice bevand boisson getrank bebida", CupSoda, "sky"],
  ["clean hygien household puliz", SprayCan, "mint"],
  ["packag disposab", Package, "crust"],
  ["equip kitchen utensil", CookingPot, "slate"],
  ["linen hotel guest amenit", BedDouble, "plum"],
];

/** The drawing and colours that stand for a category. */
export function categoryLook(category: string): CategoryLook {
  const words = splitWords(category);
  const found = looks.find(([starts]) =>
    starts.split(" ").some((start) => words.some((word) => word.startsWith(start))),
  );
  return { Glyph: found?.[1] ?? ShoppingBasket, ...tints[found?.[2] ?? "slate"] };
}
