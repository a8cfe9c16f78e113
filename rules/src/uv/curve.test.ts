import { describe, expect, test } from 'vitest';
import { at, BEACH, hhmm, outlookOf } from '../../test/samples';
import { clockLabel, dayLabel, durationLabel, updatedLabel } from '../time';
import {
  bestWindow,
  buildOutlook,
  cleanUv,
  dayAt,
  noWindowReason,
  findPeakHour,
  placeClock,
  protectionHours,
  sundown,
  uvAt,
  uvBand,
  uvLabel,
} from '.';

const spanOf = (span) => span && `${hhmm(span.from)}-${hhmm(span.to)}`;
const windowAt = ({ curve, days }, time) =>
  spanOf(bestWindow(curve, days[0], at(time))) ?? noWindowReason(curve, days[0], at(time));

describe('one curve', () => {
  test('runs straight between the hours', () => {
    const { curve } = outlookOf(BEACH);
    expect(['09:00', '09:30', '13:00', '22:00'].map((time) => uvAt(curve, at(time)))).toEqual([3, 4, 10, 0]);
  });

  test('takes a higher current reading for 30 minutes, and never a lower one', () => {
    const higher = outlookOf(BEACH, { current: { at: at('16:00'), uv: 7 } }).curve;
    expect(['15:59', '16:00', '16:29', '16:30'].map((time) => uvAt(higher, at(time)))).toEqual([5, 7, 7, 4]);
    const overtaken = outlookOf(BEACH, { current: { at: at('09:00'), uv: 3.5 } }).curve;
    expect(['09:00', '09:15', '09:24'].map((time) => uvAt(overtaken, at(time)))).toEqual([3.5, 3.5, 3.8]);
    expect(uvAt(outlookOf(BEACH, { current: { at: at('13:00'), uv: 2 } }).curve, at('13:00'))).toBe(10);
  });

  test('moves into the next day offline, and ends with the cache', () => {
    const outlook = outlookOf(BEACH);
    expect(dayAt(outlook, at('07:00', '2027-06-16')).date).toBe('2027-06-16');
    expect(dayAt(outlook, at('07:00', '2027-06-17'))).toBeUndefined();
    expect(uvAt(outlook.curve, at('12:00', '2027-06-17'))).toBeNull();
  });
});

test.each([
  [2.94, '2.9', 'low'],
  [2.95, '3.0', 'moderate'],
  [6, '6.0', 'high'],
  [7.6, '7.6', 'high'],
  [7.95, '8.0', 'very-high'],
  [7.96, '8.0', 'very-high'],
  [11, '11.0', 'extreme'],
  [15.3, '15.3', 'extreme'],
])('UV %f shows as %s, %s', (uv, label, band) => {
  expect([uvLabel(uv), uvBand(uv)]).toEqual([label, band]);
});

describe('unknown is not zero', () => {
  test('null, NaN and the incredible are missing, and a small negative is 0', () => {
    expect([null, undefined, NaN, 25.1, -9999, -0.2, 25].map(cleanUv)).toEqual([
      null,
      null,
      null,
      null,
      null,
      0,
      25,
    ]);
  });

  test('one missing hour takes the higher neighbour, and two stay unknown', () => {
    expect(uvAt(outlookOf(BEACH.with(10, null)).curve, at('10:00'))).toBe(7);
    const { curve } = outlookOf(BEACH.with(10, null).with(11, NaN));
    expect(['09:00', '09:30', '11:30', '12:00'].map((time) => uvAt(curve, at(time)))).toEqual([
      3,
      null,
      null,
      9,
    ]);
  });

  test('hours left out of a reply count as missing', () => {
    const full = outlookOf(BEACH);
    const without = (...hours) =>
      buildOutlook({ ...full, hourly: full.hourly.filter((_, hour) => !hours.includes(hour)) });
    expect(uvAt(without(10).curve, at('10:00'))).toBe(7);
    expect(uvAt(without(10, 11, 12, 13, 14, 15).curve, at('13:00'))).toBeNull();
  });
});

describe('time', () => {
  test('a phone in London sees the 12:00 hour of Brisbane at 02:00 UTC', () => {
    const brisbane = outlookOf(BEACH, { offsetHours: 10 });
    expect([uvAt(brisbane.curve, at('02:00')), placeClock(brisbane, at('02:00'), false)]).toEqual([
      9,
      '12:00',
    ]);
  });

  test('the update time gains the day', () => {
    const seen = (date) => updatedLabel(at('08:00'), at('13:00', date), false);
    expect(['2027-06-15', '2027-06-16', '2027-06-18'].map(seen)).toEqual([
      'updated 08:00',
      'updated yesterday 08:00',
      'updated Tue 15 Jun 08:00',
    ]);
  });

  test('labels follow the 12-hour habit, and name days and lengths', () => {
    expect(['00:05', '12:00', '15:30'].map((time) => clockLabel(at(time), true).replace(/\s/, ' '))).toEqual([
      '12:05 am',
      '12:00 pm',
      '3:30 pm',
    ]);
    expect(['2027-06-16', '2027-06-12', '2026-06-15'].map((date) => dayLabel(date, '2027-06-15'))).toEqual([
      'Tomorrow',
      'Sat 12 Jun',
      'Mon 15 Jun 2026',
    ]);
    expect([45, 120, 80].map(durationLabel)).toEqual(['45 min', '2 h', '1 h 20 min']);
  });
});

describe('the day', () => {
  const beach = outlookOf(BEACH);

  test('the earliest window wins a tie, and stays until it closes', () => {
    expect(['06:00', '10:29', '10:30', '17:00'].map((time) => windowAt(beach, time))).toEqual([
      '09:00-10:30',
      '09:00-10:30',
      '15:30-17:00',
      'past',
    ]);
  });

  test('the longest window wins', () => {
    expect(windowAt(outlookOf(BEACH.with(15, 6)), '06:00')).toBe('15:00-17:00');
  });

  test('with no window it says why', () => {
    expect(windowAt(outlookOf(BEACH.map((uv) => uv / 5)), '08:00')).toBe('too-weak');
    expect(windowAt(outlookOf(9), '08:00')).toBe('too-strong');
    expect(windowAt(outlookOf(null), '08:00')).toBe('unknown');
  });

  test('has a peak hour, unless it is all zero', () => {
    expect(findPeakHour(beach.days[0])).toMatchObject({ at: at('13:00'), uv: 10 });
    expect(findPeakHour(outlookOf(0).days[0])).toBeNull();
  });

  test('needs protection from 3 up', () => {
    expect(spanOf(protectionHours(beach.curve, beach.days[0]))).toBe('09:00-17:00');
    expect(protectionHours(outlookOf(2.9).curve, beach.days[0])).toBeNull();
  });

  test('ends at dusk, and not under a dark cloud', () => {
    expect(hhmm(sundown(outlookOf(BEACH.with(14, 0), { uvClear: BEACH }).curve, at('09:00')))).toBe('20:00');
  });
});

test('the peak of a winter day whose UV rounds to one value is its middle hour', () => {
  const winterUv = BEACH.map((uv) => (uv >= 7 ? 0.1 : 0));
  expect(findPeakHour(outlookOf(winterUv).days[0]).at).toBe(at('13:00'));
});
