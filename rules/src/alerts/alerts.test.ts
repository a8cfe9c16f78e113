import { describe, expect, test } from 'vitest';
import {
  afterApplying,
  afterSwimming,
  alertKind,
  endSession,
  ledgerAfter,
  pauseSession,
  reapplyDue,
  settle,
  todaysSunscreen,
  wantedAlerts,
} from '..';
import { at, BEACH, hhmm, outlookOf, PROFILE, startAt } from '../../test/samples';

const NO_TOGGLES = { window: false, turn: false, reapply: false, highUv: false, water: false };
const NOTHING = {
  profile: PROFILE,
  outlook: null,
  session: null,
  sunscreen: null,
  ledger: {},
  doseTodayJm2: 0,
  hour12: false,
};
const wanted = (time, facts) => wantedAlerts({ ...NOTHING, now: at(time), ...facts });
const list = (time, facts) =>
  wanted(time, facts).map(({ covers, at: when }) => `${covers.map(alertKind).join('+')} ${hhmm(when)}`);

describe('a session', () => {
  const session = startAt('10:00', outlookOf(6));

  test('has its turns, its end, and the 80 % warning for someone who stays out', () => {
    expect(list('10:00', { session })).toEqual([
      'turn 10:05',
      'turn 10:10',
      'turn 10:15',
      'go-inside 10:18',
      'head-inside 10:22',
    ]);
  });

  test('keeps both alerts to go inside with every toggle off', () => {
    expect(list('10:00', { session, profile: { ...PROFILE, alerts: NO_TOGGLES } })).toEqual([
      'go-inside 10:18',
      'head-inside 10:22',
    ]);
  });

  test('keeps the 80 % warning after zero, until the summary is opened', () => {
    const over = settle(session, at('10:20'));
    expect(list('10:20', { session: over })).toEqual(['head-inside 10:22']);
    expect(list('10:20', { session: { ...over, reviewed: true } })).toEqual([]);
  });

  test('has none once paused or ended by hand', () => {
    expect(list('10:03', { session: pauseSession(session, at('10:03')) })).toEqual([]);
    expect(list('10:03', { session: endSession(session, at('10:03')) })).toEqual([]);
  });

  test("never borrows tomorrow's sun for the 80 % warning", () => {
    expect(
      list('18:00', { session: startAt('18:00', outlookOf(BEACH), { turns: false, minutes: 30 }) }),
    ).toEqual(['go-inside 18:30']);
  });

  test('is warned when it runs into UV 8, in one alert with the daily one', () => {
    const outlook = outlookOf(BEACH, { days: 1 });
    expect(list('10:45', { outlook, session: startAt('10:45', outlook, { spf: 50 }) })).toContain(
      'strong-uv+high-uv 11:28',
    );
  });

  test('has water breaks only past 30 minutes, and more often in heat', () => {
    const water = (minutes, tempC) =>
      list('10:00', {
        session: startAt('10:00', outlookOf(4, { tempC }), { spf: 30, turns: false, minutes }),
      }).filter((alert) => alert.startsWith('water'));
    expect(water(30, 35)).toEqual([]);
    expect(water(90, 22)).toEqual(['water 10:30', 'water 11:00']);
    expect(water(90, 32)).toEqual(['water 10:20', 'water 10:40', 'water 11:00', 'water 11:20']);
  });
});

describe('alerts within two minutes', () => {
  const session = startAt('10:00', outlookOf(4), { spf: 30 });
  const facts = { session, sunscreen: afterApplying(null, at('08:32')) };

  test('become one at the earlier time, which says all three things', () => {
    expect(wanted('10:00', facts)[0]).toMatchObject({
      at: at('10:30'),
      title: 'Reapply sunscreen',
      body: 'Your last layer is wearing off. Turn over. Have some water.',
    });
  });

  test('do not come again once that one has arrived', () => {
    const ledger = ledgerAfter({}, wanted('10:00', facts), at('10:00'));
    expect(list('10:30:20', { ...facts, ledger })[0]).toBe('turn+water 11:00');
  });

  test('never move or hide the end of a countdown', () => {
    const short = startAt('10:00', outlookOf(BEACH), { skinType: 1 });
    expect(list('10:11', { session: short, ledger: { 'go-inside:s': at('10:10') } })).toEqual([
      'go-inside 10:17',
      'head-inside 10:20',
    ]);
  });
});

describe('sunscreen', () => {
  const applied = afterApplying(null, at('10:00'));

  test('is due at the earlier of the interval and 40 minutes after the first swim', () => {
    const due = (...swims) =>
      hhmm(reapplyDue(swims.map((time) => at(time)).reduce(afterSwimming, applied), 120));
    expect([due(), due('10:30'), due('10:30', '11:00'), due('11:50')]).toEqual([
      '12:00',
      '11:10',
      '11:10',
      '12:00',
    ]);
    expect(hhmm(reapplyDue(afterSwimming(null, at('10:00')), 120))).toBe('10:40');
  });

  test('belongs to the day', () => {
    expect(todaysSunscreen(applied, at('23:00'))).toBe(applied);
    expect(todaysSunscreen(applied, at('09:00', '2027-06-16'))).toBeNull();
  });

  test('without a session, reminds until the sun is gone', () => {
    const facts = {
      outlook: outlookOf(BEACH),
      profile: { ...PROFILE, alerts: { ...NO_TOGGLES, reapply: true } },
    };
    const from = (time, reminders) =>
      list(time, { ...facts, sunscreen: { ...afterApplying(null, at(time)), reminders } });
    expect(from('14:00', 'all-day')).toEqual(['reapply 16:00', 'reapply 18:00']);
    expect(from('14:00', 'once')).toEqual(['reapply 16:00']);
    expect([...from('14:00', 'stopped'), ...from('19:00', 'all-day'), ...from('22:00', 'all-day')]).toEqual(
      [],
    );
  });
});

describe('daily alerts', () => {
  const outlook = outlookOf(BEACH);

  test('are set ahead for each cached day', () => {
    expect(list('07:00', { outlook })).toEqual([
      'window 09:00',
      'high-uv 11:28',
      'window 09:00',
      'high-uv 11:28',
    ]);
  });

  test('come once a day', () => {
    const ledger = ledgerAfter({}, wanted('07:00', { outlook }), at('07:00'));
    expect(wanted('13:00', { outlook, ledger }).map(({ id }) => id)).toEqual([
      'window:2027-06-16',
      'high-uv:2027-06-16',
    ]);
  });

  test("do not invite out someone who has had today's sun", () => {
    expect(list('07:00', { outlook, doseTodayJm2: 162 })).toEqual([
      'high-uv 11:28',
      'window 09:00',
      'high-uv 11:28',
    ]);
  });

  test('warn at once when UV is first seen at 8 or more, and not in the evening', () => {
    const today = outlookOf(BEACH, { days: 1 });
    expect(list('13:00', { outlook: today })).toEqual(['high-uv 13:00', 'window 15:30']);
    expect(list('22:00', { outlook: today })).toEqual([]);
  });
});

test("at most 48 are pending, and a session's come first", () => {
  const outlook = outlookOf(
    BEACH.map((uv) => uv + 1),
    { days: 7, tempC: 35 },
  );
  const session = startAt('00:10', outlook, { type: 'outside', spf: 50 });
  const kinds = list('00:10', {
    outlook,
    session,
    sunscreen: afterApplying(null, at('00:00')),
    profile: { ...PROFILE, reapplyMin: 30 },
  });
  expect(kinds).toHaveLength(48);
  expect(kinds.filter((alert) => /^(half-dose|head-inside)/.test(alert))).toHaveLength(2);
  expect(kinds.filter((alert) => /^(window|high-uv)/.test(alert))).toEqual([]);
});

describe('time outside after earlier sun', () => {
  const profile = { ...PROFILE, alerts: NO_TOGGLES };

  test('warns at 95 % of MED when it starts above 80 %', () => {
    // 207.5 J/m² is 83 % for type II, and UV 4 adds 6 J/m² a minute.
    const session = startAt('10:00', outlookOf(4), { type: 'outside', doseJm2: 207.5 });
    expect(wanted('10:00', { session, profile })).toMatchObject([
      { at: at('10:05'), title: 'Head inside now', body: expect.stringContaining('about to burn') },
    ]);
  });

  test('warns only at 80 % when it starts between 50 % and 80 %', () => {
    const session = startAt('10:00', outlookOf(4), { type: 'outside', doseJm2: 170 });
    expect(list('10:00', { session, profile })).toEqual(['head-inside 10:05']);
  });
});
