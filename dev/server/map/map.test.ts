import { toOutlines } from '@apricate/server/scripts/spots/coastline';
import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { createMapProvider } from '.';
import { createTileCutter } from './tile-cutter';

const app = new Hono().route('/map', createMapProvider());
const ORIGIN = 'http://localhost:1234';

const octagon = (radius: number) =>
  Array.from({ length: 9 }, (_, corner) => [
    2.2 + radius * Math.cos((corner * Math.PI) / 4),
    41.4 + radius * Math.sin((corner * Math.PI) / 4),
  ]);

test('both styles credit their data and name no address but their own', async () => {
  const styles = await Promise.all(
    ['', '?scheme=dark'].map(async (query) => (await app.request(`${ORIGIN}/map/style.json${query}`)).text()),
  );
  for (const style of styles) {
    expect(style).toContain('OpenStreetMap');
    expect(style.match(/\w+:\/\/[^"]+/g)).toEqual([
      `${ORIGIN}/map/tiles/coastline/{z}/{x}/{y}`,
      `${ORIGIN}/map/tiles/town/{z}/{x}/{y}`,
    ]);
  }
  const [light, dark] = styles.map((style) => JSON.parse(style).layers[0].paint['background-color']);
  expect(dark).not.toBe(light);
});

test('paints land, then its lake, then the island in the lake, and only what shows at the zoom', () => {
  const cut = createTileCutter(toOutlines([[octagon(0.01)], [octagon(2), octagon(0.05)]]));
  const water = (z: number, x: number, y: number) =>
    cut({ z, x, y })?.features.map(({ tags }) => tags!.isWater) ?? [];
  expect(water(10, 518, 382)).toEqual([false, true, false]);
  expect(water(0, 0, 0)).toEqual([false]);
  expect(water(10, 100, 382)).toEqual([]);
});

test("serves Barcelona's shore and name, and no tile outside the grid", async () => {
  const tile = async (path: string) => (await app.request(`/map/tiles/${path}`)).text();
  const [shore, ocean, towns] = await Promise.all(
    ['coastline/10/518/382', 'coastline/10/100/700', 'town/10/518/382'].map(tile),
  );
  expect(shore).toContain('isWater');
  expect(ocean).not.toContain('isWater');
  expect(towns).toContain('Barcelona');
  expect((await app.request('/map/tiles/coastline/2/4/0')).status).toBe(404);
  expect((await app.request('/map/tiles/coastline/11/0/0')).status).toBe(404);
});
