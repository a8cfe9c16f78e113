import { afterEach, expect, test, vi } from 'vitest';
import { directionsUrl } from '@/services/directions';
import { readMapProvider } from '@/services/map-provider.service';
import { openPhone } from './harness';

const serve = (files) =>
  vi.stubGlobal('fetch', async (url) =>
    Response.json(files[url] ?? {}, { status: url in files ? 200 : 403 }),
  );

afterEach(() => vi.unstubAllGlobals());

test('a name stays text in the link to the maps app', () => {
  const to = { lat: -33.9, lon: 151.27, name: 'Icària (north) & #2?' };
  const label = 'Ic%C3%A0ria%20%28north%29%20%26%20%232%3F';
  expect(directionsUrl(to, 'ios')).toBe(`maps://?ll=-33.9,151.27&q=${label}`);
  expect(directionsUrl(to, 'android')).toBe(`geo:-33.9,151.27?q=-33.9,151.27(${label})`);
});

test("the credit is each source's attribution once, as plain text", async () => {
  serve({
    'https://maps.test/style.json': {
      sources: {
        streets: { type: 'vector', url: 'https://maps.test/tiles.json' },
        labels: { type: 'vector', url: 'https://maps.test/tiles.json' },
        picture: { type: 'image', url: 'https://maps.test/picture.png' },
        hills: { type: 'raster', attribution: 'Hills &amp; Dales' },
      },
    },
    'https://maps.test/tiles.json': { attribution: '<a href="/about?a=1&amp;b=2">&copy; OpenStreetMap</a>' },
  });
  expect(await readMapProvider('https://maps.test/style.json')).toEqual({
    styleUrl: 'https://maps.test/style.json',
    credit: '© OpenStreetMap · Hills & Dales',
  });
});

test('a provider that refuses, or sends no style, is not used', async () => {
  serve({ 'https://maps.test/other.json': { message: 'Welcome' } });
  await expect(readMapProvider('https://maps.test/style.json')).rejects.toThrow('403');
  await expect(readMapProvider('https://maps.test/other.json')).rejects.toThrow('sources');
});

test('deleting all data removes the cached tiles', async () => {
  const map = { clear: vi.fn() };
  const phone = await openPhone({ ports: { map } });
  await phone.stores.deleteAll();
  expect(map.clear).toHaveBeenCalledOnce();
});
