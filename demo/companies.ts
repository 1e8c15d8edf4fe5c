import type { api, Role, Sent } from "@larder/contract";

type Profile = Omit<Sent<typeof api.createCompany, "body">, "type" | "vatNumber" | "phone" | "logoUrl">;

/** An invented company. Its first member owns it, and each signs in as firstname@example.com. */
export type DemoCompany = Profile & { logo: [icon: string, ground: string]; team: [name: string, role: Role][] };

export const suppliers = {
  dairy: {
    name: "Alpine Dairy",
    address: "Via dei Pascoli 4, Branzi",
    description:
      "A family creamery at 900 metres. Fresh cheeses every morning, and a cellar for our own wheels and our friends'.",
    deliveryArea: "Milan, Bergamo and the lakes",
    deliveryDays: [2, 4, 6],
    cutoffTime: "16:00",
    minimumOrderCents: 6_000,
    logo: ["cow-face", "#BFE0F5"],
    team: [
      ["Marco Ferri", "owner"],
      ["Elena Rota", "staff"],
    ],
  },
  greens: {
    name: "Orto Verde",
    address: "Cascina Bianca 12, Lodi",
    description: "Vegetables and herbs from our own fields, and fruit from growers whom we know by name.",
    deliveryArea: "Milan and Lodi",
    deliveryDays: [1, 2, 3, 4, 5, 6],
    cutoffTime: "23:00",
    minimumOrderCents: 4_000,
    logo: ["seedling", "#DDF0C8"],
    team: [["Sara Colombo", "owner"]],
  },
  fish: {
    name: "Blue Harbour Fish",
    address: "Calata dei Pescatori 2, Genova",
    description: "Bought at the dawn auction, and in your kitchen before lunch.",
    deliveryArea: "Liguria and Milan",
    deliveryDays: [2, 3, 4, 5, 6],
    cutoffTime: "23:30",
    minimumOrderCents: 12_000,
    logo: ["fish", "#14365C"],
    team: [["Nadia Parodi", "owner"]],
  },
  butcher: {
    name: "Macelleria Bruno",
    address: "Piazza del Mercato 9, Carrù",
    description: "Third-generation butchers. We buy whole animals from six farms, and cut to your weight.",
    deliveryArea: "Piedmont and Lombardy",
    deliveryDays: [1, 3, 5],
    cutoffTime: "14:00",
    minimumOrderCents: 10_000,
    logo: ["cut-of-meat", "#FBE3D6"],
    team: [["Bruno Gallo", "owner"]],
  },
  bakery: {
    name: "Forno Aurora",
    address: "Via del Lievito 31, Milano",
    description: "Sourdough, pastry and flour, delivered by cargo bike before seven.",
    deliveryArea: "Milan, inside the ring road",
    deliveryDays: [1, 2, 3, 4, 5, 6, 7],
    cutoffTime: "20:00",
    minimumOrderCents: 2_500,
    logo: ["sheaf-of-rice", "#4A2F1B"],
    team: [["Amir Haddad", "owner"]],
  },
  pantry: {
    name: "La Dispensa",
    address: "Strada dei Mulini 7, Parma",
    description: "Oil, pasta, rice and preserves from forty small makers, on one invoice.",
    deliveryArea: "Northern Italy",
    deliveryDays: [2, 5],
    cutoffTime: "12:00",
    minimumOrderCents: 8_000,
    logo: ["olive", "#F3EBC4"],
    team: [["Chiara Neri", "owner"]],
  },
  cellar: {
    name: "Cantina Tre Colli",
    address: "Località Tre Colli 1, Asti",
    description: "Wine, beer and everything else behind the bar. We will write your list with you.",
    deliveryArea: "Turin and Milan",
    deliveryDays: [3, 5],
    cutoffTime: "17:00",
    minimumOrderCents: 15_000,
    logo: ["grapes", "#F1DDF0"],
    team: [["Paolo Riva", "owner"]],
  },
  wholesale: {
    name: "Pronto Kitchen Supply",
    address: "Viale dei Magazzini 88, Segrate",
    description: "Staples, frozen food, packaging and cleaning, at wholesale prices.",
    deliveryArea: "All of Lombardy",
    deliveryDays: [1, 2, 3, 4, 5],
    cutoffTime: "18:00",
    minimumOrderCents: 7_500,
    logo: ["delivery-truck", "#FFE9A8"],
    team: [["Irene Sala", "owner"]],
  },
} satisfies Record<string, DemoCompany>;

export type SupplierKey = keyof typeof suppliers;

type DemoCustomer = DemoCompany & {
  /** It follows these suppliers, and orders mostly these products from them. */
  buys: Partial<Record<SupplierKey, string[]>>;
};

const caprese = ["Burrata 8 × 125 g", "Mozzarella fior di latte", "Parmigiano Reggiano 24 months"];
const tiramisu = ["Mascarpone", "Free-range eggs", "Whipping cream 35%"];
const sugo = ["San Marzano tomatoes", "Basil", "Garlic", "Golden onions"];
const pasta = ["Bronze-cut spaghetti", "Extra virgin olive oil", "Peeled tomatoes 6 × 2.5 kg"];
const risotto = ["Carnaroli rice", "Saffron threads", "Dried porcini"];
const shellfish = ["Clams", "Rope-grown mussels", "Cleaned squid", "Red prawns"];
const spritz = ["Prosecco brut 6 × 75 cl", "Orange bitter aperitif", "Sparkling water 12 × 75 cl"];

export const customers = {
  sole: {
    name: "Trattoria Sole",
    address: "Via dei Tigli 14, Milano",
    description: "Forty covers and a menu that changes with the market.",
    logo: ["sun", "#FFF3C9"],
    team: [
      ["Giulia Conti", "owner"],
      ["Tommaso Greco", "buyer"],
      ["Lina Okafor", "viewer"],
    ],
    buys: {
      dairy: ["Burrata 8 × 125 g", "Mascarpone", "Cultured butter", "Pecorino Romano"],
      greens: ["San Marzano tomatoes", "Aubergines", "Garlic", "Leaf lemons"],
      fish: ["Clams", "Sea bass 600–800 g"],
      bakery: ["Sourdough country loaf", "Savoiardi", "Grissini"],
      butcher: ["Guanciale", "Veal ossobuco"],
    },
  },
  luna: {
    name: "Osteria Luna",
    address: "Ripa dei Barcaioli 3, Milano",
    logo: ["crescent-moon", "#1F2A52"],
    team: [["Davide Marini", "owner"]],
    buys: { dairy: [...caprese, ...tiramisu], greens: sugo, pantry: [...pasta, ...risotto], fish: shellfish },
  },
  hotel: {
    name: "Hotel Belvedere",
    address: "Lungolago 20, Como",
    logo: ["hotel", "#D9EEF2"],
    team: [["Sofia Keller", "owner"]],
    buys: {
      dairy: [...caprese, ...tiramisu, "Whole milk"],
      bakery: ["Butter croissants", "Baguettes", "Sourdough country loaf"],
      cellar: spritz,
      fish: shellfish,
      greens: sugo,
    },
  },
  pizzeria: {
    name: "Pizzeria Fuoco",
    address: "Corso del Forno 52, Monza",
    logo: ["fire", "#2B2320"],
    team: [["Gennaro Esposito", "owner"]],
    buys: {
      dairy: [...caprese, "Fresh ricotta"],
      greens: sugo,
      pantry: pasta,
      wholesale: ["Pizza boxes 33 cm", "Kitchen roll", "Nitrile gloves"],
      cellar: spritz,
    },
  },
  bistro: {
    name: "Bistrot Margot",
    address: "Via delle Rose 6, Bergamo",
    logo: ["fork-and-knife-with-plate", "#F6D9DE"],
    team: [["Margot Laurent", "owner"]],
    buys: {
      dairy: [...caprese, ...tiramisu, "Comté 18 months"],
      butcher: ["Duck breast", "Beef fillet", "Guanciale"],
      pantry: [...pasta, ...risotto],
      cellar: spritz,
    },
  },
  catering: {
    name: "Tavola Catering",
    address: "Via delle Feste 40, Sesto San Giovanni",
    logo: ["shallow-pan-of-food", "#E4EED9"],
    team: [["Kenji Moretti", "owner"]],
    buys: {
      dairy: [...caprese, ...tiramisu],
      greens: sugo,
      fish: shellfish,
      pantry: [...pasta, ...risotto],
      wholesale: ["Takeaway boxes", "Kitchen roll"],
    },
  },
} satisfies Record<string, DemoCustomer>;

export type CustomerKey = keyof typeof customers;

export function emailOf(name: string): string {
  return `${name.replace(/ .*/, "").toLowerCase()}@example.com`;
}
