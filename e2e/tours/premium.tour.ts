import { at, BEACH, expect } from '../support/phone';
import { BUY, buy, expire, PLAN, PREMIUM, setStore } from '../support/premium';
import { tour } from '../support/tour';

tour('the paywall and the subscription', async ({ phone, see }) => {
  await phone.open({ uv: BEACH, path: '/plan', dev: { storeAccount: { connection: 'unreachable' } } });
  await see('paywall-unreachable', phone.button('Retry'));
  await setStore(phone, { connection: 'answers', purchase: 'failed' });
  await phone.tap('Retry');
  await see('paywall', phone.button(BUY));
  await phone.tap(BUY);
  await see('paywall-failed', phone.text('did not go through'));
  await setStore(phone, { purchase: 'succeeds' });
  await buy(phone);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap(/^Premium/);
  await see('subscription', phone.text('Premium is on'));
  await expire(phone);
  await see('paywall-ended', phone.button('Subscribe'));
});

tour('a plan from its start to its end', async ({ phone, see }) => {
  await phone.open({ ...PREMIUM, time: at('09:00'), uv: BEACH, profile: { defaultSpf: 15 }, path: '/plan' });
  await see('plan-new', phone.button('Create plan'));
  await phone.tap('Create plan', 'Back');
  await see('today-plan', phone.button('Start planned session'));
  await phone.tap('Start planned session', /^Start \d+ min$/);
  await phone.wait(30);
  await phone.tap("I'm out of the sun", 'Save');
  await phone.wait(2 * 24 * 60 + 120);
  await phone.tab('Today');
  await phone.tap('Plan');
  await see('plan', phone.text('day 3 of 14'));
  await phone.tap(/^Sat 26 Jun/);
  await see('plan-day', phone.button('Skip this day'));
  await phone.tap('Close', 'Change days and times');
  await see('plan-schedule', phone.button('Save'));
  await phone.page.getByRole('checkbox', { name: 'Thursday' }).click();
  await phone.tap('Save');
  await expect(phone.reading(/day 3 of 14: Day off/)).toBeVisible();
  await phone.wait(12 * 24 * 60);
  await see('plan-ended', phone.text('Your plan has ended'));
});

tour('a plan in an Oslo winter', async ({ phone, see }) => {
  await phone.open({
    ...PREMIUM,
    time: at('12:00', '2027-12-10'),
    world: { position: { lat: 59.91, lon: 10.75 } },
    records: { plan: { ...PLAN, startDate: '2027-12-10' } },
    path: '/plan',
  });
  await see('plan-winter', phone.text('Too little sun here'));
});
