import { queryWords, wordForms } from "@larder/contract";

/** Names for one thing. Words that mean different things in different kitchens, such as "chips", are left out. */
export const synonymGroups = `
  aubergine, eggplant, melanzana, berenjena
  courgette, zucchini, zucchina, calabacin
  rocket, arugula, rucola, roquette
  coriander, cilantro, coriandolo
  spring onion, scallion, green onion, cipollotto
  beetroot, beet, barbabietola
  swede, rutabaga
  bell pepper, capsicum, sweet pepper, poivron
  chilli, chili, chile, peperoncino
  mangetout, snow pea
  broad bean, fava bean
  chickpea, garbanzo, ceci, pois chiche
  green bean, string bean, french bean, haricot vert
  haricot bean, navy bean
  butter bean, lima bean
  borlotti bean, cranberry bean
  sweetcorn, maize
  sweet potato, kumara
  romaine, cos lettuce
  lambs lettuce, mache, corn salad, valeriana
  chard, silverbeet, bietola
  pak choi, bok choy, pak choy
  daikon, mooli
  celeriac, celery root
  jerusalem artichoke, sunchoke, topinambur
  cavolo nero, tuscan kale, lacinato
  okra, bhindi
  cassava, yuca, manioc
  porcini, cep, steinpilz
  chanterelle, girolle, pfifferling
  gherkin, cornichon
  sultana, golden raisin
  persimmon, kaki, sharon fruit
  cantaloupe, rockmelon
  papaya, pawpaw
  hazelnut, filbert
  peanut, groundnut
  pine nut, pine kernel, pinoli
  linseed, flaxseed
  pumpkin seed, pepita
  prawn, shrimp, gambero, crevette
  squid, calamari
  langoustine, scampi
  crayfish, crawfish
  sea bass, branzino, spigola
  sea bream, dorade, orata
  monkfish, anglerfish
  salt cod, baccala, bacalao
  clam, vongola
  minced beef, ground beef, beef mince
  minced pork, ground pork, pork mince
  minced lamb, ground lamb, lamb mince
  fillet, filet
  ribeye, entrecote
  offal, variety meat
  black pudding, blood sausage, morcilla
  parma ham, prosciutto crudo, prosciutto di parma
  frankfurter, hot dog, wiener
  parmesan, parmigiano
  emmental, emmentaler, emmenthal
  goat cheese, chevre
  yoghurt, yogurt, yogourt, joghurt
  double cream, heavy cream
  single cream, light cream
  sour cream, soured cream
  whole milk, full fat milk
  skimmed milk, skim milk, nonfat milk
  ghee, clarified butter
  tofu, bean curd
  soya, soy
  plain flour, all purpose flour
  strong flour, bread flour
  wholemeal, whole wheat
  self raising, self rising
  cornflour, cornstarch, corn starch
  icing sugar, powdered sugar, confectioners sugar
  caster sugar, superfine sugar
  bicarbonate of soda, baking soda, sodium bicarbonate
  treacle, molasses
  gelatine, gelatin
  desiccated coconut, shredded coconut
  filo, phyllo
  doughnut, donut
  rolled oats, porridge oats, oat flakes
  bulgur, bulgar, burghul
  passata, sieved tomatoes
  tomato puree, tomato paste, tomato concentrate
  ketchup, catsup
  mayonnaise, mayo
  hummus, houmous
  stock, broth, bouillon
  rapeseed oil, canola oil
  evoo, extra virgin olive oil
  barbecue, bbq
  liquorice, licorice
  tinned, canned
  whisky, whiskey
  sparkling water, carbonated water, fizzy water
  decaf, decaffeinated
  cling film, plastic wrap
  aluminium foil, aluminum foil, tin foil
  baking paper, parchment paper
  napkin, serviette
  kitchen roll, paper towel
  bin bag, bin liner, trash bag, garbage bag
  washing up liquid, dish soap
`
  .trim()
  .split("\n")
  .map((group) => group.split(",").map(queryWords));

const names = synonymGroups.flatMap((group) =>
  group.map((name) => ({ forms: name.map(wordForms), others: group.filter((other) => other !== name) })),
);

const firstWords = new Set(names.flatMap(({ forms }) => forms[0] ?? []));

/** For each of the words, the other names of whatever it is part of. "spring" and "onions" both get "scallion". */
export function synonymsIn(words: string[]): string[][][] {
  const found = words.map((): string[][] => []);
  for (const { forms, others } of words.some((word) => firstWords.has(word)) ? names : []) {
    const places = forms.map((each) => words.findIndex((word) => each.includes(word)));
    if (!places.includes(-1)) {
      places.forEach((place) => found[place]?.push(...others));
    }
  }
  return found;
}
