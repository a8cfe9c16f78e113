import { readFileSync } from 'node:fs';
import { exported, history, pickFile } from './support/history';
import { expect, test } from './support/phone';

test('acceptance 12: delete all data restarts at onboarding with no alert scheduled', async ({
  phone,
  page,
}) => {
  const { 'live-session': live, ...records } = JSON.parse(
    readFileSync('app/test/fixtures/format-1/storage.json', 'utf8'),
  );
  await phone.open({ uv: 5, records });
  await phone.startSession();
  await expect.poll(() => phone.alerts('pending', /^turn/)).not.toEqual([]);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('Delete all data', 'Delete everything');
  await expect(phone.button('I accept')).toBeVisible();
  expect(await page.evaluate(() => window.dev.inbox.getState().pending)).toEqual([]);
  const stored = await phone.stored();
  expect(Object.keys(stored).join()).not.toMatch(/profile|session|vitamin|scan|plan|sunscreen/);
  expect(stored['install-id']).not.toBe(records['install-id']);
  expect(Object.values(stored).join()).not.toContain('Dakar');
});

test('a backup moves history and profile to a phone that has just onboarded', async ({ phone }) => {
  const records = history({ count: 12 });
  await phone.open({ uv: 5, records, profile: { skinType: 4 }, path: '/settings' });
  const backup = await exported(phone);
  await phone.tap('Delete all data', 'Delete everything');
  await phone.onboard();
  await phone.tab('Settings');
  await phone.tap('Restore a backup');
  await pickFile(phone, backup);
  await expect(phone.reading('Sessions: 12 new')).toBeVisible();
  await expect(phone.button('Choose a profile first')).toBeDisabled();
  await phone.choose(/^The backup's Type IV/);

  await phone.set({ storageFull: true });
  await phone.tap('Restore');
  await expect(phone.text('Nothing was restored')).toBeVisible();
  await phone.set({ storageFull: false });
  await phone.tap('Restore');
  await expect(phone.text('Backup restored')).toBeVisible();
  const stored = await phone.stored();
  for (const [key, session] of Object.entries(records)) expect(JSON.parse(stored[key])).toEqual(session);

  await phone.tab('Settings');
  await expect(phone.text('Type IV')).toBeVisible();
  await phone.tap('Restore a backup');
  await pickFile(phone, backup);
  await expect(phone.text('Nothing to add')).toBeVisible();
});

test('a damaged record is set aside, mentioned in Settings and exported, and the rest opens', async ({
  phone,
}) => {
  const key = 'session/2027-06-10/1812614400000/torn';
  await phone.open({
    uv: 5,
    records: { ...history({ count: 2 }), [key]: '{"id":"torn",' },
    path: '/settings',
  });
  await phone.tab('Log');
  await expect(phone.button(/ \d\d:\d\d–/)).toHaveCount(2);
  await phone.tab('Settings');
  await expect(phone.text('1 record could not be read')).toBeVisible();
  expect(Object.values(JSON.parse(await exported(phone)).unreadable)).toEqual(['{"id":"torn",']);
});
