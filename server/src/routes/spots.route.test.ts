import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  buildOutlook,
  coarsen,
  type Coordinates,
  dayAt,
  forecastSchema,
  MINUTE,
  findPeakHour,
  spotSchema,
  uvAt,
} from '@apricate/rules';
import { expect, onTestFinished, test } from 'vitest';
import { startServer, steadyWeather } from '../../test/start-server';

const MIDNIGHT = Date.parse('2027-06-20T00:00Z');
const MORNING = Date.parse('2027-06-21T08:12Z');
const BARCELONA = 'lat=41.39&lon=2.17';

function listFile(rows: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'spots-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'list.csv'), ['name,kind,lat,lon', ...rows].join('\n'));
  return { SPOTS_FILE: join(folder, 'list.csv') };
}

function weatherOf(uvOn: (utcHour: number, place: Coordinates) => number | null) {
  return {
    read: async (places: Coordinates[]) =>
      places.map((place) => {
        const uv = {
          from: MIDNIGHT,
          values: Array.from({ length: 240 }, (_, hour) => uvOn(hour % 24, place)),
        };
        return { source: 'Test weather', models: [{ uv, uvClear: uv }], tempC: uv, cloudPct: uv };
      }),
  };
}

async function serve(options: Parameters<typeof startServer>[0] = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  const spots = async (query: string) =>
    spotSchema.array().parse(await (await server.request(`/spots?${query}`)).json());
  return { ...server, spots };
}

test('lists the spots within 30 km, nearest first, after one read of the weather', async () => {
  const weather = steadyWeather(5);
  const { spots } = await serve({ weather });
  const found = await spots(BARCELONA);
  await spots(BARCELONA);

  expect(found).toContainEqual(
    expect.objectContaining({
      name: 'Platja de la Barceloneta',
      kind: 'beach',
      distanceKm: 2.3,
      uvNow: 5,
      uvPeak: 5,
    }),
  );
  const distances = found.map(({ distanceKm }) => distanceKm);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(30);
  expect(new Set(found.map(({ id }) => id)).size).toBe(found.length);
  expect(weather.reads).toHaveLength(1);
  expect(weather.reads[0]!.length).toBeLessThan(found.length);
});

test("gives the UV that the app derives from each spot's forecast, as time passes", async () => {
  let now = MORNING;
  const weather = weatherOf((hour, { lon }) => Math.max(0, 5 * lon - 2 * Math.abs(hour - 12)));
  const { spots, request } = await serve({ weather, now: () => now });
  const seen = new Set();
  for (const minutes of [0, 2, 360, 840]) {
    now = MORNING + minutes * MINUTE;
    for (const spot of await spots(BARCELONA)) {
      const { lat, lon } = coarsen(spot);
      const outlook = buildOutlook(
        forecastSchema.parse(await (await request(`/forecast?lat=${lat}&lon=${lon}`)).json()),
      );
      expect(spot).toMatchObject({
        uvNow: uvAt(outlook.curve, now),
        uvPeak: findPeakHour(dayAt(outlook, now)!)!.uv,
      });
      seen.add(spot.uvNow);
    }
  }
  expect(seen.size).toBeGreaterThan(4);
});

test.each([
  ['a polar night', weatherOf(() => 0), { uvNow: 0, uvPeak: 0 }],
  ['a day known only until sunrise', weatherOf((hour) => (hour < 10 ? 0 : null)), { uvNow: 0, uvPeak: null }],
  ['a failed source', { read: () => Promise.reject(new Error('down')) }, { uvNow: null, uvPeak: null }],
])('tells zero from unknown on %s', async (_, weather, expected) => {
  const { spots, request } = await serve({ weather, now: () => MORNING });
  expect((await spots(BARCELONA))[0]).toMatchObject(expected);
  const { headers } = await request(`/spots?${BARCELONA}`);
  expect(headers.get('Cache-Control')).toContain(expected.uvNow === null ? 'max-age=0' : 'max-age=60');
});

test('searches across the date line and the pole, as far as the radius', async () => {
  const { spots } = await serve({
    env: listFile([
      'East,beach,-16.8,-179.95',
      'West,beach,-16.8,179.8',
      'Far,park,-16.8,-179.3',
      'Pole,lake,89.95,180',
    ]),
  });
  const near = async (query: string) =>
    (await spots(query)).map(({ name, distanceKm }) => `${name} ${distanceKm}`);
  expect(await near('lat=-16.8&lon=179.98')).toEqual(['East 7.5', 'West 19.2']);
  expect(await near('lat=-16.8&lon=-180&radiusKm=100')).toEqual(['East 5.3', 'West 21.3', 'Far 74.5']);
  expect(await near('lat=89.95&lon=0')).toEqual(['Pole 11.1']);
  expect(await near('lat=0&lon=0')).toEqual([]);
});

test('keeps the nearest 50', async () => {
  const rows = Array.from({ length: 80 }, (_, index) => `Cove ${index},beach,10,${20 + index / 1000}`);
  const { spots } = await serve({ env: listFile(rows.toReversed()) });
  expect((await spots('lat=10&lon=20')).map(({ name }) => name)).toEqual(
    rows.slice(0, 50).map((row) => row.split(',')[0]),
  );
});

test.each([
  ['lon=2', 'lat'],
  ['lat=41&lon=181', 'lon'],
  [`${BARCELONA}&radiusKm=101`, 'radiusKm'],
  [`${BARCELONA}&radiusKm=0`, 'radiusKm'],
])('refuses ?%s and names %s', async (query, field) => {
  const reply = await (await serve()).request(`/spots?${query}`);
  expect(reply.status).toBe(400);
  expect(await reply.json()).toMatchObject({ field });
});

test('does not start on a broken list', async () => {
  await expect(startServer({ env: listFile(['Cove,beach,10,20', 'Bay,beach,,20']) })).rejects.toThrow(
    'row 3 has no valid lat',
  );
});
