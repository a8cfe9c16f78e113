import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, BEACH, hhmm, outlookOf, startAt } from '../../test/samples';
import { dayAt, goalAdvice, MINUTE, SKIN_TYPES, SPFS, summarise, uvAt, vitDDay } from '..';

function advise(uv, time, { missing = 1000, ...person } = {}) {
  const [outlook, now] = [outlookOf(uv), at(time)];
  const exposure = { skinType: 2, spf: 0, doseTodayJm2: 0, now, curve: outlook.curve, ...person };
  return goalAdvice(missing, exposure, dayAt(outlook, now));
}

test('a total is never below zero', () => {
  expect(vitDDay('2027-06-15', 200, -400).totalIu).toBe(0);
  expect(vitDDay('2027-06-15', 1200, -400).totalIu).toBe(800);
});

test('minutes to the goal count from now, or from when UV gets to 3', () => {
  expect(advise(4, '10:00', { skinType: 3, missing: 1200 })).toEqual({
    kind: 'fits',
    minutes: 20,
    from: at('10:00'),
  });
  expect(advise(BEACH, '06:00')).toEqual({ kind: 'fits', minutes: 16, from: at('08:59') });
});

test.each([
  ['reached', 6, '10:00', { missing: 0 }],
  ['too-weak', 2.9, '10:00', { missing: 10 }],
  ['past', BEACH, '17:30', { missing: 10 }],
  ['past', BEACH, '23:30'],
  ['too-strong', BEACH, '13:00'],
  ['used-up', 6, '10:00', { doseTodayJm2: 162 }],
  ['beyond-safe', 3, '10:00', { skinType: 6, spf: 30 }],
  ['no-uv', null, '10:00'],
  ['no-uv', BEACH.map((uv, hour) => (hour > 8 ? null : uv)), '07:00'],
])('%s (%#)', (kind, ...given) => expect(advise(...given)).toEqual({ kind }));

test('the minutes named always fit a session that could start then, and reach the goal', () => {
  const person = fc.record({
    skinType: fc.constantFrom(...SKIN_TYPES),
    spf: fc.constantFrom(...SPFS),
    doseTodayJm2: fc.nat(200),
    missing: fc.integer({ min: 1, max: 3000 }),
  });
  const outlook = outlookOf(BEACH);
  fc.assert(
    fc.property(person, fc.nat(24 * 60 - 1), ({ missing, ...who }, minute) => {
      const { kind, from, minutes } = advise(BEACH, hhmm(minute * MINUTE), { missing, ...who });
      fc.pre(kind === 'fits');
      const session = startAt(hhmm(from), outlook, { ...who, doseJm2: who.doseTodayJm2 });
      expect(uvAt(outlook.curve, from)).toBeGreaterThanOrEqual(3);
      expect(minutes).toBeLessThanOrEqual(session.safeMin);
      expect(summarise(session, from + minutes * MINUTE).vitDIu).toBeGreaterThanOrEqual(missing);
    }),
  );
});
