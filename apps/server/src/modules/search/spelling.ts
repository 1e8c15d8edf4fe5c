const keyLength = 7;

function withoutOneLetter(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_, gone) => letters.filter((__, at) => at !== gone).join(""));
}

/** A word's start with up to two letters left out. Words within two edits of each other share such a key. */
export function spellingKeys(word: string): string[] {
  const start = Array.from(word).slice(0, keyLength).join("");
  const once = start.length > 3 ? withoutOneLetter(start) : [];
  const twice = start.length > 5 ? once.flatMap(withoutOneLetter) : [];
  return start.length < 3 ? [] : [...new Set([start, ...once, ...twice])];
}

const keyboardRows = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const keyPlaces = new Map(keyboardRows.flatMap((keys, y) => [...keys].map((key, x) => [key, [x + y / 2, y]] as const)));

function areNeighbours(one: string, other: string): boolean {
  const [a, b] = [keyPlaces.get(one), keyPlaces.get(other)];
  return a !== undefined && b !== undefined && Math.abs(a[0] - b[0]) <= 1 && Math.abs(a[1] - b[1]) <= 1;
}

function replacementCost(typed: string, meant: string): number {
  if (typed === meant) {
    return 0;
  }
  return areNeighbours(typed, meant) || /^(?:[aeiouy]{2}|[ckq]{2}|[csz]{2})$/.test(typed + meant) ? 0.8 : 1;
}

function isDoubled(word: string, at: number): boolean {
  return word[at] === word[at - 1] || word[at] === word[at + 1];
}

/**
 * How unlikely it is that someone who meant one word typed the other. A plain edit costs 1, and the slips
 * that people really make cost less. `ofStart` is the cost against the best beginning of the meant word.
 */
export function typoCost(typed: string, meant: string): { ofWhole: number; ofStart: number } {
  const width = meant.length + 1;
  const costs = new Float64Array((typed.length + 1) * width);
  function costAt(i: number, j: number): number {
    return i < 0 || j < 0 ? Infinity : (costs[i * width + j] ?? Infinity);
  }
  for (let i = 0; i <= typed.length; i++) {
    for (let j = i === 0 ? 1 : 0; j <= meant.length; j++) {
      const swapped = typed[i - 1] === meant[j - 2] && typed[i - 2] === meant[j - 1];
      costs[i * width + j] = Math.min(
        costAt(i - 1, j - 1) + replacementCost(typed.charAt(i - 1), meant.charAt(j - 1)),
        costAt(i - 1, j) + (isDoubled(typed, i - 1) ? 0.5 : 0.9),
        costAt(i, j - 1) + (isDoubled(meant, j - 1) ? 0.5 : 0.7),
        swapped ? costAt(i - 2, j - 2) + 0.6 : Infinity,
      );
    }
  }
  const lastRow = costs.subarray(typed.length * width);
  return { ofWhole: costAt(typed.length, meant.length), ofStart: Math.min(...lastRow) };
}
