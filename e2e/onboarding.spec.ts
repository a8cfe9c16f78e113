import { APP_URL } from './support/addresses';
import { expect, test } from './support/phone';

test('acceptance 1: declining the disclaimer keeps Today out of reach', async ({ phone, page }) => {
  await phone.open({ profile: null, uv: 6 });
  await phone.tap('Decline');
  await expect(phone.text('can only be used once you accept')).toBeVisible();
  await page.goto('/today');
  await expect(phone.button('I accept')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await phone.stored()).not.toHaveProperty('profile');
});

test('from onboarding to a saved session, through the production server and its relay', async ({ phone }) => {
  test.skip(!!process.env.APP_URL, 'Needs the relay that the full run starts.');
  await phone.open({
    profile: null,
    time: Date.now(),
    world: { apiUrl: `${APP_URL}/relay`, locationAnswer: 'denied' },
  });
  await phone.onboard();
  await phone.tap('Search for a place');
  await phone.field('Search for a place').fill('barcelna');
  await phone.tap(/^Barcelona.*Spain/);
  await expect(phone.reading('UV index 5.0, Moderate')).toBeVisible();
  await expect(phone.text(/Open-Meteo/)).toBeVisible();

  await phone.startSession();
  await expect(phone.reading('22:00 left')).toBeVisible();
  await phone.wait(10);
  await phone.tap('End');
  await phone.field('Note').fill('Warm 🌞 日焼け');
  await phone.choose('Shade 2, Glow');
  await phone.restart();
  await phone.tap(/^Sun session ended/, 'Save');
  await expect(phone.button('Start session')).toBeVisible();
  const saved = Object.entries(await phone.stored()).flatMap(([key, text]) =>
    key.includes('session') ? JSON.parse(text) : [],
  );
  expect(saved).toMatchObject([
    { vitDIu: 1000, riskPct: 30, note: 'Warm 🌞 日焼け', shade: 2, placeName: 'Barcelona' },
  ]);
});

test.describe('an American phone that refuses notifications', () => {
  test.use({ locale: 'en-US' });

  test('gets °F and 12-hour times, quiet toggles, and is told that no alert will sound', async ({
    phone,
    page,
  }) => {
    await phone.open({ profile: null, uv: 6, inbox: { answer: 'denied' } });
    await phone.onboard();
    await expect(phone.reading('Temperature: 75°F')).toBeVisible();
    await phone.tap('Start session');
    await expect(phone.text('No alert will sound')).toBeVisible();
    await phone.tap('Start 18 min');
    await expect(phone.reading(/^Go inside: 10:18\sam$/)).toBeVisible();
    await expect(phone.button('Open settings')).toBeVisible();
    await phone.tap('Back');
    await phone.tab('Settings');
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(5);
  });
});

test('the goal shade Natural turns the tan window alert off', async ({ phone, page }) => {
  await phone.open({ profile: null, uv: 6 });
  await phone.tap('I accept');
  await phone.choose(/^Type II /);
  await phone.tap('Continue');

  await phone.choose('Shade 1, Natural');
  await phone.tap('Continue', 'Allow location', 'Allow notifications');

  await phone.tab('Settings');
  await expect(page.getByRole('switch', { name: 'UV too strong' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Best window opens' })).not.toBeChecked();
});
