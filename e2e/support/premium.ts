import { at, expect } from './phone';

export const SUBSCRIPTION = { plan: 'annual', paidFrom: Date.parse('2020-03-01T12:00Z'), endsAt: null };
export const BUY = /^(Start free trial|Subscribe)$/;

/** Options for `phone.open` that make the person a subscriber. */
export const PREMIUM = { dev: { storeAccount: { subscription: SUBSCRIPTION } } };

/** A stored plan for every morning from the tests' usual day. */
export const PLAN = {
  id: 'plan',
  createdAt: at('08:00'),
  startDate: '2027-06-15',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  times: ['morning'],
  skipped: [],
};

/** Changes the person's account with the sandbox store. */
export function setStore(phone, change) {
  return phone.page.evaluate((state) => window.dev.storeAccount.setState(state), change);
}

/** Buys the chosen plan on the paywall that is showing. */
export async function buy(phone) {
  await phone.tap(BUY);
  await expect(phone.button(BUY)).toBeHidden();
}

/** Ends the subscription while the app is in the background. The app learns of it on its return. */
export async function expire(phone) {
  await phone.set({ app: 'background' });
  await phone.page.evaluate(() => window.dev.billing.expire());
  await phone.set({ app: 'open' });
}
