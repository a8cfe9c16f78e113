import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { serialize } from 'node:v8';
import { coarsen, type Coordinates } from '@apricate/rules';
import { distance } from 'geokdbush';
import { nameKey, nameWords } from '../../src/services/places/names';
import { PLACE_INDEX_FILE, type PlaceIndex, type TextList } from '../../src/services/places/place-index';
import { type Area, areaWords, countryNames } from './areas';
import { readAreaNames, readHolidayPlaces, readTowns } from './sources';

// Weights are in decibels of population: 30 is a thousand people, and 60 a million.
const HOLIDAY_WEIGHT = 58;
const WELL_KNOWN_FROM = 37;
const KIND_BONUS: Record<string, number> = { PPLC: 6, PPLA: 2, PPLX: -4 };
const OTHER_NAME_PENALTY = 15;
/** For a name without its first words, such as "Vegas". */
const PART_NAME_PENALTY = 17;
const TWINS_WITHIN_KM = 25;

interface Listed extends Coordinates {
  id: string;
  name: string;
  otherNames: string[];
  weight: number;
  area: Area;
}

function listTowns(): Listed[] {
  const areaNames = readAreaNames();
  return readTowns().map(
    ({ id, name, otherNames, lat, lon, kind, countryCode, regionCode, districtCode, population }) => {
      const region = areaNames.get(`${countryCode}.${regionCode}`) ?? '';
      const district = areaNames.get(`${countryCode}.${regionCode}.${districtCode}`) ?? '';
      // Someone who types a country or a region is offered its capital.
      const standsFor = { PPLC: countryNames(countryCode), PPLA: [region] }[kind] ?? [];
      const weight = 10 * Math.log10(population + 300) + (KIND_BONUS[kind] ?? 0);
      return {
        id,
        name,
        otherNames: [...otherNames, ...standsFor],
        lat,
        lon,
        weight,
        area: { countryCode, region, regionCode, district },
      };
    },
  );
}

function listHolidayPlaces(): Listed[] {
  return readHolidayPlaces().map(({ countryCode, region, ...place }) => ({
    ...place,
    id: nameWords(`${countryCode} ${place.name}`).join('-'),
    weight: HOLIDAY_WEIGHT,
    area: { countryCode, region, regionCode: '', district: '' },
  }));
}

/** An island that shares its name with its town would be listed twice, so it stands for both. */
function listPlaces(): Listed[] {
  const namesake = ({ name, area }: Listed): string => `${area.countryCode} ${nameKey(nameWords(name))}`;
  const holidayPlaces = new Map(listHolidayPlaces().map((place) => [namesake(place), place]));
  const towns = listTowns().filter((town) => {
    const twin = holidayPlaces.get(namesake(town));
    if (!twin || distance(twin.lon, twin.lat, town.lon, town.lat) > TWINS_WITHIN_KM) return true;
    twin.otherNames.push(...town.otherNames);
    return false;
  });
  return [...holidayPlaces.values(), ...towns];
}

/** A place's keys with their weights. A later one replaces an earlier, lighter one. */
function keysOf({ name, otherNames, weight }: Listed): Map<string, number> {
  const keys = new Map<string, number>();
  const add = (words: string[], penalty: number): void => {
    if (words.length > 0) keys.set(nameKey(words), weight - penalty).set(words.join(''), weight - penalty);
  };
  const words = nameWords(name);
  words.forEach((word, index) => {
    if (word.length > 2 && weight >= WELL_KNOWN_FROM) add(words.slice(index), PART_NAME_PENALTY);
  });
  for (const other of otherNames) add(nameWords(other), OTHER_NAME_PENALTY);
  add(words, 0);
  return keys;
}

function toTextList(texts: string[]): TextList {
  let end = 0;
  return {
    bytes: Buffer.from(texts.join(''), 'utf16le'),
    starts: Uint32Array.from(['', ...texts], ({ length }) => (end += length)),
  };
}

function buildIndex(listed: Listed[]): PlaceIndex {
  const names = listed
    .flatMap((each, place) => Array.from(keysOf(each), ([key, weight]) => ({ key, weight, place })))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  const areaKey = (area: Area): string => Object.values(area).join();
  const areas = [...new Map(listed.map(({ area }) => [areaKey(area), area])).values()];
  const areaPositions = new Map(areas.map((area, position) => [areaKey(area), position]));
  return {
    names: {
      keys: toTextList(names.map(({ key }) => key)),
      place: Uint32Array.from(names, ({ place }) => place),
      weight: Float32Array.from(names, ({ weight }) => weight),
    },
    wellKnown: Uint32Array.from(
      names.flatMap(({ weight }, position) => (weight >= WELL_KNOWN_FROM ? position : [])),
    ),
    places: {
      rows: toTextList(
        listed.map((place) => [place.id, place.name, ...Object.values(coarsen(place))].join('\t')),
      ),
      area: Uint32Array.from(listed, ({ area }) => areaPositions.get(areaKey(area)) ?? 0),
    },
    areas: {
      labels: toTextList(
        areas.map(({ region, countryCode }) => `${region}\t${countryNames(countryCode)[0]}`),
      ),
      words: toTextList(areas.map(areaWords)),
    },
  };
}

// A server may be reading the old file, so the new one takes its place whole.
const draft = `${PLACE_INDEX_FILE}.${process.pid}`;
mkdirSync(dirname(draft), { recursive: true });
writeFileSync(draft, serialize(buildIndex(listPlaces())));
renameSync(draft, PLACE_INDEX_FILE);
