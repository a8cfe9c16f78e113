import { expect } from './phone';

export const SUBSCRIPTION = { plan: 'annual', paidFrom: Date.parse('2020-03-01T12:00Z'), endsAt: null };
export const BUY = /^(Start free trial|Subscribe)$/;

/** Options for `phone.open` that make the person a subscriber. */
export const PREMIUM = { dev: { storeAccount: { subscription: SUBSCRIPTION } } };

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
