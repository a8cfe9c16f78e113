import { placeMatchSchema } from '@apricate/rules';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ensurePlaceIndex } from '../scripts/places/ensure-index';
import { readHolidayPlaces, readTowns } from '../scripts/places/sources';
import { startServer } from './start-server';

const { request, close } = await startServer();
beforeAll(ensurePlaceIndex, 180_000);
afterAll(close);

async function search(q: string) {
  const response = await request(`/places?${new URLSearchParams({ q })}`);
  return placeMatchSchema.array().parse(await response.json());
}

it.each([
  ['sao paulo', 'São Paulo, São Paulo, Brazil'],
  ['MÜNCHEN', 'Munich, Bavaria, Germany'],
  ['munich', 'Munich, Bavaria, Germany'],
  ['Mu\u0308nchen', 'Munich, Bavaria, Germany'],
  ['muenchen', 'Munich, Bavaria, Germany'],
  ['st tropez', 'Saint-Tropez'],
  ['St.Tropez ', 'Saint-Tropez'],
  ['ft lauderdale', 'Fort Lauderdale, Florida'],
  ['Portland, OR', 'Portland, Oregon, United States'],
  ['portland me', 'Portland, Maine, United States'],
  ['Paris, Texas, USA', 'Paris, Texas'],
  ['newcastle nsw', 'Newcastle, New South Wales'],
  ['Perth (UK)', 'Perth, Scotland'],
  ['Nice, somewhere sunny', 'Nice, Provence'],
  ['10115 Berlin', 'Berlin, '],
  ['东京', 'Tokyo, Tokyo, Japan'],
  ['Москва', 'Moscow, Moscow, Russia'],
  ['İSTANBUL', 'Istanbul'],
  ['tromso', 'Tromsø, Troms, Norway'],
  ['saigon', 'Ho Chi Minh City, Ho Chi Minh'],
  ['barcelna', 'Barcelona, Catalonia, Spain'],
  ['mimai', 'Miami, Florida'],
  ['vrisbane', 'Brisbane, Queensland'],
  ['barc', 'Barcelona, Catalonia, Spain'],
  ['vegas', 'Las Vegas, Nevada'],
  ['Portugal', 'Lisbon'],
  ['Bali', 'Bali, Bali, Indonesia'],
  ['Majorca', 'Mallorca, Balearic Islands, Spain'],
  ['cote d’azur', 'French Riviera'],
  ['turks & caicos', 'Turks and Caicos'],
])('finds %s first', async (q, expected) => {
  const [first] = await search(q);
  expect(`${first?.name}, ${first?.region}, ${first?.country}`.slice(0, expected.length)).toBe(expected);
});

it('gives a coarse position, each namesake, and an island with its town only once', async () => {
  expect((await search('munich'))[0]).toMatchObject({ id: '2867714', lat: 48.14, lon: 11.58 });
  expect((await search('perth')).map(({ region }) => region)).toEqual(
    expect.arrayContaining(['Western Australia', 'Scotland']),
  );
  expect(await search('ibiza')).toHaveLength(1);
  expect(await search('s')).toHaveLength(8);
});

it.each(['xqzzyqq', '🏖', ',,,', '.*', '\uffff'])('finds nothing for %s', async (q) => {
  expect(await search(q)).toEqual([]);
});

it('has each holiday place beside a town of its own country', () => {
  const towns = readTowns();
  const index = new KDBush(towns.length);
  for (const { lat, lon } of towns) index.add(lon, lat);
  index.finish();
  const islandsWithNoListedTown = ['Koh Lipe', 'Cayo Coco', 'Turks and Caicos'];

  const misplaced = readHolidayPlaces().filter(({ name, lat, lon, countryCode }) => {
    const town = towns[around(index, lon, lat, 1)[0]!]!;
    const reachKm = islandsWithNoListedTown.includes(name) ? 80 : 30;
    return town.countryCode !== countryCode || distance(lon, lat, town.lon, town.lat) > reachKm;
  });
  expect(readHolidayPlaces().length).toBeGreaterThan(200);
  expect(misplaced).toEqual([]);
});
