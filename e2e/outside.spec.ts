import { at, expect, test } from './support/phone';

const UV_12_DAY = [0, 0, 0, 0, 0, 0, 0, 1, 2, 4, 7, 10, 12, 12, 10, 7, 4, 2, 1, 0, 0, 0, 0, 0];

test('a UV 12 day, offline after breakfast and with the app closed, has each alert at the right minute', async ({
  phone,
}) => {
  await phone.open({ time: at('07:30'), weather: { uv: UV_12_DAY, tempC: 25 }, profile: { defaultSpf: 30 } });
  await expect(phone.text('UV is 3 or more from 08:30 to 16:30')).toBeVisible();
  await phone.set({ offline: true });
  await phone.wait(30);
  await phone.tap("I'm outside anyway", 'Start counting');
  await expect(phone.reading('Ends at sunset: 19:00')).toBeVisible();
  await phone.set({ app: 'closed' });

  // Type II with SPF 30 takes 0.15 J/m² a minute for each unit of UV: 125 J/m² by 10:40:22, and 200 by 11:29:51.
  const day =
    `water 09:00, reapply 10:00, strong-uv 10:19, half-dose 10:40, water 11:00, head-inside 11:29, reapply 12:00,
    water 13:00, reapply 14:00, water 15:00, reapply 16:00, water 17:00, reapply 18:00`.split(/,\s+/);
  expect(await phone.alerts()).toEqual(day);
  await phone.wait(14 * 60);
  expect(await phone.alerts('arrived')).toEqual(day);

  await phone.restart();
  await phone.tap(/^Time outside ended/);
  await expect(phone.text('08:00–19:00 · ended at sunset')).toBeVisible();
  await phone.tap('Save');
  await phone.tab('Log');
  await expect(phone.button(/Time outside/)).toBeVisible();
});

test('at UV 12 one tap records sunscreen, and time outside starts while Start session stays disabled', async ({
  phone,
}) => {
  await phone.open({ time: at('13:00'), uv: UV_12_DAY });
  await phone.tap('I put sunscreen on');
  await expect(phone.text('Reapply at 15:00')).toBeVisible();
  await expect.poll(() => phone.alerts('pending', /^reapply/)).toEqual(['reapply 15:00', 'reapply 17:00']);
  await expect(phone.button('Start session')).toBeDisabled();
  await phone.tap("I'm outside anyway", 'Start counting', 'Pause', 'Resume');
  await phone.wait(12);
  await expect(phone.text('More sun today is likely to burn')).toBeVisible();
  await expect(phone.text(/Next turn|safe minutes/i)).toHaveCount(0);
});

test('time outside that ran until sunset can be shortened before it is saved', async ({ phone }) => {
  await phone.open({ time: at('08:00'), uv: UV_12_DAY });
  await phone.tap("I'm outside anyway", 'Start counting');
  await phone.wait(12 * 60);

  await phone.tap('I went in earlier');
  await phone.field('Minutes in the sun').fill('40');
  await phone.tap('Done');

  await expect(phone.text('08:00–08:40')).toBeVisible();
});

test('the timer warns that overdue sunscreen makes the burn risk an underestimate', async ({ phone }) => {
  await phone.open({ time: at('08:00'), uv: UV_12_DAY, profile: { defaultSpf: 50 } });
  await phone.tap("I'm outside anyway", 'Start counting');

  await phone.wait(121);

  await expect(phone.text('your real burn risk may be higher than shown')).toBeVisible();
});
