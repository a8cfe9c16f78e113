import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  careTip,
  HOUR,
  minutesToBurn,
  riskLevel,
  riskPct,
  safeMinutes,
  sunbedOffer,
  sunOffer,
  turnInterval,
} from '..';
import { at, BEACH, outlookOf } from '../../test/samples';

const exposure = (uv, time, { uvClear, ...person } = {}) => ({
  skinType: 2,
  spf: 0,
  doseTodayJm2: 0,
  now: at(time),
  curve: outlookOf(uv, { uvClear }).curve,
  ...person,
});

test('every row of the exact table', () => {
  const rows = readFileSync(new URL('../../test/safe-minutes.csv', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const wrong = rows.filter((row) => {
    const [skinType, spf, uv, safeMin, turnMin] = row.split(',').map(Number);
    const { minutes } = safeMinutes(exposure(uv, '10:07:13', { skinType, spf }));
    return minutes !== safeMin || turnInterval(minutes) !== turnMin;
  });
  expect([rows.length, wrong]).toEqual([2400, []]);
});

test.each([
  ['steady 6', exposure(6, '10:00'), 18, 'formula'],
  ['steady 6 with SPF 30', exposure(6, '10:00', { spf: 30 }), 120, 'cap'],
  ['the beach at 08:00', exposure(BEACH, '08:00'), 60, 'rising-uv'],
  ['the beach at 09:00', exposure(BEACH, '09:00'), 33, 'rising-uv'],
  ['the beach at 17:00', exposure(BEACH, '17:00'), 36, 'formula'],
  ['type I with SPF 15 at 09:00', exposure(BEACH, '09:00', { skinType: 1, spf: 15 }), 102, 'rising-uv'],
  ['90 J/m² taken', exposure(6, '10:00', { doseTodayJm2: 90 }), 8, 'earlier-dose'],
  ['162 J/m² taken', exposure(6, '10:00', { doseTodayJm2: 162 }), 0, 'earlier-dose'],
  ['far too much taken', exposure(6, '10:00', { doseTodayJm2: 900 }), 0, 'earlier-dose'],
  ['3 under cloud with a clear sky of 8', exposure(3, '10:00', { uvClear: 8 }), 18, 'clear-sky'],
  ['a gap ahead', exposure(BEACH.with(18, null).with(19, null), '16:50', { spf: 30 }), 10, 'forecast-end'],
  ['no UV for now', exposure(null, '10:00'), 0, 'no-uv'],
])('safe minutes: %s', (_, input, minutes, limitedBy) => {
  expect(safeMinutes(input)).toEqual({ minutes, limitedBy });
});

test.each([
  [exposure(7.6, '10:00'), null],
  [exposure(7.96, '10:00'), 'too-strong'],
  [exposure(BEACH, '13:00'), 'too-strong'],
  [exposure(BEACH, '22:00'), 'no-sun'],
  [exposure(null, '10:00'), 'no-uv'],
  [exposure(6, '10:00', { doseTodayJm2: 162 }), 'used-up'],
])('the start gate, case %#', (input, block) => {
  expect(sunOffer(input).block).toBe(block);
});

describe('for any day', () => {
  const tenths = (max) => fc.integer({ min: 0, max: max * 10 }).map((value) => value / 10);
  const hours = (max) => fc.array(tenths(max), { minLength: 5, maxLength: 5 });
  const person = fc.record({
    skinType: fc.integer({ min: 1, max: 6 }),
    spf: fc.constantFrom(0, 15, 30, 50, 60),
    doseTodayJm2: fc.nat(300),
    now: fc.nat(HOUR),
  });
  const curveOf = (uvs, clouds) =>
    uvs.map((uv, hour) => ({ at: hour * HOUR, uv, uvClear: uv + clouds[hour] }));

  test('more UV or more earlier dose never gives more minutes', () => {
    fc.assert(
      fc.property(person, hours(12), hours(6), hours(4), fc.nat(100), (who, uvs, clouds, rise, extraDose) => {
        const curve = curveOf(uvs, clouds);
        const stronger = curveOf(
          uvs.map((uv, hour) => uv + rise[hour]),
          clouds,
        );
        const { minutes } = safeMinutes({ ...who, curve });
        expect(safeMinutes({ ...who, curve: stronger }).minutes).toBeLessThanOrEqual(minutes);
        expect(
          safeMinutes({ ...who, curve, doseTodayJm2: who.doseTodayJm2 + extraDose }).minutes,
        ).toBeLessThanOrEqual(minutes);
      }),
      { seed: 20270615, numRuns: 2000 },
    );
  });

  test('the dose, added up second by second, stays within 72 % as forecast and 90 % under a clear sky', () => {
    fc.assert(
      fc.property(person, hours(12), hours(6), (who, uvs, clouds) => {
        const curve = curveOf(uvs, clouds);
        const { minutes } = safeMinutes({ ...who, curve });
        fc.pre(minutes > 0);
        for (const [sky, share] of [
          ['uv', 0.72],
          ['uvClear', 0.9],
        ]) {
          let dose = who.doseTodayJm2;
          for (let second = 0.5; second < minutes * 60; second += 1) {
            const hour = (who.now + second * 1000) / HOUR;
            const [from, to] = [curve[Math.floor(hour)][sky], curve[Math.floor(hour) + 1][sky]];
            dose += ((from + (to - from) * (hour % 1)) * 0.025) / Math.max(1, who.spf / 3);
          }
          expect(dose).toBeLessThanOrEqual(share * [200, 250, 300, 450, 600, 1000][who.skinType - 1] + 0.01);
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('burn risk changes at 50 % and 80 % of MED', () => {
  expect([124.9, 125, 199.9, 200].map((dose) => riskLevel(riskPct(dose, 2)))).toEqual([
    'low',
    'rising',
    'rising',
    'head-inside',
  ]);
});

test('bare skin burns sooner after an earlier dose, and not at all overnight', () => {
  expect(minutesToBurn(exposure(11, '10:00', { spf: 50 }))).toBe(15);
  expect(minutesToBurn(exposure(11, '10:00', { doseTodayJm2: 125 }))).toBe(7);
  expect(['18:30', '22:00'].map((time) => minutesToBurn(exposure(BEACH, time)))).toEqual([null, null]);
});

test('a sunbed suggests what fits in 66 % of MED, under a cap for the whole day', () => {
  const fresh = [1, 2, 3, 4].map((skinType) => sunbedOffer(skinType, { doseJm2: 0, sunbedMin: 0 }));
  expect(fresh.map(({ suggestedMin, maxMin }) => `${suggestedMin}/${maxMin}`)).toEqual([
    '7/10',
    '9/10',
    '11/15',
    '15/15',
  ]);
  expect(sunbedOffer(6, { doseJm2: 180, sunbedMin: 10 })).toMatchObject({ suggestedMin: 5, maxMin: 5 });
  expect(sunbedOffer(2, { doseJm2: 162, sunbedMin: 0 }).suggestedMin).toBe(0);
});

test('the tip fits the UV and the heat', () => {
  expect(careTip(9, 33)).toMatch(/shade.*water/);
  expect(careTip(6, 8)).toMatch(/Cool air/);
  expect(careTip(1, 20)).toMatch(/no protection/);
});
