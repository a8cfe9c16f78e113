import { beginSession, buildOutlook, HOUR, prepareStart } from '../src';

/** A clear summer day, hour by hour from midnight. */
export const BEACH = [0, 0, 0, 0, 0, 0, 0, 0.3, 1, 3, 5, 7, 9, 10, 9, 7, 5, 3, 1, 0.3, 0, 0, 0, 0];

/** A time in UTC on the tests' usual day, Tuesday 15 June 2027. */
export const at = (time, date = '2027-06-15') => Date.parse(`${date}T${time}Z`);
export const hhmm = (instant) => new Date(instant).toISOString().slice(11, 16);

export const PROFILE = {
  skinType: 2,
  goalShade: 3,
  defaultSpf: 0,
  vitDGoalIu: 1000,
  reapplyMin: 120,
  unitsTemp: 'C',
  disclaimerAcceptedAt: at('09:00', '2027-05-01'),
  alerts: { window: true, turn: true, reapply: true, highUv: true, water: true },
};

/** `uv` and `uvClear` are one value for all hours, or 24 for each day. */
export function outlookOf(uv, { uvClear = uv, days = 2, tempC = 22, offsetHours = 0, current = {} } = {}) {
  const pick = (values, hour) => (Array.isArray(values) ? values[hour % 24] : values);
  const hourly = Array.from({ length: days * 24 }, (_, hour) => ({
    time: new Date(at('00:00') + hour * HOUR).toISOString().slice(0, 16),
    at: at('00:00') + (hour - offsetHours) * HOUR,
    uv: pick(uv, hour),
    uvClear: pick(uvClear, hour),
    cloudPct: 0,
    tempC,
  }));
  return buildOutlook({
    hourly,
    current: { at: at('00:00'), uv: null, tempC, cloudPct: 0, ...current },
    timezone: 'UTC',
    fetchedAt: at('00:00'),
    source: 'Test',
  });
}

/** A session as the app would start it, or the reason why it would not. Type II and no sunscreen by default. */
export function startAt(time, outlook, { skinType = 2, doseJm2 = 0, sunbedMin = 0, ...wish } = {}) {
  const facts = { now: at(time), skinType, outlook, place: null, today: { doseJm2, sunbedMin, vitDIu: 0 } };
  const start = prepareStart({ type: 'sun', spf: 0, turns: true, ...wish }, facts);
  return typeof start === 'string' ? start : beginSession({ ...start, id: 's' });
}
