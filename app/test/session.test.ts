import { elapsedMs, HOUR, MINUTE } from '@apricate/rules';
import { expect, test, vi } from 'vitest';
import { at, openPhone } from './harness';

const SUN = { type: 'sun', spf: 0, turns: true };

async function running(wish, options) {
  const phone = await openPhone(options);
  phone.stores.session.start({ ...SUN, ...wish });
  await phone.settle();
  return phone;
}

test('with the app killed, every alert arrives and the session is there afterwards', async () => {
  const phone = await running();
  await phone.kill();
  await phone.wait(60);
  await phone.restart();
  expect(phone.alerts('arrived')).toEqual([
    'turn 10:05',
    'turn 10:10',
    'turn 10:15',
    'go-inside 10:18',
    'head-inside 10:22',
  ]);
  expect(phone.stores.session.getState().end).toEqual({ at: at('10:18'), by: 'countdown' });
});

test('a tick writes nothing and schedules nothing', async () => {
  const phone = await running();
  const calls = ['schedule', 'cancel', 'pending'].map((name) => vi.spyOn(phone.ports.notifier, name));
  phone.writes.length = 0;
  for (let second = 0; second < 400; second += 1) await phone.wait(1 / 60);
  expect([phone.writes, calls.flatMap((spy) => spy.mock.calls)]).toEqual([[], []]);
});

test('an alert that is on its way is not cancelled as the session ends', async () => {
  const phone = await running();
  // The system is a moment late.
  phone.world.now = at('10:18:01');
  phone.stores.clock.tick();
  await phone.settle();
  expect(phone.alerts('pending', /go-inside/)).toEqual(['go-inside 10:18']);
});

test('an ended session counts until it is discarded, and is saved by the next start', async () => {
  const phone = await running();
  const { session, log } = phone.stores;
  await phone.wait(10);
  session.end();
  session.start(SUN);
  expect([session.getState().safeMin, log.getState().length]).toEqual([8, 1]);
  await phone.wait(30);
  expect(session.start(SUN)).toBe('used-up');
  session.discard();
  expect(session.start(SUN)).toBeNull();
});

test("the reapply clock carries across the day's sessions, and does not start without sunscreen", async () => {
  expect((await running()).alerts('pending', /reapply/)).toEqual([]);
  const phone = await running({ spf: 30, minutes: 15 });
  await phone.wait(70);
  phone.stores.session.start({ ...SUN, spf: 30, turns: false });
  await phone.settle();
  expect(phone.alerts('pending', /reapply/)).toEqual(['reapply 12:00']);
});

test('a clock set back moves the countdown and its alerts with it', async () => {
  const phone = await running({ spf: 15, turns: false, minutes: 30 });
  await phone.wait(10);
  phone.world.now -= HOUR;
  await phone.wait(1);
  expect(elapsedMs(phone.stores.session.getState(), phone.world.now)).toBe(11 * MINUTE);
  expect(phone.alerts('pending', /go-inside|reapply/)).toEqual(['go-inside 09:30', 'reapply 11:00']);
});

test('a clock set back while the app is closed takes no time off what it had seen', async () => {
  const phone = await running();
  await phone.wait(10);
  await phone.setActive(false);
  await phone.kill();
  phone.world.now -= HOUR;
  await phone.restart();
  expect(phone.alerts('pending', /go-inside/)).toEqual(['go-inside 09:18']);
});

test('a failure to schedule is reported, and mended by itself', async () => {
  const phone = await openPhone();
  phone.inbox.setState({ failing: true });
  phone.stores.session.start(SUN);
  await phone.settle();
  expect(phone.stores.alerts.getState().failed).toBe(true);
  phone.inbox.setState({ failing: false });
  await phone.wait(1);
  expect([phone.stores.alerts.getState().failed, phone.alerts().length]).toEqual([false, 5]);
});

test('a permission changed in system settings is noticed on return', async () => {
  const phone = await running();
  for (const [permission, pending] of [
    ['denied', 0],
    ['granted', 5],
  ]) {
    await phone.setActive(false);
    phone.inbox.setState({ permission });
    await phone.setActive(true);
    expect([phone.stores.alerts.getState().permission, phone.alerts().length]).toEqual([permission, pending]);
  }
});

test('on a full phone the countdown and its alerts go on, and are stored once there is room', async () => {
  const phone = await openPhone();
  phone.world.storageFull = true;
  phone.stores.session.start(SUN);
  await phone.settle();
  expect(phone.alerts('pending', /go-inside/)).toEqual(['go-inside 10:18']);
  expect(phone.stores.records.unsaved.getState()).toHaveProperty('live-session');
  phone.world.storageFull = false;
  await phone.setActive(false);
  await phone.restart();
  expect(phone.stores.session.getState().safeMin).toBe(18);
});
