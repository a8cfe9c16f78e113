import { buildOutlook, clearSkyUv, HOUR, MINUTE, findPeakHour } from '@apricate/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { uvOnHour } from '../src/services/forecast/resample';
import { startRelay } from './relay';
import type { Behaviour } from './upstream';

const NOON = '2026-06-21T10:02Z';
const isUv = (column: string) => column.startsWith('uv');

/** A clear sky as each model reports it: CAMS at the instant, and GFS as the mean of the hour before. */
const clearSky =
  (hasCams: boolean): Behaviour['value'] =>
  ({ endpoint, column, at, place }) => {
    if (!isUv(column)) return 20;
    if (endpoint === 'air-quality') return hasCams ? clearSkyUv(place, at) : null;
    return [10, 30, 50].reduce((sum, minutes) => sum + clearSkyUv(place, at - minutes * MINUTE), 0) / 3;
  };

describe("the place's hours", () => {
  it("run for seven days from the place's midnight", async () => {
    const { forecast, clock } = await startRelay(NOON);
    const { hourly, ...rest } = await forecast();
    expect(hourly).toHaveLength(168);
    expect(hourly[0]).toEqual({
      time: '2026-06-21T00:00',
      at: Date.parse('2026-06-20T22:00Z'),
      uv: 5,
      uvClear: 5,
      cloudPct: 0,
      tempC: 24,
    });
    expect(rest).toEqual({
      current: { at: Date.parse('2026-06-21T10:00Z'), uv: 5, cloudPct: 0, tempC: 24 },
      timezone: 'Europe/Madrid',
      fetchedAt: clock.at,
      source: 'Weather data by Open-Meteo.com, UV by Copernicus CAMS',
    });
  });

  it.each([
    ['London as clocks go forward', 51.5, -0.1, '2026-03-27T12:00Z', 167],
    ['London as clocks go back', 51.5, -0.1, '2026-10-25T23:59Z', 169],
    ['Santiago, which skips midnight', -33.45, -70.67, '2026-09-05T12:00Z', 167],
    ['Lord Howe, which moves by half an hour', -31.55, 159.08, '2026-10-02T12:00Z', 167],
    ['Kathmandu', 27.7, 85.32, '2026-06-21T18:14Z', 168],
    ["St John's", 47.56, -52.71, '2026-06-21T00:01Z', 168],
    ['Kiritimati', 1.87, -157.43, '2026-06-21T23:59Z', 168],
    ['Pago Pago', -14.28, -170.7, '2026-06-21T00:00Z', 168],
    ['the date line at the pole', -90, 180, NOON, 168],
  ])('have true labels and no gaps in %s', async (_name, lat, lon, time, hours) => {
    const { forecast, clock } = await startRelay(time);
    const { hourly, timezone } = await forecast(lat, lon);
    const wallClock = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    expect(hourly).toHaveLength(hours);
    expect(hourly[0]!.time).toBe(`${wallClock.format(clock.at).slice(0, 10)}T00:00`);
    expect(hourly.map((hour) => hour.time)).toEqual(
      hourly.map(({ at }) => wallClock.format(at).replace(' ', 'T')),
    );
    expect(hourly.filter((hour) => !hour.time.endsWith(':00') || hour.uv !== 5 || hour.tempC !== 24)).toEqual(
      [],
    );
  });

  it('move on at midnight without a new read', async () => {
    const { forecast, clock, upstream } = await startRelay('2026-06-21T21:58Z');
    const before = await forecast();
    clock.at += 2 * MINUTE;
    const after = await forecast();
    expect([before.hourly[0]!.time, after.hourly[0]!.time]).toEqual(['2026-06-21T00:00', '2026-06-22T00:00']);
    expect(after.hourly.at(-1)).toMatchObject({ time: '2026-06-28T23:00', uv: 5 });
    expect(upstream.requests).toHaveLength(2);
  });

  it("follow each caller's own zone when a cell straddles a border", async () => {
    const { forecast, upstream } = await startRelay(NOON);
    expect((await forecast(37.21, -7.4)).timezone).toBe('Europe/Madrid');
    expect((await forecast(37.19, -7.42)).timezone).toBe('Europe/Lisbon');
    expect(upstream.requests).toHaveLength(2);
  });
});

describe('UV', () => {
  it('comes from CAMS, and from GFS where CAMS ends', async () => {
    const camsEnds = Date.parse('2026-06-24T00:00Z');
    const { forecast } = await startRelay(NOON, {
      value: ({ endpoint, at }) => (endpoint === 'forecast' ? 3 : at <= camsEnds ? 6 : null),
    });
    const { hourly } = await forecast();
    expect(hourly.map(({ uv }) => uv)).toEqual(hourly.map(({ at }) => (at <= camsEnds ? 6 : 3)));
  });

  it.each([
    ['GFS in Barcelona', false, 41.39, 2.17],
    ['GFS in Lisbon, where the peak falls between two hours', false, 38.72, -9.14],
    ['GFS in Kathmandu', false, 27.7, 85.32],
    ['CAMS in Delhi', true, 28.61, 77.21],
    ['CAMS in Kathmandu', true, 27.7, 85.32],
  ])('keeps the shape, the height and the hour of the peak: %s', async (_name, hasCams, lat, lon) => {
    const { forecast } = await startRelay('2026-06-21T21:00Z', { value: clearSky(hasCams) });
    const day = buildOutlook(await forecast(lat, lon)).days[0]!;
    const truth = (at: number) => clearSkyUv({ lat, lon }, at);
    const minutes = Array.from({ length: 24 * 12 }, (_, step) => day.from + step * 5 * MINUTE);
    const truePeak = minutes.reduce((best, at) => (truth(at) > truth(best) ? at : best));
    for (const { at, uv } of day.hours) expect(Math.abs(uv! - truth(at))).toBeLessThan(0.25);
    expect(Math.abs(findPeakHour(day)!.at - truePeak)).toBeLessThanOrEqual(HOUR / 2);
    expect(findPeakHour(day)!.uv).toBeGreaterThan(truth(truePeak) - 0.15);
  });

  it('never loses a peak to resampling, whatever the cloud', () => {
    const hours = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 1, maxLength: 16 });
    fc.assert(
      fc.property(hours, fc.constantFrom(15, 30, 45), (day, minutes) => {
        const values = [0, 0, ...day, 0, 0];
        const moved = values
          .slice(1)
          .map((_, hour) => uvOnHour({ from: 0, values }, hour * HOUR + minutes * MINUTE)!);
        expect(Math.min(...moved)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...moved)).toBeGreaterThanOrEqual(Math.max(...day));
        expect(Math.max(...moved)).toBeLessThanOrEqual(Math.max(...day) * 1.125);
      }),
      { seed: 8, numRuns: 2000 },
    );
  });

  it('is null where it is unknown or not credible, and 0 where it is a little negative', async () => {
    const from = Date.parse('2026-06-22T08:00Z');
    const odd = [null, 99, null, -0.05];
    const { forecast } = await startRelay(NOON, {
      value: ({ endpoint, column, at }) => {
        if (endpoint === 'forecast') return isUv(column) ? null : 20;
        return (at - from) / HOUR in odd ? odd[(at - from) / HOUR]! : 5;
      },
    });
    const hours = (await forecast()).hourly.filter(({ at }) => at >= from).slice(0, 5);
    expect(hours.map(({ uv }) => uv)).toEqual([null, null, null, 0, 5]);
  });

  it('has a clear-sky value wherever it is known, even when the source gives none', async () => {
    const { forecast } = await startRelay(NOON, {
      value: ({ column }) => (column === 'uv_index_clear_sky' ? null : 2),
    });
    const { hourly } = await forecast();
    expect(hourly.every(({ uv, uvClear }) => uvClear! >= uv!)).toBe(true);
    expect(hourly[14]!.uvClear).toBeGreaterThan(8);
  });
});
