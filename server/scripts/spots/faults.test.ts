import { expect, test } from 'vitest';
import { indexPoints } from '../../src/services/spots/point-index';
import { readStarterList } from '../../src/services/spots/spot-list';
import { toOutlines } from './coastline';
import { positionFault } from './faults';

const island = toOutlines([
  [
    [
      [0, 0],
      [0, 0.4],
      [0.4, 0.4],
      [0.4, 0],
      [0, 0],
    ],
  ],
]);
const port = { lat: 0.2, lon: 0.35 };

test.each([
  ['beach', 0.395, [port], null],
  ['beach', 0.38, [port], '2.2 km from the shore'],
  ['beach', 0.42, [port], '2.2 km out at sea'],
  ['park', 0.3, [port], null],
  ['lido', 0.401, [port], null],
  ['park', 0.42, [port], '2.2 km out at sea'],
  ['beach', 0.6, [port], 'far out at sea'],
  ['beach', 0, [port], '38.9 km from its town'],
  ['beach', 0.4, [], 'the town list has no Port in ST'],
] as const)('a %s at longitude %d', (kind, lon, towns, fault) => {
  const spot = { name: 'Spot', kind, lat: 0.2, lon, town: 'Port', country: 'ST' };
  expect(positionFault(spot, [...towns], island)).toBe(fault);
});

const startersNear = indexPoints(readStarterList());

test.each([
  ['Barcelona', 41.39, 2.16],
  ['Sydney', -33.87, 151.21],
  ['Brisbane', -27.47, 153.03],
  ['London', 51.51, -0.13],
  ['Oslo', 59.91, 10.75],
  ['Berlin', 52.52, 13.41],
  ['Miami', 25.77, -80.19],
  ['Los Angeles', 34.05, -118.24],
])('the starter list has a dozen spots around %s', (_, lat, lon) => {
  expect(startersNear({ lat, lon }, 30).length).toBeGreaterThanOrEqual(12);
});
