import { describe, expect, it } from 'vitest';
import { clearSkyUv, sunHeight } from './clear-sky';

const london = { lat: 51.5, lon: -0.1 };
const brisbane = { lat: -27.5, lon: 153 };
const tromso = { lat: 69.65, lon: 18.96 };
const midsummer = Date.parse('2026-06-21T12:00Z');

describe('sunHeight', () => {
  it('is the cosine of latitude less declination at noon', () => {
    expect(sunHeight(london, midsummer)).toBeCloseTo(Math.cos(((51.5 - 23.44) * Math.PI) / 180), 2);
    expect(sunHeight({ lat: 0, lon: 0 }, Date.parse('2026-03-20T12:07Z'))).toBeCloseTo(1, 3);
  });

  it('knows the midnight sun and the polar night', () => {
    expect(sunHeight(tromso, Date.parse('2026-06-21T22:45Z'))).toBeGreaterThan(0);
    expect(sunHeight(tromso, Date.parse('2026-12-21T10:45Z'))).toBeLessThan(0);
  });
});

describe('clearSkyUv', () => {
  it.each([
    ['London in June', london, '2026-06-21T12:00Z', 6, 7.5],
    ['London in December', london, '2026-12-21T12:00Z', 0.3, 0.8],
    ['Brisbane in January', brisbane, '2026-01-10T02:00Z', 12, 14],
    ['Brisbane in July', brisbane, '2026-07-10T02:00Z', 3.5, 5],
  ])('gives the usual noon UV for %s', (_name, place, time, low, high) => {
    expect(clearSkyUv(place, Date.parse(time))).toBeGreaterThan(low);
    expect(clearSkyUv(place, Date.parse(time))).toBeLessThan(high);
  });

  it('is zero with the sun down', () => {
    expect(clearSkyUv(brisbane, midsummer)).toBe(0);
  });

  it('adds 5 % for each kilometre of height', () => {
    expect(clearSkyUv(london, midsummer, 2000) / clearSkyUv(london, midsummer)).toBeCloseTo(1.1);
  });
});
