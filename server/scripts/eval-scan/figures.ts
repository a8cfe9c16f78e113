import { count, groups, mean, median, quantile, sort } from 'd3-array';
import type { Scores } from '../../src/services/scan/scores';
import type { Pair, Scan } from './trials';

function show(value: number | undefined, digits = 1): string {
  return value === undefined || Number.isNaN(value) ? '–' : value.toFixed(digits);
}

function changes(pairs: Pair[], score: keyof Scores): number[] {
  return pairs.flatMap(({ before, after }) => (after ? after[score] - before[score] : []));
}

export function share<Item>(items: Item[], passes: (item: Item) => unknown): string {
  return `${items.filter(passes).length} of ${items.length}`;
}

export function drift(pairs: Pair[], score: keyof Scores): string {
  const sizes = changes(pairs, score).map(Math.abs);
  const scored = share(pairs, ({ after }) => after);
  return `median ${show(median(sizes))}, p90 ${show(quantile(sizes, 0.9))} (${scored} scored)`;
}

export function tanResponse(pairs: Pair[]): string {
  const rises = changes(pairs, 'tan');
  return `median ${show(median(rises))}, a rise in ${rises.filter((rise) => rise > 0).length} of ${pairs.length}`;
}

/** By the tan score of the unedited photo. */
export function thirds(pairs: Pair[]): { lightest: Pair[]; darkest: Pair[] } {
  const ordered = sort(pairs, ({ before }) => before.tan);
  const size = Math.ceil(ordered.length / 3);
  return { lightest: ordered.slice(0, size), darkest: ordered.slice(-size) };
}

export function darkestOverLightest(pairs: Pair[], score: keyof Scores): string {
  const level = (third: Pair[]): number => mean(third, ({ before }) => before[score]) ?? NaN;
  const { darkest, lightest } = thirds(pairs);
  return `${show(level(darkest) / level(lightest), 2)}× (${show(level(darkest))} and ${show(level(lightest))})`;
}

export function ageError(portraits: Scan[], ages: Map<string, number>): string {
  const errors = portraits.map(({ file, result }) => (result?.skinAge ?? NaN) - (ages.get(file) ?? NaN));
  return `${show(mean(errors.map(Math.abs)))} years, bias ${show(mean(errors))} (${count(errors)} faces)`;
}

/** Every two scored photos whose names differ only in their last number. */
export function retakePairs(retakes: Scan[]): Pair[] {
  return groups(retakes, ({ file }) => file.replace(/\d+\.\w+$/, '')).flatMap(([, series]) => {
    const results = series.flatMap(({ result }) => result ?? []);
    return results.flatMap((before, index) => results.slice(index + 1).map((after) => ({ before, after })));
  });
}
