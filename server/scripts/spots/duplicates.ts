import { distanceKm } from '../../src/services/spots/point-index';
import type { ListedSpot } from '../../src/services/spots/spot-list';

/** Sources put their point anywhere along a beach, and GeoNames often rounds it to a minute of arc. */
const SAME_NAME_KM = 2;
/** Namesakes are compared only with those in the bands of latitude next to theirs. */
const BAND_DEGREES = SAME_NAME_KM / 110;
/** Words that one source adds to a name and another leaves out. */
const FILLER = new Set(
  'beach strand playa platja praia plage spiaggia plaza paralia pantai the of de del da do dos das du des di della la le el les los las d l'.split(
    ' ',
  ),
);

function nameKey(name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s\p{P}]+/u);
  return words.filter((word) => !FILLER.has(word)).join('') || words.join('');
}

/** Keeps the first of the spots that lie close together under the same name. A source's own ids are not trusted. */
export function withoutDuplicates<Spot extends ListedSpot>(spots: Spot[]): Spot[] {
  const keptByName = new Map<string, Spot[]>();
  return spots.filter((spot) => {
    const key = nameKey(spot.name);
    const band = Math.floor(spot.lat / BAND_DEGREES);
    const keptIn = (offset: number): Spot[] => keptByName.get(`${band + offset} ${key}`) ?? [];
    if ([-1, 0, 1].flatMap(keptIn).some((kept) => distanceKm(kept, spot) <= SAME_NAME_KM)) return false;
    keptByName.set(`${band} ${key}`, [...keptIn(0), spot]);
    return true;
  });
}
