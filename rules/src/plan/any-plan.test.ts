import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildOutlook,
  clearSkyUv,
  currentPlanDay,
  DAY,
  highestUv,
  HOUR,
  knownUntil,
  MINUTE,
  safeMinutes,
  SHADES,
  shiftDate,
  SKIN_TYPES,
  SPFS,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '..';
import { daysOf, logged, PLAN } from '../../test/plans';
import { at, BEACH, outlookOf } from '../../test/samples';

const whole = (min, max) => fc.integer({ min, max });
const sessionType = fc.constantFrom('sun', 'sunbed', 'outside');

const situations = fc.record({
  profile: fc.record({
    skinType: fc.constantFrom(...SKIN_TYPES),
    goalShade: fc.constantFrom(...SHADES),
    defaultSpf: fc.constantFrom(0, ...SPFS),
  }),
  plan: fc.record({
    weekdays: fc.oneof(fc.constant(WEEKDAYS), fc.subarray([...WEEKDAYS], { minLength: 1 })),
    times: fc.subarray([...TIMES_OF_DAY], { minLength: 1 }),
    skipped: fc.array(
      whole(0, 13).map((day) => shiftDate(PLAN.startDate, day)),
      { maxLength: 3 },
    ),
  }),
  lat: whole(-70, 70),
  offsetHours: fc.constantFrom(0, 0, -10, -5, 2, 5.75, 10),
  peakUv: whole(2, 16),
  sunshinePct: fc.array(fc.option(whole(30, 100), { freq: 12 }), { minLength: 1, maxLength: 40 }),
  minute: whole(0, 4 * 24 * 60),
  doseTodayJm2: fc.oneof(fc.constant(0), whole(0, 300)),
  liveType: fc.option(sessionType, { freq: 2 }),
  sessions: fc.array(
    fc
      .tuple(whole(-14, 4), sessionType, fc.constantFrom(null, null, ...SHADES))
      .map(([day, type, shade]) => logged(day, { type, shade })),
  ),
});

function weather({ offsetHours, peakUv, sunshinePct }) {
  const clear = outlookOf(
    BEACH.map((uv) => (uv * peakUv) / 10),
    { days: 7, offsetHours },
  );
  const hourly = clear.hourly.map((hour, index) => {
    const pct = sunshinePct[index % sunshinePct.length];
    return { ...hour, uv: pct === null ? null : (hour.uv * pct) / 100 };
  });
  return buildOutlook({ ...clear, hourly });
}

/** The model minute by minute, where the plan reads it by the hour. */
const modelled = (place, from) =>
  Array.from({ length: 125 }, (_, minute) => {
    const uv = clearSkyUv(place, from + minute * MINUTE);
    return { at: from + minute * MINUTE, uv, uvClear: uv };
  });

test('no planned day exceeds its safe minutes, leaves its window or makes a third day in a row', () => {
  const checked = { forecast: 0, model: 0 };
  fc.assert(
    fc.property(situations, (given) => {
      const { profile, plan, sessions, offsetHours, liveType, doseTodayJm2 } = given;
      const now = at('00:00') + given.minute * MINUTE;
      const [outlook, place] = [weather(given), { lat: given.lat, lon: 15 * offsetHours }];
      const dateAt = (instant) => new Date(instant + offsetHours * HOUR).toISOString().slice(0, 10);
      const live = liveType && {
        type: liveType,
        startAt: now,
        date: new Date(now).toISOString().slice(0, 10),
      };
      const facts = { now, profile, place, outlook, sessions, live, doseTodayJm2 };
      const days = daysOf(facts, plan);
      const planned = days.filter(({ session }) => session);
      const tanning = new Set([
        ...[...sessions, ...(live ? [live] : [])]
          .filter(({ type }) => type !== 'outside')
          .map(({ startAt }) => dateAt(startAt)),
        ...planned.map(({ date }) => date),
      ]);

      expect(days).toHaveLength(14);
      expect(currentPlanDay({ ...PLAN, ...plan }, facts)).toEqual(
        days.find(({ date }) => date >= dateAt(now)),
      );
      for (const { date, session, estimate } of planned) {
        const around = [-2, -1, 0, 1, 2].map((by) => Number(tanning.has(shiftDate(date, by))));
        expect(around.join('')).not.toContain('111');
        expect(dateAt(session.from)).toBe(date);
        expect(session.from).toBeGreaterThanOrEqual(Math.max(now, session.window.from));
        expect(session.to).toBeLessThanOrEqual(session.window.to);

        const safeOn = (curve) =>
          safeMinutes({
            curve,
            skinType: profile.skinType,
            spf: profile.defaultSpf,
            now: session.from,
            doseTodayJm2: date === dateAt(now) ? doseTodayJm2 : 0,
          }).minutes;
        if (knownUntil(outlook.curve, session.from) >= session.to) {
          checked.forecast += 1;
          expect(session.minutes).toBeLessThanOrEqual(safeOn(outlook.curve));
          expect(highestUv(outlook.curve, session)).toBeLessThanOrEqual(6);
        } else expect(estimate).toBe(true);
        if (session.from >= outlook.hourly[0].at + 7 * DAY) {
          checked.model += 1;
          expect(session.minutes).toBeLessThanOrEqual(safeOn(modelled(place, session.from)));
        }
      }
    }),
    { seed: 19, numRuns: 600 },
  );
  expect(Math.min(checked.forecast, checked.model)).toBeGreaterThan(500);
});
