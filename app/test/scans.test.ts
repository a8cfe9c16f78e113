import { scanRefusalSchema } from '@apricate/rules';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/ports';
import { SaveError } from '@/stores/records';
import { at, openPhone } from './harness';

const RESULT = { tan: 40, evenness: 80, damage: 15, skinAge: 30, comment: 'Even.' };
const WHEN = { takenAt: at('10:00'), date: new Date(at('10:00')).toISOString().slice(0, 10) };

/** A phone whose uploads each wait until the test answers them. */
async function openScanner(records = { 'scan-consent': at('09:00') }) {
  const phone = await openPhone({ records });
  const uploads = [];
  const { connect, photos } = phone.ports;
  phone.ports.connect = (installId) => ({
    ...connect(installId),
    scan: (jpeg) => new Promise((resolve, reject) => uploads.push({ jpeg, resolve, reject })),
  });
  await phone.restart();
  return {
    phone,
    photos,
    uploads,
    all: () => phone.stores.scans.all(),
    onDisk: () => [...phone.disk.keys()].filter((key) => key.startsWith('scan/')),
    take: () => phone.stores.scans.take('gallery').finally(phone.settle),
    answer(reply) {
      uploads.at(-1)[reply instanceof Error ? 'reject' : 'resolve'](reply);
      return phone.settle();
    },
  };
}

test('a scan is pending, then scored, and outlives a restart', async () => {
  const { phone, photos, uploads, all, take, answer } = await openScanner();
  const { id } = await take();
  expect(all()).toEqual([{ id, ...WHEN, status: 'pending' }]);
  expect(uploads[0].jpeg).toBe(photos.files.get(id));
  await answer(RESULT);
  await phone.restart();
  expect(all()).toEqual([{ id, ...WHEN, status: 'done', ...RESULT }]);
});

test.each([
  ...scanRefusalSchema.options.map((reason) => [reason, new ApiError('refused', reason)]),
  ...['refused', 'offline', 'timeout', 'busy', 'failed'].map((fault) => [fault, new ApiError(fault)]),
])('%s leaves a failed scan with no scores', async (failure, error) => {
  const { phone, all, take, answer } = await openScanner();
  const { id } = await take();
  await answer(error);
  await phone.restart();
  expect(all()).toEqual([{ id, ...WHEN, status: 'failed', failure }]);
});

test('a scan left pending by a restart is failed, and a retry keeps its time and is sent once', async () => {
  const { phone, uploads, all, take, answer } = await openScanner();
  const { id } = await take();
  await phone.restart();
  expect(all()).toEqual([{ id, ...WHEN, status: 'failed', failure: 'interrupted' }]);
  await phone.wait(60);
  phone.stores.scans.retry(id);
  phone.stores.scans.retry(id);
  await phone.settle();
  await answer(RESULT);
  expect(uploads).toHaveLength(2);
  expect(all()).toEqual([{ id, ...WHEN, status: 'done', ...RESULT }]);
});

test('a retry without its photo sends nothing and asks for another', async () => {
  const { phone, photos, uploads, all, take, answer } = await openScanner();
  const { id } = await take();
  await answer(new ApiError('offline'));
  photos.files.clear();
  phone.stores.scans.retry(id);
  await phone.settle();
  expect([uploads.length, all()[0].failure]).toEqual([1, 'unreadable']);
});

test('once consent is withdrawn, neither a retry nor a new photo is sent', async () => {
  const { phone, photos, uploads, take, answer } = await openScanner();
  const { id } = await take();
  await answer(new ApiError('offline'));
  phone.stores.scans.consent.save(null);
  await phone.restart();
  phone.stores.scans.retry(id);
  expect(await take()).toBe('cancelled');
  expect([uploads.length, [...photos.files.keys()]]).toEqual([1, [id]]);
});

test.each(['cancelled', 'denied'])('a pick that is %s makes no scan', async (outcome) => {
  const { photos, uploads, all, take } = await openScanner();
  photos.picker = async () => outcome;
  expect(await take()).toBe(outcome);
  expect([all(), uploads]).toEqual([[], []]);
});

test('deleting a scan deletes its photo alone, and its reply does not bring it back', async () => {
  const { phone, photos, all, onDisk, take, answer } = await openScanner();
  const [kept, deleted] = [await take(), await take()];
  await phone.stores.scans.remove(deleted.id);
  await answer(RESULT);
  expect([all(), onDisk(), [...photos.files.keys()]]).toEqual([[kept], [`scan/${kept.id}`], [kept.id]]);
});

test('a scan stays listed while its photo cannot be deleted', async () => {
  const { phone, photos, all, take } = await openScanner();
  const scan = await take();
  photos.remove = () => Promise.reject(new Error('Locked'));
  await expect(phone.stores.scans.remove(scan.id)).rejects.toThrow('Locked');
  expect(all()).toEqual([scan]);
});

test('deleting all data leaves no scan, photo or consent, even when a reply and a pick end afterwards', async () => {
  const { phone, photos, uploads, all, onDisk, take, answer } = await openScanner();
  await take();
  let finishPick;
  photos.picker = () => new Promise((resolve) => (finishPick = resolve));
  const late = take();
  await phone.stores.deleteAll();
  finishPick('picked');
  expect(await late).toBe('cancelled');
  await answer(RESULT);
  expect([all(), onDisk(), photos.files.size, uploads.length]).toEqual([[], [], 0, 1]);
  expect(phone.stores.scans.consent.getState()).toBeNull();
});

test('with the storage full, a new scan fails aloud and leaves no photo', async () => {
  const { phone, photos, uploads, all, take } = await openScanner();
  phone.world.storageFull = true;
  await expect(take()).rejects.toThrow(SaveError);
  expect([all(), uploads, photos.files.size]).toEqual([[], [], 0]);
});

test('scores that arrive with the storage full are shown, and stored once there is room', async () => {
  const { phone, all, take, answer } = await openScanner();
  await take();
  phone.world.storageFull = true;
  await answer(RESULT);
  expect(all()).toMatchObject([RESULT]);
  phone.world.storageFull = false;
  await phone.setActive(false);
  await phone.restart();
  expect(all()).toMatchObject([RESULT]);
});

test('a launch reads no scan, and a damaged one hides no other', async () => {
  const scan = (id, takenAt) => ({ id, ...WHEN, takenAt, status: 'done', ...RESULT });
  const { phone, all } = await openScanner({
    'scan/a': scan('a', 1),
    'scan/b': '{"id":',
    'scan/c': scan('c', 2),
  });
  const get = vi.spyOn(phone.ports.storage, 'get');
  await phone.restart();
  expect(get.mock.calls.flat().filter((key) => key.startsWith('scan/'))).toEqual([]);
  expect(all().map(({ id }) => id)).toEqual(['c', 'a']);
});
