import { readFileSync } from 'node:fs';
import { readBackup } from '@apricate/rules';
import { describe, expect, test } from 'vitest';
import { exportBackup, pickBackup, restoreBackup } from '@/stores/backup';
import { SaveError } from '@/stores/records';
import { openPhone, PROFILE } from './harness';

const fixture = (name) => readFileSync(new URL(`fixtures/format-1/${name}`, import.meta.url), 'utf8');
const RECORDS = JSON.parse(fixture('storage.json'));
const BACKUP = JSON.parse(fixture('backup.json'));
const TEXT = JSON.stringify(BACKUP);
const NOTHING = { profile: null, plan: null, places: [], sessions: [], scans: [], vitaminD: [] };
/** The note of what to undo, four sessions, two days of vitamin D, a scan, the plan, the places and the profile. */
const WRITES = Array.from({ length: 11 }, (_, index) => index);

async function exported(phone) {
  await exportBackup(phone.stores);
  return phone.ports.files.content;
}

function pick(phone, text) {
  phone.ports.files.content = text;
  return pickBackup(phone.stores);
}

/** Calls `during` in place of one write, counted from now. */
function interrupt({ ports: { storage } }, write, during) {
  const { set } = storage;
  let count = 0;
  storage.set = (key, value) => (count++ === write ? during() : set(key, value));
}

test('a backup carries everything to a new phone, and adds nothing when repeated', async () => {
  const text = await exported(await openPhone({ records: RECORDS }));
  const phone = await openPhone();
  await restoreBackup(phone.stores, (await pick(phone, text)).backup, true);
  await phone.restart();
  expect(JSON.parse(await exported(phone))).toEqual(JSON.parse(text));

  const before = new Map(phone.disk);
  const again = await pick(phone, text);
  expect(again.additions).toEqual(NOTHING);
  await restoreBackup(phone.stores, again.backup, true);
  expect(phone.disk).toEqual(before);
});

test('the entitlement, install id, consent and position stay out, and no file can bring them in', async () => {
  const text = await exported(await openPhone({ records: RECORDS }));
  expect(text).not.toMatch(/premium|entitlement|consent|"isCurrent":true/);
  expect(text).not.toContain(RECORDS['install-id']);
  const phone = await openPhone();
  const edited = { ...BACKUP, entitlement: JSON.parse(RECORDS.entitlement), unreadable: RECORDS };
  await restoreBackup(phone.stores, (await pick(phone, JSON.stringify(edited))).backup, true);
  expect([...phone.disk.keys()].join()).not.toMatch(/entitlement|consent/);
});

test('a preview changes nothing and leaves no copy of the file', async () => {
  const phone = await openPhone();
  const before = new Map(phone.disk);
  expect(await pick(phone, null)).toBeNull();
  expect((await pick(phone, TEXT)).additions.sessions).toHaveLength(4);
  expect(phone.disk).toEqual(before);
  expect(phone.ports.files.content).toBeNull();
});

test("where both have a record the phone's stays, and the profile changes only when chosen", async () => {
  const key = Object.keys(RECORDS).find((each) => each.startsWith('session/'));
  const own = {
    [key]: { ...JSON.parse(RECORDS[key]), note: 'Edited since' },
    'vitamin-d/2027-06-15': { date: '2027-06-15', manualIu: 50 },
    plan: { ...BACKUP.plan, id: 'newer' },
    profile: PROFILE,
  };
  const phone = await openPhone({ records: own });
  await restoreBackup(phone.stores, { ...BACKUP, sessions: [...BACKUP.sessions, ...BACKUP.sessions] }, false);
  expect(phone.stores.log.getState()).toHaveLength(4);
  for (const [name, value] of Object.entries(own)) expect(JSON.parse(phone.disk.get(name))).toEqual(value);
});

test('a running session goes on through a restore of its own backup, alerts and all', async () => {
  const phone = await openPhone({ records: RECORDS });
  const [live, alerts] = [phone.stores.session.getState(), phone.alerts()];
  await restoreBackup(phone.stores, BACKUP, true);
  await phone.settle();
  expect(phone.stores.session.getState()).toEqual({ ...live, end: null });
  expect(phone.stores.log.getState()).toHaveLength(3);
  expect(phone.alerts()).toEqual(alerts);
});

test.each(WRITES)('when write %i of a restore fails, nothing is restored', async (write) => {
  const phone = await openPhone();
  const before = new Map(phone.disk);
  interrupt(phone, write, () => {
    throw new Error('The storage is full.');
  });
  await expect(restoreBackup(phone.stores, BACKUP, true)).rejects.toThrow(SaveError);
  expect(phone.disk).toEqual(before);
  await restoreBackup(phone.stores, BACKUP, true);
  expect(phone.stores.log.getState()).toHaveLength(4);
});

test.each(WRITES)(
  'when the app is stopped at write %i of a restore, the next launch undoes it',
  async (write) => {
    const phone = await openPhone();
    const before = new Map(phone.disk);
    let records;
    interrupt(phone, write, () => (records = Object.fromEntries(phone.disk)));
    await restoreBackup(phone.stores, BACKUP, true);
    expect('undo' in records).toBe(write > 0);
    expect((await openPhone({ records })).disk).toEqual(before);
  },
);

test('a damaged record travels in the export, and deleting all data removes the copy', async () => {
  const phone = await openPhone({ records: { 'session/2020-01-01/1/old': '{"id":"old","no' } });
  expect(JSON.parse(await exported(phone)).unreadable).toEqual({
    'unreadable/session/2020-01-01/1/old/1': '{"id":"old","no',
  });
  await phone.stores.deleteAll();
  expect(phone.ports.files.content).toBeNull();
});

describe('reading a file', () => {
  const read = (text) => readBackup({ size: text.length, text: async () => text }, 1);
  const changed = (change) => JSON.stringify({ ...BACKUP, ...change });

  test.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['tabs and Windows line ends', `${JSON.stringify(BACKUP, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
    ['its fields in another order', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ])('with %s gives the same backup', async (_, text) => {
    expect(await read(text)).toEqual(BACKUP);
  });

  test.each([
    ['is empty', ' \n'],
    ['not an Apricate backup', 'date,minutes\n2027-06-15,20'],
    ['not an Apricate backup', '{"app":"another","format":1}'],
    ['not an Apricate backup', 'null'],
    ['cut off', TEXT.slice(0, -1)],
    ['cut off', TEXT.slice(0, 30)],
    ['newer version', changed({ format: 2, sessions: 'another shape' })],
    ['damaged at “format”', changed({ format: '1' })],
    ['damaged at “sessions”', changed({ sessions: undefined })],
    ['damaged at “skinType” in the profile', changed({ profile: { ...PROFILE, skinType: 7 } })],
    [
      'damaged at “date” in session 2',
      changed({ sessions: [BACKUP.sessions[0], { ...BACKUP.sessions[1], date: '14/06/2027' }] }),
    ],
    [
      'damaged at “startAt” in session 1',
      changed({ sessions: [{ ...BACKUP.sessions[0], startAt: 1_813_053_600 }] }),
    ],
  ])('says "%s"', async (message, text) => {
    await expect(read(text)).rejects.toThrow(message);
  });

  test('refuses one over 20 MB unread', async () => {
    await expect(readBackup({ size: 20_000_001, text: expect.unreachable }, 1)).rejects.toThrow('over 20 MB');
  });
});
