import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildOutlook, DAY, draftPlan, HOUR, planSchema } from '..';
import { brief, daysOf, factsOf, logged, PLAN } from '../../test/plans';
import { at, BEACH, hhmm, outlookOf } from '../../test/samples';

const states = (days) => days.map(({ state }) => state);
const lengths = (days) => days.flatMap(({ session }) => session?.minutes ?? []);
const total = (profile) => lengths(daysOf({ profile })).reduce((sum, each) => sum + each);
const steady = (uv, options) => outlookOf(uv, { days: 15, ...options });
const seasoned = [-12, -10, -8, -6, -4].map((day) => logged(day));

afterEach(() => vi.unstubAllEnvs());

describe('minutes', () => {
  test.each([
    [6, 18, 16],
    [3, 36, 32],
    [5, 22, 20],
  ])('at steady UV %d no day passes %d', (uv, safe, longest) => {
    const planned = lengths(daysOf({ outlook: steady(uv), profile: { goalShade: 5 }, sessions: seasoned }));
    expect(Math.max(...planned)).toBe(longest);
    expect(planned.filter((minutes) => minutes > safe)).toEqual([]);
  });

  test('build up gently and level off', () => {
    expect(lengths(daysOf({ outlook: steady(3) }))).toEqual([13, 15, 18, 20, 23, 25, 25, 25, 25, 25]);
  });

  test('allow for the clouds clearing', () => {
    expect(lengths(daysOf({ outlook: steady(3, { uvClear: 8 }) })).at(-1)).toBe(13);
  });

  test.each([
    ['skinType', [1, 2, 3, 4, 5, 6], {}],
    ['skinType', [1, 2, 3, 4, 5, 6], { defaultSpf: 30 }],
    ['defaultSpf', [0, 15, 30, 50], {}],
    ['goalShade', [1, 2, 3, 4, 5], {}],
    ['goalShade', [1, 2, 3, 4, 5], { defaultSpf: 30 }],
  ])('rise with each step of %s %j, given %j', (key, values, others) => {
    const totals = values.map((value) => total({ ...others, [key]: value }));
    expect(totals).toEqual([...new Set(totals)].sort((a, b) => a - b));
  });

  test('ease off while the latest rated shade meets the goal', () => {
    const sessions = [logged(-9, { shade: 2 }), logged(-5, { shade: 3 }), logged(-3)];
    const days = daysOf({ outlook: steady(3), sessions });
    expect(days.slice(0, 4).map(brief)).toEqual(['06:00 11', 'rest', '06:00 11', 'rest']);
    expect(daysOf({ outlook: steady(3), sessions: [...sessions, logged(-2, { shade: 2 })] })[0].minutes).toBe(
      23,
    );
  });

  test('stay short and level for the goal Natural', () => {
    expect(lengths(daysOf({ outlook: steady(3), profile: { goalShade: 1 } }))).toEqual(Array(7).fill(7));
  });

  test('do not step up over missed days', () => {
    const days = daysOf({ outlook: steady(3), now: at('06:00', '2027-06-18') });
    expect(days.slice(0, 4).map(brief)).toEqual(['skipped', 'skipped', 'skipped', '06:00 13']);
  });

  test("give way to today's earlier dose, and only today", () => {
    const after = (doseTodayJm2) =>
      daysOf({ outlook: steady(3), doseTodayJm2 })
        .slice(0, 2)
        .map(brief);
    expect(after(20)).toEqual(['06:00 8', '06:00 15']);
    expect(after(90)).toEqual(['enough', '06:00 13']);
  });
});

describe('rest days', () => {
  const live = { type: 'sun', date: '2027-06-15', startAt: at('05:55') };
  test.each([
    ['planned days', {}, 'open open rest open'],
    ['two logged days', { sessions: [logged(-2), logged(-1)] }, 'rest open open rest'],
    ['a sunbed', { sessions: [logged(-1, { type: 'sunbed' })] }, 'open rest open open'],
    ['a live session', { sessions: [logged(-1)], live }, 'live rest open open'],
    [
      'no time outside',
      { sessions: [logged(-1, { type: 'outside' })], live: { ...live, type: 'outside' } },
      'open open rest open',
    ],
    ['a session on a rest day', { sessions: [logged(-2), logged(-1), logged(0)] }, 'done rest open open'],
    [
      'a session dated tomorrow by a flight west',
      { sessions: [logged(-1), logged(1)] },
      'rest done open rest',
    ],
  ])('count %s', (_, facts, expected) => {
    expect(states(daysOf(facts)).slice(0, 4).join(' ')).toBe(expected);
  });

  test('move when a day is skipped', () => {
    expect(
      states(daysOf({}, { skipped: ['2027-06-16'] }))
        .slice(0, 5)
        .join(' '),
    ).toBe('open skipped open open rest');
  });

  test("a done day adds up the day's sessions", () => {
    expect(daysOf({ sessions: [logged(0), logged(0)] })[0]).toMatchObject({ state: 'done', minutes: 20 });
  });
});

describe('days and times', () => {
  test('only preferred weekdays are planned', () => {
    const planned = daysOf({}, { weekdays: [6, 7] }).filter(({ session }) => session);
    expect(planned.map(({ date }) => date.slice(8))).toEqual(['19', '20', '26', '27']);
  });

  test.each([
    [['morning'], '06:00', '09:00', null],
    [['afternoon'], '06:00', '15:30', null],
    [['midday'], '06:00', '10:20', 'too-strong'],
    [['midday', 'afternoon'], '06:00', '15:30', null],
    [['evening'], '06:00', '16:45', 'too-weak'],
    [['morning'], '09:42', '09:42', null],
    [['morning'], '10:28', '15:30', 'too-strong'],
    [['morning'], '12:00', '15:30', 'past'],
  ])('%j, asked at %s, starts at %s (moved: %s)', (times, time, start, moved) => {
    const { session } = daysOf({ now: at(time) }, { times })[0];
    expect([hhmm(session.from), session.moved]).toEqual([start, moved]);
  });

  test('a brief tropical window cuts the session short', () => {
    const uv = [0, 0, 0, 0, 0, 0, 0, 1, 3, 9, 12, 14, 15, 14, 12, 9, 3, 1, 0, 0, 0, 0, 0, 0];
    expect(brief(daysOf({ uv, profile: { skinType: 6, defaultSpf: 50 } })[0])).toBe('08:00 30');
  });

  test('a day that is never in range has no session', () => {
    expect(daysOf({ uv: 9 })[0].state).toBe('too-strong');
  });

  test('a plan made after the last window starts tomorrow', () => {
    const start = (time) => draftPlan(PLAN, factsOf({ now: at(time) })).startDate;
    expect([start('16:00'), start('16:58'), start('22:00')]).toEqual([
      '2027-06-15',
      '2027-06-16',
      '2027-06-16',
    ]);
  });

  test('a schedule needs a day and a time', () => {
    const { error } = planSchema.safeParse({ ...PLAN, weekdays: [], times: [] });
    expect(error.issues.map(({ message }) => message)).toEqual([
      'Choose at least one day.',
      'Choose at least one time.',
    ]);
  });
});

describe('places', () => {
  test('days past the forecast are estimates from the clear-sky model', () => {
    const days = daysOf({ uv: 1 });
    expect(days.map(({ estimate }) => estimate)).toEqual([...Array(7).fill(false), ...Array(7).fill(true)]);
    expect(states(days).slice(5, 10).join(' ')).toBe('too-weak too-weak open open rest');
    expect(brief(days[7])).toMatch(/^08:[0-3]\d 1\d$/);
  });

  test('a winter at 60 degrees has no session, and says why', () => {
    const days = daysOf({ uv: 0.2, place: { lat: -60, lon: 0 }, now: at('06:00', '2027-06-17') });
    expect(new Set(states(days))).toEqual(new Set(['too-weak']));
    expect(days[3].tip).toMatch(/vitamin D/);
  });

  test('a place in another zone keeps its own days and hours', () => {
    const brisbane = {
      place: { lat: -27.47, lon: 153.03 },
      outlook: outlookOf(BEACH, { days: 7, offsetHours: 10 }),
      now: at('22:00'),
    };
    expect(draftPlan(PLAN, factsOf(brisbane)).startDate).toBe('2027-06-16');
    expect(daysOf(brisbane)[1].session.from).toBe(at('23:00'));
    const sessions = [logged(0, { startAt: at('23:00'), endAt: at('23:10') })];
    expect(states(daysOf({ ...brisbane, now: at('23:30'), sessions })).slice(0, 2)).toEqual([
      'skipped',
      'done',
    ]);
  });

  test('a clock change past the forecast moves the hours with it', () => {
    vi.stubEnv('TZ', 'Europe/London');
    const june = outlookOf(BEACH, { days: 7, offsetHours: 1 });
    const hourly = june.hourly.map((hour) => ({
      ...hour,
      at: hour.at + 128 * DAY,
      time: new Date(hour.at + 128 * DAY + HOUR).toISOString().slice(0, 16),
    }));
    const facts = { outlook: buildOutlook({ ...june, hourly }), now: at('06:00', '2027-10-21') };
    const days = daysOf(facts, { startDate: '2027-10-21' });
    expect(days.slice(9, 11).map(({ date, offset }) => [date, offset])).toEqual([
      ['2027-10-30', HOUR],
      ['2027-10-31', 0],
    ]);
  });
});

test('tips suit the day', () => {
  expect(daysOf({ outlook: steady(4, { tempC: 31 }) })[0].tip).toMatch(/hot. Drink water/);
  const days = daysOf({ profile: { defaultSpf: 30 } });
  expect(days[2].tip).toMatch(/after-sun/);
  expect(days.some(({ tip, minutes }) => /shade break halfway/.test(tip) && minutes > 30)).toBe(true);
  expect(daysOf().filter(({ tip }) => /halfway|your sunscreen/.test(tip))).toEqual([]);
});
