import { describe, expect, test } from 'vitest';
import {
  breakTimes,
  dayTotals,
  elapsedMs,
  endSession,
  HOUR,
  MINUTE,
  pauseSession,
  plannedEnd,
  rereadSession,
  resumeBlock,
  resumeSession,
  reviseSession,
  sessionPeakUv,
  settle,
  shiftSession,
  summarise,
  truncateSession,
  wasCloudy,
} from '..';
import { at, BEACH, hhmm, outlookOf, startAt } from '../../test/samples';

const endOf = (session) => hhmm(plannedEnd(session));
const ended = (session, time) => endSession(session, at(time));

describe('a countdown', () => {
  const session = startAt('10:00', outlookOf(6));

  test('ends at zero, however late the app wakes', () => {
    expect(settle(session, at('10:17:59'))).toBe(session);
    expect(summarise(settle(session, at('19:00')), at('19:00'))).toMatchObject({
      endAt: at('10:18'),
      doseJm2: 162,
      riskPct: 64,
    });
  });

  test('counts no sun in the shade, and loses no seconds to a pause', () => {
    const resumed = resumeSession(pauseSession(session, at('10:10:30')), at('10:40:30'));
    expect(plannedEnd(resumed)).toBe(at('10:48'));
    expect(breakTimes(resumed, resumed.turnIntervalMin).map(hhmm)).toEqual(['10:05', '10:10', '10:45']);
    expect(summarise(resumed, at('10:48'))).toMatchObject({ doseJm2: 162, pausedMs: 30 * MINUTE });
  });

  test('left paused for three hours, ends when it was paused', () => {
    const paused = pauseSession(session, at('10:05'));
    expect(settle(paused, at('13:04'))).toBe(paused);
    expect(settle(paused, at('13:05')).end).toEqual({ at: at('10:05'), by: 'pause' });
  });

  test('is only ever shortened by a re-read, which leaves the past alone', () => {
    expect(endOf(rereadSession(session, outlookOf(2).curve, at('10:10')))).toBe('10:18');
    const stronger = rereadSession(session, outlookOf(10).curve, at('10:10'));
    expect(endOf(stronger)).toBe('10:15');
    expect(summarise(stronger, at('10:15')).doseJm2).toBeCloseTo(90 + 75);
  });

  test('is left as it is by the same forecast, and by one that knows nothing', () => {
    const morning = startAt('08:00', outlookOf(BEACH));
    expect(rereadSession(morning, outlookOf(BEACH).curve, at('08:45'))).toBe(morning);
    expect(rereadSession(morning, outlookOf(null).curve, at('08:45'))).toBe(morning);
  });

  test('is only ever shortened by a profile edit', () => {
    const as = (skinType) => endOf(reviseSession(session, { skinType, priorDoseJm2: 0 }, at('10:05')));
    expect([as(6), as(1)]).toEqual(['10:18', '10:14']);
  });

  test('ends at once when the day reaches 80 %', () => {
    expect(reviseSession(session, { skinType: 2, priorDoseJm2: 160 }, at('10:05')).end).toEqual({
      at: at('10:05'),
      by: 'countdown',
    });
  });

  test('meets the gate and the limits again on resume', () => {
    const paused = pauseSession(startAt('09:00', outlookOf(BEACH)), at('09:10'));
    expect(endOf(resumeSession(paused, at('11:00')))).toBe('11:11');
    expect(resumeBlock(paused, at('11:45'))).toBe('too-strong');
    expect(resumeSession(paused, at('11:45'))).toBe(paused);
  });

  test('keeps its elapsed time when the clock is set back', () => {
    expect(elapsedMs(shiftSession(session, -HOUR), at('09:10'))).toBe(10 * MINUTE);
    expect(elapsedMs({ ...session, seenAt: at('10:10') }, at('09:00'))).toBe(10 * MINUTE);
  });

  test('can be asked to run shorter, never longer', () => {
    expect([10, 60].map((minutes) => startAt('10:00', outlookOf(6), { minutes }).safeMin)).toEqual([10, 18]);
  });
});

describe('the summary', () => {
  test('gives type III 1,200 IU for 20 minutes at UV 4, and a tenth of that with sunscreen', () => {
    const gain = (spf) =>
      summarise(ended(startAt('10:00', outlookOf(4), { skinType: 3, spf }), '10:20'), 0).vitDIu;
    expect([gain(0), gain(15)]).toEqual([1200, 120]);
  });

  test('recounts for a longer stay, and for a sun that came out', () => {
    const session = ended(startAt('10:00', outlookOf(3, { uvClear: 8 })), '10:10');
    expect(summarise({ ...session, extraMin: 10 }, 0)).toMatchObject({ doseJm2: 90, endAt: at('10:20') });
    const clear = summarise({ ...session, sunCameOut: true }, 0);
    expect([clear.doseJm2, sessionPeakUv(clear)]).toEqual([120, 8]);
    expect(
      [session, ended(startAt('10:00', outlookOf(3)), '10:10')].map((each) => wasCloudy(each, 0)),
    ).toEqual([true, false]);
  });

  test('splits dose and vitamin D at midnight', () => {
    const session = summarise(endSession(startAt('23:50', outlookOf(2)), at('00:20', '2027-06-16')), 0);
    expect(dayTotals('2027-06-15', [session])).toMatchObject({ doseJm2: 30, vitDIu: 400 });
    expect(dayTotals('2027-06-16', [session])).toMatchObject({ doseJm2: 60, vitDIu: 800 });
  });

  test('holds the last value past the end of the cache', () => {
    const session = startAt('22:30', outlookOf(2, { days: 1 }), { type: 'outside' });
    expect(summarise(session, at('23:30')).doseJm2).toBeCloseTo(180);
  });
});

test('a sunbed needs no forecast, runs uncut, and gives dose but no vitamin D', () => {
  const session = startAt('22:00', null, { type: 'sunbed', skinType: 1, spf: 50, minutes: 10 });
  expect(summarise(settle(session, at('23:00')), 0)).toMatchObject({
    endAt: at('22:10'),
    doseJm2: 180,
    riskPct: 90,
    vitDIu: 0,
  });
  expect(startAt('22:00', null, { type: 'sunbed', skinType: 5, sunbedMin: 12, minutes: 10 }).safeMin).toBe(3);
  expect(startAt('22:00', null, { type: 'sunbed', doseJm2: 162, minutes: 1 })).toBe('used-up');
});

describe('time outside', () => {
  const outside = (time, more) => startAt(time, outlookOf(BEACH), { type: 'outside', ...more });

  test("starts at any UV and after the day's sun is used up, with no countdown or turns", () => {
    expect(outside('13:00', { doseJm2: 400 })).toMatchObject({ safeMin: null, turnIntervalMin: null });
    expect([outside('05:00').type, outside('21:00')]).toEqual(['outside', 'no-sun']);
  });

  test('resumes at any UV, goes on past 80 %, and ends at sunset', () => {
    const session = resumeSession(pauseSession(outside('12:00'), at('12:30')), at('13:00'));
    expect(settle(session, at('19:59'))).toMatchObject({ end: null, pausedAt: null });
    expect(settle(session, at('09:00', '2027-06-16')).end).toEqual({ at: at('20:00'), by: 'sunset' });
  });
});

describe('truncateSession', () => {
  const started = startAt('10:00', outlookOf(4), { type: 'outside' });
  const resumed = resumeSession(pauseSession(started, at('10:30')), at('11:00'));
  const session = endSession(resumed, at('18:00'));

  test('recomputes the dose for the shorter duration', () => {
    expect(summarise(truncateSession(session, 20 * MINUTE), at('18:00')).doseJm2).toBe(120);
  });

  test('keeps a pause that precedes the new end', () => {
    expect(truncateSession(session, 45 * MINUTE).end.at).toBe(at('11:15'));
  });

  test('drops a pause that starts at the new end', () => {
    expect(truncateSession(session, 30 * MINUTE)).toMatchObject({ pauses: [], end: { at: at('10:30') } });
  });

  test('does not lengthen a session', () => {
    expect(truncateSession(session, 10 * HOUR)).toBe(session);
  });

  test('does not end a running session', () => {
    expect(truncateSession(resumed, 20 * MINUTE)).toBe(resumed);
  });
});
