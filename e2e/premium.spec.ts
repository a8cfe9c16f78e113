import { at, BEACH, expect, test } from './support/phone';
import { BUY, buy, expire, PLAN, PREMIUM, setStore, SUBSCRIPTION } from './support/premium';

const DAY_MIN = 24 * 60;

test('a cancelled, failed or pending purchase grants nothing, and a good one lands on the feature', async ({
  phone,
}) => {
  await phone.open({ uv: 4 });
  await phone.tap('Plan');
  await expect(phone.page.getByRole('radio')).toHaveText([/£29.99 a year/, /£6.99 a month/, /£2.99 a week/]);
  await phone.choose(/^Monthly/);
  await expect(phone.text('7-day free trial, then £6.99 a month. Renews until you cancel.')).toBeVisible();
  for (const [purchase, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase did not go through'],
    ['pending', 'Waiting for approval'],
  ]) {
    await setStore(phone, { purchase });
    await phone.tap(BUY);
    await expect(phone.page.getByRole('alert')).toContainText(message);
  }
  await setStore(phone, { purchase: 'succeeds' });
  await buy(phone);
  await expect(phone.button('Create plan')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Settings');
  await expect(phone.button(/^Premium/)).toContainText(/Monthly.*Free trial until 22 Jun 2027/);
});

test('a link meets the paywall, restore opens it once there is something to restore, and expiry closes it', async ({
  phone,
}) => {
  await phone.open({ uv: 4, path: '/plan', records: { plan: PLAN } });
  await phone.tap('Restore purchases');
  await expect(phone.text('Nothing to restore')).toBeVisible();
  await setStore(phone, { subscription: SUBSCRIPTION, onThisPhone: false });
  await phone.tap('Restore purchases');
  await expect(phone.text('day 1 of 14')).toBeVisible();

  await expire(phone);
  await expect(phone.text('Premium ended on 15 Jun 2027')).toBeVisible();
  await expect(phone.button('Subscribe')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('Start session')).toBeEnabled();
  await expect(phone.button(/^Your plan/)).toBeHidden();
  expect(JSON.parse((await phone.stored()).plan)).toEqual(PLAN);
});

test('without Billing, purchases are unavailable and a stored entitlement grants nothing', async ({
  phone,
}) => {
  const entitlement = {
    premium: true,
    plan: 'annual',
    trial: false,
    expiresAt: null,
    checkedAt: at('09:00'),
  };
  await phone.open({
    world: { offline: true },
    records: { entitlement },
    dev: { build: { hasBilling: false } },
  });
  await phone.tap('Plan');
  await expect(phone.text('Purchases are unavailable')).toBeVisible();
  await expect(phone.button(BUY)).toBeHidden();
});

test('a plan is made, started from Today, ticked, revised, and kept for seven days without the store', async ({
  phone,
}) => {
  const toggle = (name) => phone.page.getByRole('checkbox', { name }).click();
  await phone.open({ ...PREMIUM, time: at('10:20'), uv: BEACH, path: '/plan' });
  await toggle('Morning');
  await phone.tap('Create plan');
  await expect(phone.text('Choose at least one time.')).toBeVisible();
  await toggle('Midday');
  await toggle('Friday');
  await phone.tap('Create plan');
  await expect(phone.reading('Today · day 1 of 14: 7 min. Now–10:27')).toBeVisible();
  await expect(phone.text('Moved: UV is above 6 at your time')).toBeVisible();
  await expect(phone.button(/^Thu 17 Jun: Rest day/)).toBeVisible();
  await expect(phone.button(/^Fri 18 Jun: Day off/)).toBeVisible();
  await expect(phone.button(/^Tue 22 Jun: \d+ min.*estimate/)).toBeVisible();

  await phone.tap('Back', 'Start planned session', 'Start 7 min');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.wait(7);
  await phone.tap("I'm out of the sun", 'Save');
  await phone.tab('Today');
  await phone.tap('Your plan · Today: Done. 7 min logged', /^Tomorrow: \d+ min/, 'Skip this day');
  await expect(phone.button(/^Thu 17 Jun: \d+ min/)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap(/^Tomorrow: Skipped/, 'Plan this day again');
  await expect(phone.button(/^Thu 17 Jun: Rest day/)).toBeVisible();

  await setStore(phone, { connection: 'unreachable' });
  await phone.set({ fakeServer: { weather: { uv: 2 } } });
  await phone.wait(DAY_MIN);
  await expect(phone.button('Today: No session. The sun is too weak')).toBeVisible();
  await expect(phone.button('Yesterday: Done. 7 min logged')).toBeVisible();
  await phone.wait(7 * DAY_MIN);
  await expect(phone.text("Couldn't confirm your subscription")).toBeVisible();
});

test('adding a session from a missed plan day opens the form on that day', async ({ phone }) => {
  await phone.open({
    ...PREMIUM,
    time: at('10:00', '2027-06-18'),
    uv: 5,
    records: { plan: PLAN },
    path: '/plan',
  });

  await phone.tap(/^Tue 15 Jun/, 'I tanned without the timer');

  await expect(phone.button('Earlier day').locator('..')).toContainText('Tue 15 Jun');
});
