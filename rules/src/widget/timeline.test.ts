import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, BEACH, outlookOf } from '../../test/samples';
import { DAY, MINUTE } from '../time';
import { uvAt } from '../uv';
import { widgetFaceAt, widgetTimeline } from './timeline';

function timelineOf(outlook, now = at('08:00'), hour12 = false) {
  return widgetTimeline({ now, outlook: { ...outlook, fetchedAt: now }, place: 'Dakar', hour12 });
}

describe('the widget timeline', () => {
  const timeline = timelineOf(outlookOf(BEACH, { days: 3 }));

  test('cached at 08:00, it shows 10 at 13:00 with the time of the update', () => {
    expect(widgetFaceAt(timeline, at('13:00'))).toMatchObject({
      figure: '10.0',
      band: { label: 'Very high' },
      place: 'Dakar',
      peak: 'Peak 10.0 at 13:00',
      updated: 'updated 08:00',
      nowBar: 7,
    });
  });

  test('from midnight the update time names yesterday, and then the day', () => {
    const updated = (...time) => widgetFaceAt(timeline, at(...time)).updated;
    expect(updated('23:59')).toBe('updated 08:00');
    expect(updated('00:00', '2027-06-16')).toBe('updated yesterday 08:00');
    expect(updated('09:00', '2027-06-17')).toBe('updated Tue 15 Jun 08:00');
  });

  test('at 22:00 it shows a night sky and no UV', () => {
    expect(widgetFaceAt(timeline, at('22:00'))).toMatchObject({ figure: '0.0', sky: 'night', nowBar: -1 });
  });

  test('it shows the top of each quarter of an hour, and after a day of each hour', () => {
    const times = [at('09:00'), at('09:14'), at('09:15'), at('16:00'), at('09:00', '2027-06-16')];
    expect(times.map((time) => widgetFaceAt(timeline, time).uv)).toEqual([3.5, 3.5, 4, 5, 5]);
  });

  test('a widget that stands still shows the top of that time, and no number that would outlive the forecast', () => {
    expect(widgetFaceAt(timeline, at('11:15'), 30 * MINUTE)).toMatchObject({
      figure: '8.5',
      band: { label: 'Very high' },
    });
    expect(widgetFaceAt(timeline, at('22:45', '2027-06-17'), 30 * MINUTE)).toBeUndefined();
  });

  test('past the end of the cache there is no number', () => {
    expect(timeline.at(-1)).toEqual({ at: at('23:00', '2027-06-17') });
    const later = at('08:00', '2027-07-01');
    expect(timelineOf(outlookOf(BEACH), later)).toEqual([{ at: later }]);
  });

  test('unknown hours show no number and no bar', () => {
    const gappy = timelineOf(outlookOf(BEACH.map((uv, hour) => (hour === 12 || hour === 13 ? null : uv))));
    expect(widgetFaceAt(gappy, at('12:30'))).toBeUndefined();
    expect(widgetFaceAt(gappy, at('14:00')).bars[6]).toEqual({ share: 0, label: '12' });
  });

  test('a place in another zone is shown on its own clock, and says so', () => {
    const brisbane = timelineOf(outlookOf(BEACH, { offsetHours: 10 }), at('02:00'), true);
    const { peak, bars, nowBar, updated } = brisbane[0].face;
    expect([bars[nowBar].label, peak, updated]).toEqual([
      '12pm',
      'Peak at 1:00\u00a0pm local',
      'updated 2:00\u00a0am',
    ]);
  });

  test('UV 15.3 is extreme and its bar fits, and an all-zero day has no peak', () => {
    const { figure, band, bars } = timelineOf(outlookOf(15.3))[0].face;
    expect([figure, band.label, bars.length, bars[0].share]).toEqual(['15.3', 'Extreme', 16, 1]);
    expect(timelineOf(outlookOf(0))[0].face.peak).toBe('No peak today');
  });

  test('nine days take at most 210 entries', () => {
    expect(timelineOf(outlookOf(BEACH, { days: 9 }), at('00:00')).length).toBeLessThanOrEqual(210);
  });

  test('it never reads lower than the app, and has no number where the app has none', () => {
    const uv = fc.option(fc.double({ min: 0, max: 16, noNaN: true }));
    const instant = fc.integer({ min: 0, max: 1.5 * DAY });
    fc.assert(
      fc.property(
        fc.array(uv, { minLength: 24, maxLength: 24 }),
        uv,
        instant,
        instant,
        (day, reading, from, ahead) => {
          const now = at('00:00') + from;
          const outlook = outlookOf(day, { current: { at: now, uv: reading } });
          const face = widgetFaceAt(timelineOf(outlook, now), now + ahead);
          const inApp = uvAt(outlook.curve, now + ahead);
          if (face) expect(face.uv).toBeGreaterThanOrEqual(inApp ?? Infinity);
        },
      ),
    );
  });
});
