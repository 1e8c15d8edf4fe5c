/** A singular ending, its plural, and what must stand before them. */
type Ending = [singular: string, plural: string, stem: RegExp];

// A catalog mixes languages and names none, so all rules apply to every word. A made-up form matches nothing.
const endings: Ending[] = [
  // English, French and Spanish
  ["", "s", /^.{2,}[^s]$/],
  ["", "es", /^.{2,}(?:[sxzo]|[cs]h)$|^.{2,}[aeiou][lnrdj]$/],
  ["y", "ies", /^.+[^aeiou]$/],
  ["i", "ies", /^.{3,}$/],
  ["f", "ves", /^.+[al]$/],
  ["fe", "ves", /^.{2,}i$/],
  ["", "x", /^.+[aeo]u$/],
  ["al", "aux", /^.{3,}$/],
  ["z", "ces", /^.+[aeiou]$/],
  // Italian
  ["o", "i", /^.{3,}$/],
  ["a", "e", /^.{3,}$/],
  ["e", "i", /^.{3,}$/],
  ["o", "hi", /^.{2,}[cg]$/],
  ["a", "he", /^.{2,}[cg]$/],
  ["io", "i", /^.{2,}$/],
  ["ia", "e", /^.{2,}[cg]$/],
  // German, whose umlauts are folded away
  ["", "n", /^.{2,}e[lr]?$/],
  ["", "e", /^.{3,}[^aeiouy]$/],
  ["", "en", /^.{2,}(?:ung|ei)$/],
];

function pairs(list: string): [string, string][] {
  return list.split(", ").flatMap((pair): [string, string][] => {
    const [one = "", other = ""] = pair.split(" ");
    return [
      [one, other],
      [other, one],
    ];
  });
}

const irregular = new Map(
  pairs(
    "goose geese, foot feet, uovo uova, ei eier, kraut krauter, huhn huhner, rind rinder, lamm lammer, " +
      "kalb kalber, glas glaser, korn korner, blatt blatter, fass fasser, ol ole, aal aale, pan panes, sal sales, " +
      "col coles, te tes, ail aulx, kurbis kurbisse, pizza pizzen",
  ),
);

// These look like singular and plural, but a cook means different things by them.
const unrelated = new Set(
  pairs(
    "pasta paste, pesca pesce, cola cole, latte latta, lime lima, chili chilo, rose rosa, sale sala, mine mini",
  ).map((pair) => pair.join(" ")),
);

/** A folded word, then its singulars and plurals in English, Italian, French, German and Spanish. */
export function wordForms(word: string): string[] {
  const forms = new Set([word, irregular.get(word) ?? word]);
  for (const [singular, plural, stem] of /^[a-z]+$/.test(word) ? endings : []) {
    for (const [from, to] of [
      [singular, plural],
      [plural, singular],
    ] as const) {
      const start = word.slice(0, word.length - from.length);
      if (word.endsWith(from) && stem.test(start) && !unrelated.has(`${word} ${start}${to}`)) {
        forms.add(start + to);
      }
    }
  }
  return [...forms];
}
