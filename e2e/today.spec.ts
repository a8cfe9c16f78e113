import { at, BEACH, expect, test } from './support/phone';

test('acceptance 4: at UV 9 Start session is disabled and the high-UV banner shows', async ({
  phone,
  page,
}) => {
  await phone.open({ uv: 9 });
  await expect(phone.button('Start session')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('UV is too strong for a session');
  await page.goto('/session');
  await expect(phone.button('Start')).toBeDisabled();
  expect(await phone.alerts('arrived')).toEqual(['high-uv 10:00']);
});

test('acceptance 8: with no network and no cache an error shows, and a retry loads the chart', async ({
  phone,
}) => {
  await phone.open({ profile: null, world: { offline: true } });
  await phone.onboard();
  await expect(phone.text("Couldn't load the forecast")).toBeVisible();
  await phone.set({ offline: false });
  await phone.tap('Retry');
  await expect(phone.reading('Hourly UV chart').getByRole('button')).toHaveCount(16);
});

test('offline, Today moves through its cached hours and days, and says how old they are', async ({
  phone,
}) => {
  await phone.open({ time: at('08:00'), uv: BEACH });
  await expect(phone.reading('Safe in the sun: 60 min. Without sunscreen')).toBeVisible();
  await phone.tap('11:00 · UV 7.0 High');
  await expect(phone.text('11:00 · UV 7.0 High')).toBeVisible();

  await phone.set({ offline: true });
  await phone.wait(300);
  await phone.restart();
  await expect(phone.reading('UV index 10.0, Very high')).toBeVisible();
  await expect(phone.text('saved forecast, updated 08:00')).toBeVisible();
  await expect(phone.button('Start session')).toBeDisabled();

  await phone.wait(9 * 60);
  await expect(phone.text('No safe window today')).toBeVisible();
  await phone.tap('Start session');
  await expect(phone.text('No sun to tan in')).toBeVisible();
  await phone.tap('Back');

  await phone.wait(10 * 60);
  await expect(phone.reading(/^Best tan window: 09:00–10:30/)).toBeVisible();
  await expect(phone.text('saved forecast, updated yesterday 08:00')).toBeVisible();

  await phone.wait(7 * 24 * 60);
  await expect(phone.text('The saved forecast has run out')).toBeVisible();
  await expect(phone.reading(/^UV index/)).toHaveCount(0);
});

test('the week ahead plans a holiday without moving Today', async ({ phone }) => {
  await phone.open({ uv: BEACH });
  await phone.tap('The week ahead', 'Add a place');
  await phone.field('Search for a place').fill('Miami');
  await phone.tap(/^Miami/);
  await expect(phone.text('in New York time')).toBeVisible();
  await expect(phone.button(/09:00–10:30.*10\.0 Very high/)).toHaveCount(7);
  await phone.tap(/^Thu 17 Jun/, /^09:00 · UV/);
  await expect(phone.reading('No sunscreen: 33 min')).toBeVisible();
  await expect(phone.reading('SPF 30: 120 min')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('My location. Change place')).toBeVisible();
});

test('the dev panel stands beside the app and steers it', async ({ phone, page }) => {
  await page.setViewportSize({ width: 820, height: 700 });
  await phone.open({ time: at('23:30') });
  await expect(phone.reading('UV index 0.0, Low')).toBeVisible();
  await phone.tap('Midday');
  await expect(phone.reading(/^UV index [1-9]/)).toBeVisible();
  await page.getByLabel('Pin UV').selectOption('6');
  await expect(phone.reading('UV index 6.0, High')).toBeVisible();
  const [app, panel] = await Promise.all([
    page.getByRole('main').boundingBox(),
    page.getByLabel('Dev panel').boundingBox(),
  ]);
  expect(panel.x).toBeGreaterThanOrEqual(app.x + app.width);
});

test('with a cached forecast, the UV stays on screen from the first frame until Today has loaded', async ({
  phone,
  page,
}) => {
  await phone.open({ uv: 6 });
  await expect(phone.button('Start session')).toBeVisible();
  await phone.set({ offline: true });
  await page.addInitScript(() => {
    window.uvPresenceLog = [];
    new MutationObserver(() => {
      const isPresent = document.querySelector('[aria-label="UV index 6.0, High"]') !== null;
      if (isPresent !== window.uvPresenceLog.at(-1)) window.uvPresenceLog.push(isPresent);
    }).observe(document, { subtree: true, childList: true });
  });

  await page.reload();

  await expect(phone.button('The week ahead')).toBeVisible();
  expect(await page.evaluate(() => window.uvPresenceLog)).toEqual([false, true]);
});
