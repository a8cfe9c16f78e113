import { afterEach, expect, test, vi } from 'vitest';
import { at, BEACH, outlookOf, startAt } from '../../test/samples';
import { endSession, pastSession, shadeTrend, summarise } from '.';
import { shiftDate } from '../time';

afterEach(() => vi.unstubAllEnvs());

const outlook = outlookOf(BEACH);
const past = (entry, facts) =>
  pastSession(
    { id: 'p', type: 'sun', date: '2027-06-15', start: 9 * 60, minutes: 30, spf: 0, uv: null, ...entry },
    { now: at('16:00'), skinType: 2, place: null, curve: outlook.curve, others: [], ...facts },
  );

test('a past session counts what the timer would have', () => {
  const timed = summarise(endSession(startAt('09:00', outlook), at('09:30')), at('09:30'));
  expect(past()).toEqual({ ...timed, id: 'p', safeMin: null, turnIntervalMin: null });
  expect(past()).toMatchObject({ vitDIu: 2100, doseJm2: 157.5, riskPct: 63 });
});

test('it records a burn in full, past every limit and gate', () => {
  expect(past({ start: 12 * 60, minutes: 180 })).toMatchObject({ doseJm2: 2430, riskPct: 972 });
});

test('a given UV needs no forecast, and a sunbed needs no UV', () => {
  expect(past({ date: '2027-05-01', uv: 4, minutes: 20 }, { skinType: 3 })).toMatchObject({
    date: '2027-05-01',
    vitDIu: 1200,
  });
  expect(past({ type: 'sunbed', minutes: 10, spf: 50, uv: 4 }, { curve: [] })).toMatchObject({
    doseJm2: 180,
    vitDIu: 0,
    spf: 0,
    uvSamples: [],
  });
});

test("its risk includes the day's earlier sessions", () => {
  expect(past({ start: 15 * 60, minutes: 10, uv: 5 }, { others: [past()] }).riskPct).toBe(93);
});

test.each([
  ['starts-later', { start: 16 * 60 }],
  ['ends-later', { start: 15 * 60 + 31 }],
  ['no-uv', { date: '2027-06-14' }],
  ['no-uv', { date: '2027-06-14', start: 23 * 60, minutes: 600 }],
  ['no-sun', { start: 2 * 60 + 30 }],
])('%s: %o', (fault, entry) => expect(past(entry)).toEqual({ fault }));

test('sessions may touch, to the minute shown, but not overlap', () => {
  const other = { ...past(), endAt: at('09:30:40') };
  const faults = [
    [510, 30],
    [511, 30],
    [545, 5],
    [480, 120],
    [569, 5],
    [570, 5],
  ].map(([start, minutes]) => past({ start, minutes }, { others: [other] }).fault);
  expect(faults).toEqual([undefined, 'overlap', 'overlap', 'overlap', 'overlap', undefined]);
});

test('a typed time is wall-clock time on a clock-change day', () => {
  vi.stubEnv('TZ', 'Europe/Madrid');
  expect(past({ date: '2027-03-28', start: 10 * 60, uv: 4 }).startAt).toBe(at('08:00', '2027-03-28'));
  expect(past({ date: '2026-10-25', start: 10 * 60, uv: 4 }).startAt).toBe(at('09:00', '2026-10-25'));
});

const rated = (ago, shade, startAt = 0) => ({ date: shiftDate('2027-06-15', -ago), shade, startAt });

test("the shade trend takes each day's last rating, over a week at least", () => {
  expect(shadeTrend([rated(0, null, 3), rated(0, 3, 2), rated(0, 2, 1), rated(1, 1)], '2027-06-15')).toEqual({
    from: '2027-06-09',
    to: '2027-06-15',
    points: [
      { date: '2027-06-14', shade: 1 },
      { date: '2027-06-15', shade: 3 },
    ],
  });
});

test('a year of ratings is thinned, and keeps its first and last', () => {
  const { points } = shadeTrend(
    Array.from({ length: 365 }, (_, ago) => rated(ago, 1 + (ago % 5))),
    '2027-06-15',
  );
  expect(points).toHaveLength(13);
  expect([points[0], points.at(-1)]).toEqual([
    { date: '2026-06-16', shade: 5 },
    { date: '2027-06-15', shade: 1 },
  ]);
});
