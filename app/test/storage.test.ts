import { sessionMinutes } from '@apricate/rules';
import { afterEach, expect, test, vi } from 'vitest';
import { sessionKey } from '@/stores/log.store';
import { SaveError } from '@/stores/records';
import { sampleHistory } from '../../dev/stand-ins/sample-history';
import { at, openPhone } from './harness';

afterEach(() => vi.unstubAllEnvs());

const history = (count) =>
  Object.fromEntries(
    sampleHistory({ count, seed: 1, now: at('10:00') }).map((each) => [sessionKey(each), each]),
  );
const sunIu = (phone, date) => phone.stores.session.totals(date, phone.world.now).vitDIu;
const logged = ({ stores: { log } }) => log.getState().flatMap((key) => log.read(key) ?? []);

/** Type II under a steady UV 6 makes 120 IU a minute. */
async function sunbathe(phone, minutes) {
  expect(phone.stores.session.start({ type: 'sun', spf: 0, turns: false })).toBeNull();
  await phone.wait(minutes);
  phone.stores.session.end();
  await phone.settle();
}

test('among 5,000 sessions, a launch reads two days and a save writes one record', async () => {
  const phone = await openPhone({ records: history(5000) });
  const get = vi.spyOn(phone.ports.storage, 'get');
  await phone.restart();
  await sunbathe(phone, 10);
  phone.writes.length = 0;
  phone.stores.session.save();
  expect(phone.writes).toEqual([expect.stringMatching(/^session\/2027-06-15\//)]);
  expect(phone.stores.log.getState()).toHaveLength(5001);
  expect(get.mock.calls.filter(([key]) => key.startsWith('session/')).length).toBeLessThanOrEqual(3);
});

test("5,000 sample sessions fit in a browser's 5 MB, at two bytes a character", () => {
  expect(2 * JSON.stringify(history(5000)).length).toBeLessThan(5e6);
});

test.each([
  ['cut off', (text) => text.slice(0, 50)],
  ['of the wrong shape', (text) => text.replace(/"spf":\d+/, '"spf":"lots"')],
])('a session that is %s is set aside and kept, and the rest opens', async (_, damage) => {
  const records = history(5);
  const [key] = Object.keys(records);
  const text = damage(JSON.stringify(records[key]));
  const phone = await openPhone({ records: { ...records, [key]: text } });
  expect(logged(phone)).toEqual(Object.values(records).slice(1));
  await phone.restart();
  expect(phone.stores.log.getState()).toHaveLength(4);
  expect(phone.disk.get(`unreadable/${key}/1`)).toBe(text);
});

test('a damaged profile asks for onboarding again and costs no history', async () => {
  const phone = await openPhone({ records: { ...history(5), profile: '{"skinType":' } });
  expect(phone.stores.profile.getState()).toBeNull();
  expect(logged(phone)).toHaveLength(5);
});

test('a failed write keeps the session and its note until there is room', async () => {
  const phone = await openPhone();
  await sunbathe(phone, 10);
  phone.stores.session.amend({ note: 'Warm ☀️' });
  phone.world.storageFull = true;
  expect(phone.stores.session.save).toThrow(SaveError);
  expect(() => phone.stores.vitaminD.adjust('2027-06-15', 400)).toThrow(SaveError);
  expect(logged(phone)).toEqual([]);
  expect(phone.stores.vitaminD.manualIu('2027-06-15')).toBe(0);
  phone.world.storageFull = false;
  await phone.restart();
  phone.stores.session.save();
  expect(logged(phone)).toMatchObject([{ note: 'Warm ☀️', vitDIu: 1200 }]);
});

test('adjustments add up by day and outlive a restart', async () => {
  const phone = await openPhone();
  for (const iu of [1000, -400]) phone.stores.vitaminD.adjust('2027-06-15', iu);
  await phone.restart();
  expect(['2027-06-15', '2027-06-16'].map(phone.stores.vitaminD.manualIu)).toEqual([600, 0]);
});

test('a session over midnight is split between the days, and deleting it clears both', async () => {
  const phone = await openPhone({ time: at('23:56') });
  const bothDays = () => [sunIu(phone, '2027-06-15'), sunIu(phone, '2027-06-16')];
  await sunbathe(phone, 10);
  phone.stores.session.save();
  await phone.restart();
  expect(bothDays()).toEqual([480, 720]);
  phone.stores.log.remove(logged(phone)[0]);
  expect(bothDays()).toEqual([0, 0]);
});

test.each([
  ['forward', '2027-03-28', '21:56', '2027-03-29'],
  ['back', '2027-10-31', '22:56', '2027-11-01'],
])(
  'on the day the clocks go %s, lengths are real and the day ends at midnight',
  async (_, date, late, next) => {
    vi.stubEnv('TZ', 'Europe/Madrid');
    const phone = await openPhone({ time: at('00:57', date) });
    await sunbathe(phone, 6);
    await phone.wait((at(late, date) - phone.world.now) / 60_000);
    await sunbathe(phone, 10);
    phone.stores.session.save();
    expect(logged(phone).map(sessionMinutes)).toEqual([10, 6]);
    expect([sunIu(phone, date), sunIu(phone, next)]).toEqual([720 + 480, 720]);
  },
);

test('a session keeps its date after a flight back across the date line', async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const phone = await openPhone({ time: at('22:00') });
  await sunbathe(phone, 10);
  phone.stores.session.save();
  await phone.kill();
  await phone.wait(9 * 60);
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  await phone.restart();
  await sunbathe(phone, 5);
  phone.stores.session.save();
  expect(logged(phone).map(({ date }) => date)).toEqual(['2027-06-16', '2027-06-15']);
  expect([sunIu(phone, '2027-06-15'), sunIu(phone, '2027-06-16')]).toEqual([600, 1200]);
});
