import { distance } from 'fastest-levenshtein';
import { type PlaceIndex, textAt } from './place-index';

const MOST_MATCHES = 8;
/** A whole name beats the start of another, unless that place is sixty times the size. */
const WHOLE_NAME_BONUS = 18;
const PENALTY_PER_TYPO = 20;
/** One more typo is forgiven from each of these lengths. */
const TYPO_FROM_LENGTHS = [4, 7, 11];

export interface Match {
  place: number;
  score: number;
}

type Accepts = (place: number) => boolean;

/** The first position at which a test on sorted rows no longer holds. */
function firstFailing(length: number, holds: (position: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The positions from and before which the keys begin with a prefix. */
function rangeOf(prefix: string, length: number, keyAt: (position: number) => string): [number, number] {
  const beyond = `${prefix}\uffff`;
  return [firstFailing(length, (at) => keyAt(at) < prefix), firstFailing(length, (at) => keyAt(at) < beyond)];
}

/** The best places that have a name beginning with a key, or else the whole of that name. */
export function matchAsTyped(
  { names }: PlaceIndex,
  key: string,
  accepts: Accepts,
  wholeOnly: boolean,
): Match[] {
  const [from, to] = rangeOf(key, names.place.length, (at) => textAt(names.keys, at));
  const longerFrom = from + firstFailing(to - from, (at) => textAt(names.keys, from + at) === key);
  let best: Match[] = [];
  let toBeat = -Infinity;
  for (let at = from; at < (wholeOnly ? longerFrom : to); at++) {
    const score = (names.weight[at] ?? 0) + (at < longerFrom ? WHOLE_NAME_BONUS : 0);
    if (score <= toBeat) continue;
    const place = names.place[at] ?? 0;
    if (!accepts(place)) continue;
    if (best.push({ place, score }) < 3 * MOST_MATCHES) continue;
    best = bestOf(best);
    toBeat = best[MOST_MATCHES - 1]?.score ?? toBeat;
  }
  return bestOf(best);
}

/** Two neighbouring letters in the wrong order are one typo, not two. */
function countTypos(typed: string, name: string): number {
  const edits = distance(typed, name);
  if (edits !== 2 || typed.length !== name.length) return edits;
  const at = typed.split('').findIndex((letter, index) => letter !== name[index]);
  return typed[at] === name[at + 1] && typed[at + 1] === name[at] ? 1 : 2;
}

/** Well-known places whose name is a typo or two from a key. The first or else the second letter must be right. */
export function matchDespiteTypos({ names, wellKnown }: PlaceIndex, key: string, accepts: Accepts): Match[] {
  const allowed = TYPO_FROM_LENGTHS.filter((length) => key.length >= length).length;
  if (allowed === 0) return [];
  const { bytes, starts } = names.keys;

  function scan(positions: Uint32Array, rightLetter: number): Match[] {
    const matches: Match[] = [];
    positions.forEach((at) => {
      const start = starts[at] ?? 0;
      if (Math.abs((starts[at + 1] ?? 0) - start - key.length) > allowed) return;
      if (bytes.readUInt16LE(2 * (start + rightLetter)) !== key.charCodeAt(rightLetter)) return;
      const typos = countTypos(key, textAt(names.keys, at));
      const place = names.place[at] ?? 0;
      if (typos > allowed || !accepts(place)) return;
      matches.push({ place, score: (names.weight[at] ?? 0) - typos * PENALTY_PER_TYPO });
    });
    return matches;
  }

  const sameInitial = rangeOf(key.charAt(0), wellKnown.length, (at) => textAt(names.keys, wellKnown[at]));
  const matches = scan(wellKnown.subarray(...sameInitial), 0);
  return matches.length > 0 ? matches : scan(wellKnown, 1);
}

/** Each place once, the best first. */
export function bestOf(matches: Match[]): Match[] {
  return matches
    .toSorted((a, b) => b.score - a.score)
    .filter(({ place }, index, all) => all.findIndex((each) => each.place === place) === index)
    .slice(0, MOST_MATCHES);
}
