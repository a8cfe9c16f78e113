import type { PlaceMatch } from '@apricate/rules';
import { bestOf, type Match, matchAsTyped, matchDespiteTypos } from './match-name';
import { nameKey, nameWords } from './names';
import { type PlaceIndex, textAt } from './place-index';

/** Without a comma, up to this many last words may name the area. */
const MOST_AREA_WORDS = 3;
/** A match this far behind the best is noise. */
const WIDEST_GAP = 32;
/** "Portland, ME" means Maine before it means Mexico. */
const WHOLE_AREA_BONUS = 10;
/** "Santa Cruz" is a name before it is Santa, somewhere called Cruz. */
const UNMARKED_AREA_PENALTY = 32;
const POSTCODE = /^\d{4,}$/;

/** One way to read a query: a name, and then words for the area that it lies in. */
interface Phrasing {
  key: string;
  area: string[];
  penalty: number;
}

function phrasings(query: string): Phrasing[] {
  const [words = [], ...rest] = query
    .split(/[,，、(]/)
    .map((part) => nameWords(part).filter((word) => !POSTCODE.test(word)))
    .filter((part) => part.length > 0);
  return words.slice(0, MOST_AREA_WORDS + 1).map((_, index) => ({
    key: nameKey(words.slice(0, words.length - index)),
    area: [...words.slice(words.length - index), ...rest.flat()],
    penalty: index === 0 ? 0 : UNMARKED_AREA_PENALTY + index,
  }));
}

function toPlace({ places, areas }: PlaceIndex, { place }: Match): PlaceMatch {
  const [id = '', name = '', lat, lon] = textAt(places.rows, place).split('\t');
  const [region = '', country = ''] = textAt(areas.labels, places.area[place]).split('\t');
  return { id, name, region, country, lat: Number(lat), lon: Number(lon) };
}

export function searchPlaces(index: PlaceIndex, query: string): PlaceMatch[] {
  function find(ways: Phrasing[], despiteTypos: boolean): Match[] {
    return ways.flatMap(({ key, area, penalty }) => {
      const liesIn = (place: number, wordEnd: string = ''): boolean =>
        area.every((word) =>
          textAt(index.areas.words, index.places.area[place]).includes(` ${word}${wordEnd}`),
        );
      // A short word with an area after it has been typed in full.
      const wholeOnly = area.length > 0 && key.length < 4;
      const matches = despiteTypos
        ? matchDespiteTypos(index, key, liesIn)
        : matchAsTyped(index, key, liesIn, wholeOnly);
      return matches.map(({ place, score }) => ({
        place,
        score: score - penalty + (area.length > 0 && liesIn(place, ' ') ? WHOLE_AREA_BONUS : 0),
      }));
    });
  }

  const ways = phrasings(query);
  // The area may be one that the list has no word for, as in "Deià, Tramuntana".
  const anywhere = ways
    .slice(0, 1)
    .filter(({ area }) => area.length > 0)
    .map((way) => ({ ...way, area: [] }));
  const attempts = [
    [ways, false],
    [ways.slice(0, 2), true],
    [anywhere, false],
    [anywhere, true],
  ] as const;
  for (const [tried, despiteTypos] of attempts) {
    const matches = bestOf(find(tried, despiteTypos));
    const [best] = matches;
    if (best)
      return matches
        .filter(({ score }) => score > best.score - WIDEST_GAP)
        .map((match) => toPlace(index, match));
  }
  return [];
}
