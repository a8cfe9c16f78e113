import type { Coordinates } from '@apricate/rules';
import { iso1A2Code } from '@rapideditor/country-coder';
import { rollups } from 'd3-array';
import { indexPoints } from '../../src/services/spots/point-index';
import { readTownPositions } from './towns';

const NEAR_TOWN_KM = 30;
const SAMPLE_SIZE = 1000;

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });
let townsNear: ReturnType<typeof indexPoints> | undefined;

function countryAt({ lat, lon }: Coordinates): string {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  return (code && countryNames.of(code)) ?? 'Open sea';
}

/** How many of the places lie in each country, the most first. */
export function countByCountry(places: Coordinates[]): [country: string, count: number][] {
  return rollups(places, ({ length }) => length, countryAt).sort(
    ([a, inA], [b, inB]) => inB - inA || a.localeCompare(b),
  );
}

/** Whether most places are far from any town as they stand, and near one with latitude and longitude exchanged. */
export function looksSwapped(places: Coordinates[]): boolean {
  const findNear = (townsNear ??= indexPoints(readTownPositions()));
  const mostNearTowns = (all: Coordinates[]): boolean =>
    all.filter((each) => Math.abs(each.lat) <= 90 && findNear(each, NEAR_TOWN_KM, 1).length > 0).length >
    all.length / 2;
  const sample = places.filter((_, index) => index % Math.ceil(places.length / SAMPLE_SIZE) === 0);
  return !mostNearTowns(sample) && mostNearTowns(sample.map(({ lat, lon }) => ({ lat: lon, lon: lat })));
}
