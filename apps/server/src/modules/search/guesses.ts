import { wordForms } from "@larder/contract";
import { typoCost } from "./spelling";
import type { Surroundings } from "./vocabulary";

/** One way to read a typed word. */
export type Guess = {
  /** Two when it is cut apart. */
  words: string[];
  /** Other spellings and phrases to find as well, after `words`. */
  also: string[][];
  /** Lower is likelier. */
  doubt: number;
};

const doubtPerEdit = 7;
const mostGuesses = 6;

export function asTyped(word: string): Guess {
  return { words: [word], also: [], doubt: 0 };
}

/** One edit, and two from six letters. A word that sounds the same may be further off. */
function mostCost(typed: string, soundsAlike: boolean): number {
  return (typed.length < 6 ? 1 : 2) + (soundsAlike ? 0.7 : 0);
}

type Neighbour = { word: string; listed: number; cost: number };

function neighboursOf(typed: string, { near }: Surroundings, isLast: boolean): Neighbour[] {
  const forms = wordForms(typed);
  return near
    .filter(({ word }) => !forms.includes(word) && !word.startsWith(typed))
    .flatMap(({ word, listed, soundsAlike }) => {
      const { ofWhole, ofStart } = typoCost(typed, word);
      const unfinished = isLast && typed.length >= 5 && ofStart <= 1 ? ofStart + 0.7 : Infinity;
      const cost = Math.min(ofWhole, unfinished);
      return cost <= mostCost(typed, soundsAlike) || cost === unfinished
        ? [{ word, listed, cost: soundsAlike && cost > 1 ? Math.max(1, cost - 0.6) : cost }]
        : [];
    });
}

function doubtOf(cost: number, listed: number): number {
  return 15 + cost * doubtPerEdit - Math.log1p(listed);
}

function withoutDoubles(word: string): string {
  return word.replace(/(.)\1/g, "$1");
}

/**
 * Reads a word that products do have. If few do, it may be a supplier's own typo, so a commoner neighbour
 * is found too. That neighbour leads only when it is far commoner and the slip is a typical one.
 */
function readKnown(typed: string, { uses, halves }: Surroundings, neighbours: Neighbour[]): Guess {
  const apart = halves.map((pair) => pair.map(({ word }) => word));
  const [rival] = neighbours
    .filter(({ word, listed, cost }) => {
      if (withoutDoubles(word) === withoutDoubles(typed)) {
        return typed.length >= 6 && listed >= uses * (uses <= 3 ? 1 : 3);
      }
      return typed.length >= 5 && cost <= 1 && uses <= 3 && listed >= uses * (typed.length >= 7 ? 2 : 10);
    })
    .sort((a, b) => b.listed - a.listed);
  if (rival && typed.length >= 6 && rival.cost <= 0.7 && rival.listed >= uses * 10) {
    return { words: [rival.word], also: [[typed], ...apart], doubt: 0 };
  }
  return { words: [typed], also: rival ? [[rival.word], ...apart] : apart, doubt: 0 };
}

/** What a typed word may stand for, likeliest first. */
export function guessesFor(typed: string, surroundings: Surroundings, isLast: boolean): Guess[] {
  const { uses, halves } = surroundings;
  const neighbours = neighboursOf(typed, surroundings, isLast);
  // A real word is changed only by one slip, and a short one in common use not at all: beer is not beef.
  const reach = uses === 0 ? Infinity : typed.length >= 5 || uses <= 3 ? 1 : 0;
  const changes = [
    ...neighbours
      .filter(({ cost }) => cost <= reach)
      .map(({ word, listed, cost }) => ({ words: [word], also: [], doubt: doubtOf(cost, listed) })),
    ...halves.map(([left, right]) => ({
      words: [left.word, right.word],
      also: [],
      doubt: doubtOf(
        Math.min(left.word.length, right.word.length) < 3 ? 1.5 : 0.9,
        Math.min(left.listed, right.listed),
      ),
    })),
  ].sort((a, b) => a.doubt - b.doubt || (a.words.join() < b.words.join() ? -1 : 1));
  return [uses > 0 ? readKnown(typed, surroundings, neighbours) : asTyped(typed), ...changes.slice(0, mostGuesses)];
}
