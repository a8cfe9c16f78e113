import { alertKind, elapsedMs, MED_JM2, MINUTE, plannedEnd, sessionState, summarise } from '@apricate/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alertsWantedBy } from '@/effects/alerts.effect';
import { selectedPlace } from '@/stores/places.store';
import { at, BEACH, openPhone } from './harness';

const MOVES = {
  start: (phone, n) =>
    phone.stores.session.start({ type: n % 5 ? 'sun' : 'outside', spf: [0, 15, 30][n % 3], turns: true }),
  pause: (phone) => phone.stores.session.pause(),
  resume: (phone) => phone.stores.session.resume(),
  swim: (phone) => phone.stores.sunscreen.swim(),
  reapply: (phone) => phone.stores.session.reapply(),
  wait: (phone, n) => phone.wait(n / 7),
  'wait long': (phone, n) => phone.wait(n),
  restart: (phone) => phone.restart(),
  're-read'(phone, n) {
    phone.world.weather = { uv: BEACH.map((uv) => (uv * (n + 10)) / 70), uvClear: BEACH };
    return phone.stores.forecasts.refresh(selectedPlace(phone.stores.places.getState()), 0);
  },
  'edit the profile': ({ stores: { profile } }, n) =>
    profile.save({ ...profile.getState(), skinType: 1 + (n % 6) }),
  'change the clock'(phone, n) {
    phone.world.now += (n - 70) * MINUTE;
    return phone.wait(0);
  },
};

const move = fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.noBias(fc.nat(100)));

function checkCountdown(before, session, now) {
  const soFar = summarise(session, now);
  if (before?.id === session.id) {
    expect(elapsedMs(session, now)).toBeGreaterThanOrEqual(before.elapsed);
    expect(session.limitMs ?? 0).toBeLessThanOrEqual(before.limitMs ?? 0);
  }
  if (session.type !== 'sun') return;
  expect(soFar.endAt - soFar.startAt - soFar.pausedMs).toBeLessThanOrEqual(session.safeMin * MINUTE);
  if (sessionState(session) !== 'running') return;
  const doseAtZero = session.priorDoseJm2 + summarise(session, plannedEnd(session)).doseJm2;
  expect(doseAtZero).toBeLessThanOrEqual(0.72 * MED_JM2[session.skinType] + 0.01);
}

function checkAlerts({ stores, inbox, world: { now } }, session) {
  const { pending } = inbox.getState();
  const timesOf = (...kinds) =>
    pending.filter(({ id }) => kinds.includes(alertKind(id))).map((alert) => alert.at);
  const isRunning = sessionState(session) === 'running';
  expect(timesOf('go-inside')).toEqual(isRunning && session.type === 'sun' ? [plannedEnd(session)] : []);
  expect(
    timesOf('turn', 'water', 'strong-uv').filter((when) => !isRunning || when >= plannedEnd(session)),
  ).toEqual([]);
  expect(pending.length).toBeLessThanOrEqual(48);
  const wanted = alertsWantedBy(stores, now);
  expect(pending.map(({ id, at: when }) => [id, when])).toEqual(wanted.map(({ id, at: when }) => [id, when]));
}

test('no order of events takes a countdown past its limits or leaves a stale alert', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(14), fc.array(move, { minLength: 10, maxLength: 40 }), async (first, moves) => {
      const phone = await openPhone({ time: at('08:30'), weather: { uv: BEACH } });
      let before;
      for (const [name, n] of [['start', first], ...moves]) {
        await MOVES[name](phone, n);
        await phone.settle();
        const session = phone.stores.session.getState();
        checkCountdown(before, session, phone.world.now);
        checkAlerts(phone, session);
        before = { ...session, elapsed: elapsedMs(session, phone.world.now) };
      }
      await phone.kill();
    }),
    { seed: Number(process.env.SEED ?? 20270615), numRuns: Number(process.env.RUNS ?? 60) },
  );
});
