import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closeUp, groupPins, overview, PIN } from './map-layout';

const thousandths = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
const wrap = (lon) => ((lon + 540) % 360) - 180;

/** A place anywhere, often at the date line, with up to 50 spots around it. */
const searches = fc
  .tuple(
    fc.record({ lat: thousandths(75), lon: fc.oneof(thousandths(180), fc.constantFrom(179.9, -179.9)) }),
    fc.array(fc.tuple(thousandths(1), thousandths(1)), { minLength: 1, maxLength: 50, size: 'max' }),
  )
  .map(([centre, steps]) => ({
    centre,
    spots: steps.map(([north, east], index) => ({
      id: String(index),
      lat: centre.lat + north,
      lon: wrap(centre.lon + east),
    })),
  }));

/** Points right of and below the camera's centre, by the textbook Web Mercator formula. */
function onScreen(camera, { lat, lon }) {
  const down = (degrees) => -Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360)) / (2 * Math.PI);
  const world = 512 * 2 ** camera.zoom;
  return { x: (wrap(lon - camera.lon) / 360) * world, y: (down(lat) - down(camera.lat)) * world };
}

test('the first view holds the place and every pin whole, also across the date line', () => {
  fc.assert(
    fc.property(searches, ({ centre, spots }) => {
      const camera = overview(centre, spots, { width: 288, height: 230 });
      expect(camera.zoom).toBeGreaterThan(3);
      expect(camera.zoom).toBeLessThanOrEqual(12);
      expect(Math.abs(camera.lon)).toBeLessThanOrEqual(180);
      for (const { x, y } of [centre, ...spots].map((each) => onScreen(camera, each))) {
        expect(Math.abs(x) + PIN.width / 2).toBeLessThan(144);
        expect(Math.max(y, PIN.height - y)).toBeLessThan(115);
      }
    }),
  );
});

test('pins never overlap, count every spot, and include the selected one', () => {
  fc.assert(
    fc.property(searches, fc.integer({ min: 4, max: 16 }), ({ centre, spots }, zoom) => {
      const pins = groupPins(spots, zoom, spots.at(-1).id);
      expect(pins.reduce((sum, { more }) => sum + 1 + more, 0)).toBe(spots.length);
      expect(pins.map(({ spot }) => spot)).toContain(spots.at(-1));
      const points = pins.map(({ spot }) => onScreen({ ...centre, zoom }, spot));
      const overlap = (a, b) =>
        a !== b && Math.abs(a.x - b.x) < PIN.width && Math.abs(a.y - b.y) < PIN.height;
      expect(points.filter((a) => points.some((b) => overlap(a, b)))).toEqual([]);
    }),
  );
});

test('a close-up parts neighbouring beaches, never zooms out, and stops for two at one point', () => {
  const bronte = { id: 'bronte', lat: -33.904, lon: 151.268 };
  const spots = [{ id: 'tamarama', lat: -33.9, lon: 151.271 }, bronte];
  expect(groupPins(spots, 9)).toHaveLength(1);
  expect(groupPins(spots, closeUp(bronte, spots, 9).zoom)).toHaveLength(2);
  expect(closeUp(bronte, spots, 15)).toEqual({ lat: -33.904, lon: 151.268, zoom: 15 });
  expect(closeUp(bronte, [bronte], 9).zoom).toBe(9);
  expect(closeUp(bronte, [bronte, { ...bronte, id: 'baths' }], 9).zoom).toBe(16);
});

test('a shared pin stands on the nearest beach, not on a park behind it', () => {
  const park = { id: 'centennial', kind: 'park', lat: -33.898, lon: 151.234 };
  const bondi = { id: 'bondi', kind: 'beach', lat: -33.891, lon: 151.277 };
  expect(groupPins([park, bondi], 8)).toEqual([{ spot: bondi, more: 1 }]);
  expect(groupPins([park, bondi], 8, park.id)).toEqual([{ spot: park, more: 1 }]);
});
