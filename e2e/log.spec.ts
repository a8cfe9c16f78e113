import { history } from './support/history';
import { at, BEACH, expect, test } from './support/phone';

const ring = (phone, iu, goal = '1,000') =>
  phone.reading(`Vitamin D today: an estimated ${iu} of ${goal} IU`);

async function addPast(phone, start, minutes) {
  await phone.field('Start time').fill(start);
  await phone.field('Minutes').fill(minutes);
  await phone.tap('Add to log');
}

test('acceptance 7: type III, no sunscreen, UV 4 for 20 minutes adds 1200 IU to the ring', async ({
  phone,
}) => {
  await phone.open({ uv: 4, profile: { skinType: 3 }, path: '/vitamin-d' });
  await expect(ring(phone, '0')).toBeVisible();
  await expect(phone.text('About 17 min of sun reaches your goal')).toBeVisible();
  await phone.tab('Today');
  await phone.startSession();
  await phone.wait(20);
  await phone.tap('End', 'Back');
  await phone.tab('Log');
  await phone.tap(/^Sun session ended/, 'Save');
  await expect(phone.button(/^Sun session 20 min 10:00–10:20/)).toBeVisible();
  await phone.tab('Vitamin D');
  await expect(ring(phone, '1,200')).toBeVisible();
  await phone.wait(14 * 60);
  await expect(ring(phone, '0')).toBeVisible();
  await expect(phone.reading(/Tuesday 1,200, Wednesday 0\./)).toBeVisible();
});

test('acceptance 11: a deleted session leaves the log and takes its vitamin D along', async ({ phone }) => {
  const row = phone.button(/^Sun session 20 min/);
  await phone.open({ uv: 4, profile: { skinType: 3 }, path: '/log' });
  await phone.tap('Add a past session');
  await addPast(phone, '930', '20');
  await row.click();
  await phone.tap('Delete session', 'Undo');
  await expect(phone.button(/^Vitamin D 1,200 IU/)).toBeVisible();
  await row.click();
  await phone.tap('Delete session');
  await expect(phone.text('No sessions yet')).toBeVisible();
  await expect(row).toBeHidden();
  await phone.tab('Vitamin D');
  await expect(ring(phone, '0')).toBeVisible();
  expect(Object.keys(await phone.stored()).join()).not.toContain('session/');
});

test('a past session is checked against the clock, the running session and the forecast', async ({
  phone,
}) => {
  await phone.open({ time: at('16:00'), uv: BEACH });
  await phone.startSession();
  await phone.wait(5);
  await phone.tap('Back');
  await phone.tab('Log');
  await phone.tap('Add a past session');
  for (const [start, message] of [
    ['9.5', 'Enter a time such as'],
    ['5pm', 'still to come'],
    ['15h45', 'That overlaps your sun session, 16:00–16:05'],
    ['2:30', 'no sun at that time'],
  ]) {
    await addPast(phone, start, '20 min');
    await expect(phone.text(message)).toBeVisible();
  }
  await phone.tap('Earlier day', 'Back', 'Cancel');
  await phone.field('UV index at the time').fill('4,5');
  await addPast(phone, '2pm', '20');
  await expect(phone.button(/^Sun session 20 min 14:00–14:20 · UV\s4.5 · ~1,800\sIU/)).toBeVisible();
  await expect(phone.text('Yesterday')).toBeVisible();
});

test('vitamin D takes typed signs, Subtract and a new goal', async ({ phone }) => {
  await phone.open({ uv: 2, path: '/vitamin-d' });
  await phone.tap('Adjust');
  await phone.field('Amount (IU)').fill(' 1 000 IU');
  await phone.tap('Add to today');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Adjust');
  await phone.field('Amount (IU)').fill('−400');
  await phone.tap('Subtract from today');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Adjust');
  await phone.choose('Subtract');
  await phone.field('Amount (IU)').fill('100');
  await phone.tap('Subtract from today', 'Edit goal');
  await phone.field('Goal (IU)').fill('2,000');
  await phone.tap('Done');
  await expect(ring(phone, '500', '2,000')).toBeVisible();
});

test('a failed write is shown, and the draft note stays', async ({ phone }) => {
  const note = '<b>日焼け</b> 🌞';
  await phone.open({ uv: 4, records: history({ count: 1 }), path: '/log' });
  await phone.tap(/ min \d\d:\d\d/, 'Edit note');
  await phone.field('Note').fill(note);
  await phone.set({ storageFull: true });
  await phone.tap('Save note');
  await expect(phone.text('Your phone could not store this')).toBeVisible();
  await expect(phone.field('Note')).toHaveValue(note);
  await phone.set({ storageFull: false });
  await phone.tap('Save note');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.text(note)).toBeVisible();
  expect(Object.values(await phone.stored()).join()).toContain(note);
});

test('a long log scrolls to its first session', async ({ phone, page }) => {
  const records = history({ count: 130 });
  Object.values(records).at(-1).note = 'The very first';
  await phone.open({ uv: 4, records, path: '/log' });
  await phone.text('Yesterday').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(phone.text('The very first')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the tabs accept taps while the undo toast is shown', async ({ phone }) => {
  await phone.open({ uv: 4, records: history({ count: 1 }), path: '/log' });
  await phone.tap(/ min \d\d:\d\d/, 'Delete session');

  await phone.tab('Vitamin D');

  await expect(phone.button('Adjust')).toBeVisible();
  await expect(phone.button('Undo')).toBeVisible();
});
