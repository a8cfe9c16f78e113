import { expect, test } from './support/phone';

test('acceptance 2: type II with no sunscreen at UV 6 gets 18 safe minutes', async ({ phone }) => {
  await phone.open({ profile: null, uv: 6 });
  await phone.onboard();
  await phone.tap('Start session');
  await expect(phone.reading(/^Safe minutes: 18\./)).toBeVisible();
  await expect(phone.text('Turn every 5 min')).toBeVisible();
});

test('acceptance 3: the same person with SPF 30 gets the cap of 120', async ({ phone }) => {
  await phone.open({ uv: 6 });
  await phone.tap('Start session');
  await phone.choose('SPF 30');
  await expect(phone.reading('Safe minutes: 120. Two hours is the longest session')).toBeVisible();
});

test('acceptance 5: after 10 minutes offline in the background, the countdown is 10 lower and the turns came on time', async ({
  phone,
}) => {
  await phone.open({ uv: 6 });
  await phone.startSession();
  await expect(phone.reading('18:00 left')).toBeVisible();
  await phone.set({ offline: true, app: 'background' });
  await phone.wait(10);
  expect(await phone.alerts('arrived')).toEqual(['turn 10:05', 'turn 10:10']);
  await phone.set({ app: 'open' });
  await expect(phone.reading('8:00 left')).toBeVisible();
  await expect(phone.reading('Next turn: 10:15')).toBeVisible();
});

test('acceptance 6: Reapplied moves the next reapply alert to now plus the interval', async ({ phone }) => {
  await phone.open({ uv: 6, profile: { defaultSpf: 30, reapplyMin: 100 } });
  await phone.startSession();
  const reapplies = () => phone.alerts('pending', /^reapply/);
  await expect.poll(reapplies).toEqual(['reapply 11:40']);
  await phone.wait(25);
  await phone.tap('Reapplied');
  await expect.poll(reapplies).toEqual(['reapply 12:05']);
  await expect(phone.reading('Next reapply: 12:05')).toBeVisible();
  await phone.tap('Swam');
  await expect.poll(reapplies).toEqual(['reapply 11:05']);
});

test('a killed app still sends you inside, and the alert leads to the summary', async ({ phone, page }) => {
  await phone.open({ weather: { uv: 3, uvClear: 8, cloudPct: 90 } });
  await phone.tap('Start session');
  await expect(phone.reading('Safe minutes: 18. In case the clouds clear')).toBeVisible();
  await phone.tap('Start 18 min', 'Pause');
  await expect.poll(() => phone.alerts('pending', /inside|turn/)).toEqual([]);
  await phone.wait(2);
  await phone.tap('Resume');
  await phone.set({ app: 'closed' });
  await phone.wait(25);
  expect(await phone.alerts('arrived', /inside/)).toEqual(['go-inside 10:20']);

  await page.evaluate(() => window.dev.notifier.tap(window.dev.inbox.getState().arrived.at(-1).id));
  await phone.set({ app: 'open' });
  await expect(phone.button("I'm out of the sun")).toBeVisible();
  expect(await phone.alerts('pending', /inside/)).toEqual(['head-inside 10:46']);
  await phone.tap("I'm out of the sun");
  await expect.poll(() => phone.alerts('pending', /inside/)).toEqual([]);

  await expect(phone.reading(/^Risk reached: Low · 32/)).toBeVisible();
  await phone.tap('I stayed out longer');
  await phone.field('Extra minutes').fill('2 min');
  await phone.tap('Done');
  await page.getByRole('switch', { name: 'The sun came out' }).click();
  await expect(phone.reading(/^Risk reached: Head inside · 96/)).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text("You've had today's sun")).toBeVisible();
});

test('a sunbed session needs no forecast, and keeps to the cap for the day', async ({ phone }) => {
  await phone.open({ world: { offline: true } });
  await phone.tap('Time a sunbed session');
  const minutes = phone.field('Minutes on the sunbed');
  await expect(minutes).toHaveValue('9');
  await minutes.fill('11');
  await expect(phone.text('Enter a number from 1 to 10 min')).toBeVisible();
  await minutes.fill('6');
  await phone.tap('Start 6 min');
  await phone.wait(6);
  await phone.tap('See summary');
  await expect(phone.reading('Vitamin D (est.): 0 IU')).toBeVisible();
  await phone.tap('Save', 'Time a sunbed session');
  await expect(phone.text('Your last sunbed was under 48 hours ago')).toBeVisible();
  await expect(minutes).toHaveValue('3');
});

test('the countdown ticks by itself', async ({ phone }) => {
  await phone.open({ uv: 6, world: { frozenAt: null } });
  await phone.startSession();
  await expect(phone.reading(/^17:[45][0-7] left$/)).toBeVisible();
});
