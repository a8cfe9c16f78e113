import { expect, test } from './support/phone';
import { BUY, buy, expire } from './support/premium';
import { expectCoast, MANRESA, openSpots, pin, row } from './support/spots';

const BARCELONETA = 'Platja de la Barceloneta';
const CASTELLDEFELS = 'Platja de Castelldefels';

const uvNow = async (phone) =>
  Number(/UV now (\S+)/.exec(await row(phone, BARCELONETA).getAttribute('aria-label'))[1]);

test('acceptance 9: Spots opens the paywall, and after a purchase the map lists beaches with UV', async ({
  phone,
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url())));
  await phone.open();
  await phone.tap(/spots/i);
  await expect(phone.button(BUY)).toBeVisible();
  expect(requests.filter(({ pathname }) => /^\/(spots|map\/)|maplibre.*(js|bundle)$/.test(pathname))).toEqual(
    [],
  );

  await buy(phone);
  await expect(row(phone, BARCELONETA)).toHaveText(/Beach · 2\.3\skm.*now\d\.\d \w+.*Peak\d+\.\d \w+/);
  await expect(pin(phone).first()).toHaveText(/^\d\.\d/);
  await expect(phone.text('© OpenStreetMap contributors')).toBeVisible();
  await expectCoast(phone);
  expect(requests.filter(({ hostname }) => hostname && hostname !== 'localhost')).toEqual([]);
});

test('the map and the list select each other', async ({ phone }) => {
  await openSpots(phone);
  await expect(pin(phone).first()).toHaveAccessibleName(/\+\d+ more$/);
  await phone.tap(`Show ${BARCELONETA} on the map`);
  await expect(pin(phone, BARCELONETA)).toHaveAttribute('aria-pressed', 'true');
  await pin(phone, 'Platja del Somorrostro').click();
  await expect(row(phone, 'Platja del Somorrostro')).toHaveAccessibleName(/Selected$/);

  await phone.tap('Show all spots');
  await pin(phone, CASTELLDEFELS).click();
  await expect(row(phone, CASTELLDEFELS)).toBeInViewport({ ratio: 0.9 });
  await pin(phone, CASTELLDEFELS).click();
  await expect(phone.text(/Beach · 22\skm away/)).toBeVisible();
  await expire(phone);
  await expect(phone.button(BUY)).toBeVisible();
});

test("a spot has its hours and directions, and can become Today's place", async ({ phone, page }) => {
  await openSpots(phone);
  const sameUv = phone.reading(new RegExp(`^UV index ${(await uvNow(phone)).toFixed(1)},`));
  await phone.set({ offline: true });
  await row(phone, BARCELONETA).click();
  await expect(phone.text("Couldn't load the forecast")).toBeVisible();
  await phone.tap(/^Directions/);
  expect(await page.evaluate(() => window.dev.mapsApp.getState().link)).toMatch(
    /^geo:41\.3\d+,2\.19\d*\?q=.*\(Platja%20de%20la%20Barceloneta\)$/,
  );
  await phone.set({ offline: false });
  await phone.tap('Retry');
  await expect(sameUv).toBeVisible();
  await expect(phone.reading('Hourly UV chart')).toBeVisible();
  await expect(phone.reading(/^Best tan window: /)).toBeVisible();
  await expect(phone.button('Start session')).toBeHidden();

  await phone.tap('Use this place');
  await expect(phone.button(`${BARCELONETA}. Change place`)).toBeVisible();
  await expect(sameUv).toBeVisible();
});

test('the UV follows the clock and a return to the app, and an old figure is not shown', async ({
  phone,
}) => {
  await openSpots(phone);
  const morning = await uvNow(phone);
  await phone.wait(180);
  await expect.poll(() => uvNow(phone)).toBeGreaterThan(morning);

  await phone.set({ offline: true });
  await phone.wait(5);
  await expect(phone.text("Couldn't refresh the UV")).toBeVisible();
  expect(await uvNow(phone)).toBeGreaterThan(morning);
  await phone.wait(6);
  await expect(row(phone, BARCELONETA)).toHaveAccessibleName(/UV now unknown, peak unknown/);

  await phone.set({ app: 'background', offline: false });
  await phone.wait(600);
  await phone.set({ app: 'open' });
  await expect.poll(() => uvNow(phone)).toBe(0);
  await expect(phone.text("Couldn't refresh the UV")).toBeHidden();
});

test('no place, a failure and an empty result each lead on to spots', async ({ phone }) => {
  await openSpots(phone, { world: { position: MANRESA, locationPermission: 'undetermined' } });
  await expect(phone.button('Use my location')).toBeVisible();
  await phone.set({ fakeServer: { weather: { uv: 5 }, failing: true } });
  await phone.tap('Use my location');
  await expect(phone.text("Couldn't load the spots")).toBeVisible();
  await phone.set({ fakeServer: null });
  await phone.tap('Retry');
  await expect(phone.text('No spots within 30 km')).toBeVisible();
  await phone.tap('Look within 100 km');
  await expect(row(phone, BARCELONETA)).toHaveText(/Beach · 49\skm/);
});

test('pins and list work when the tiles fail, and when the style does', async ({ phone, page }) => {
  await page.context().route(/\/map\/(tiles|style.json\?scheme=dark)/, (route) => route.abort());
  const tileFailed = page.context().waitForEvent('requestfailed', {
    predicate: (request) => request.url().includes('/tiles/'),
    timeout: 60_000,
  });
  await openSpots(phone);
  await tileFailed;
  await pin(phone, CASTELLDEFELS).click();
  await expect(row(phone, CASTELLDEFELS)).toHaveAccessibleName(/Selected$/);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(phone.text('The map is unavailable')).toBeVisible();
  await pin(phone, 'Platja del Garraf').click();
  await expect(row(phone, 'Platja del Garraf')).toHaveAccessibleName(/Selected$/);
});

test('without WebGL the list takes the whole screen', async ({ phone, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openSpots(phone);
  await expect(row(phone, BARCELONETA)).toBeVisible();
  await expect(phone.button(/on the map$/)).toHaveCount(0);
  await row(phone, BARCELONETA).click();
  await expect(phone.reading('Hourly UV chart')).toBeVisible();
});
