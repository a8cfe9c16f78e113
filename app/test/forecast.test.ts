import { uvAt } from '@apricate/rules';
import { expect, test } from 'vitest';
import { selectedPlace } from '@/stores/places.store';
import { at, BEACH, DAKAR, openPhone } from './harness';

const BRISBANE = { id: 'b', name: 'Brisbane', area: 'Australia', lat: -27.47, lon: 153.03, isCurrent: false };
const placeOf = (phone) => selectedPlace(phone.stores.places.getState());
const outlookOn = (phone) => phone.stores.forecasts.outlook(placeOf(phone));
const uvOn = (phone) => uvAt(outlookOn(phone)?.curve ?? [], phone.world.now);

test('opening reads the forecast only when the cache is 30 minutes old', async () => {
  const phone = await openPhone();
  for (const [minutes, reads] of [
    [29, 1],
    [1, 2],
  ]) {
    await phone.kill();
    await phone.wait(minutes);
    await phone.restart();
    expect(phone.reads).toHaveLength(reads);
  }
});

test('a session re-reads every 15 minutes', async () => {
  const phone = await openPhone();
  phone.stores.session.start({ type: 'sun', spf: 30, turns: false });
  for (let minute = 0; minute < 46; minute += 1) await phone.wait(1);
  expect(phone.reads.map((read) => read.at)).toEqual(
    ['10:00', '10:15', '10:30', '10:45'].map((time) => at(time)),
  );
});

test('offline, the cached curve moves on and blocks a start at UV 10', async () => {
  const phone = await openPhone({ time: at('08:00'), weather: { uv: BEACH } });
  phone.world.offline = true;
  await phone.wait(300);
  await phone.restart();
  expect([uvOn(phone), outlookOn(phone).fetchedAt]).toEqual([10, at('08:00')]);
  expect(phone.stores.session.start({ type: 'sun', spf: 0, turns: false })).toBe('too-strong');
});

test('a reply with no UV never replaces a good cache', async () => {
  const phone = await openPhone();
  phone.world.weather = { uv: [] };
  await phone.wait(31);
  expect([uvOn(phone), phone.stores.forecasts.getState().current.fault]).toEqual([6, 'failed']);
});

test('a refresh that drops the peak to 2 withdraws the alerts', async () => {
  const phone = await openPhone({ time: at('07:00'), weather: { uv: BEACH } });
  expect(phone.alerts()).toEqual(['window 09:00', 'high-uv 11:28']);
  phone.world.weather = { uv: BEACH.map((uv) => uv / 5) };
  await phone.wait(31);
  expect(phone.inbox.getState().pending).toEqual([]);
});

test("after a flight with no data, home's UV is not shown, but a place saved ahead is", async () => {
  const phone = await openPhone({ weather: { uv: 2 } });
  phone.world.weather = { uv: 11 };
  phone.stores.places.add(BRISBANE);
  await phone.stores.forecasts.refresh(BRISBANE);
  Object.assign(phone.world, { offline: true, position: { lat: 1.35, lon: 103.99 } });
  await phone.restart();
  expect(uvOn(phone)).toBeNull();
  phone.world.position = { lat: -27.38, lon: 153.12 };
  await phone.restart();
  expect(uvOn(phone)).toBe(11);
});

test('a position is rounded before it is kept or sent', async () => {
  const phone = await openPhone();
  phone.world.position = { lat: 15.123456, lon: -16.987654 };
  await phone.restart();
  expect(phone.reads.at(-1)).toMatchObject({ lat: 15.12, lon: -16.99 });
  expect([...phone.disk.values()].join()).not.toContain('15.123');
});

test('a position that fails keeps the last one, and a refusal leaves manual places only', async () => {
  const phone = await openPhone();
  phone.world.position = null;
  await phone.restart();
  expect(placeOf(phone)).toMatchObject(DAKAR);
  phone.world.location = 'denied';
  await phone.restart();
  expect([placeOf(phone), phone.disk.has('forecast/current')]).toEqual([null, false]);
});
