import { DAY, entitlementSchema } from '@apricate/rules';
import { describe, expect, test } from 'vitest';
import { type Billing, BillingError } from '@/ports';

/** An adapter on a new store account, with the levers of that store's test environment. */
interface StoreUnderTest {
  billing: Billing;
  now(): number;
  moveTo(at: number): unknown;
  endNextPurchaseAs(fault: 'cancelled' | 'failed' | 'pending'): unknown;
  stopRenewing(): unknown;
  moveToNewPhone(): unknown;
  disconnect(): unknown;
}

const PERIOD_DAYS = { weekly: [7, 7], monthly: [28, 31], annual: [365, 366] };
const NONE = { premium: false, plan: null, trial: false };

const faultOf = (call) =>
  call.then(
    () => 'resolved',
    (error) => (error instanceof BillingError ? error.fault : error),
  );

/** What the app relies on in any Billing. */
export function describeBilling(name: string, setUp: () => StoreUnderTest | Promise<StoreUnderTest>) {
  describe(`${name} keeps the Billing contract`, () => {
    test('it offers three priced plans, and a trial to a new account', async () => {
      const prices = await (await setUp()).billing.getPlans();
      expect(prices.map(({ plan }) => plan).sort()).toEqual(['annual', 'monthly', 'weekly']);
      expect(prices.filter(({ price, amount }) => !price || !(amount > 0))).toEqual([]);
      expect(prices.some(({ trialDays }) => trialDays > 0)).toBe(true);
    });

    test('a new account has nothing, and restoring nothing is no error', async () => {
      const { billing } = await setUp();
      expect(entitlementSchema.parse(await billing.getEntitlement())).toMatchObject({
        ...NONE,
        expiresAt: null,
      });
      expect(await billing.restore()).toMatchObject(NONE);
    });

    test.each(Object.entries(PERIOD_DAYS))(
      '%s gives the trial it offered, then renews',
      async (plan, [least, most]) => {
        const { billing, ...store } = await setUp();
        const { trialDays } = (await billing.getPlans()).find((each) => each.plan === plan);
        const { checkedAt, ...bought } = entitlementSchema.parse(await billing.purchase(plan));
        expect(bought).toMatchObject({ premium: true, plan, trial: trialDays > 0 });
        if (trialDays > 0) expect((bought.expiresAt - store.now()) / DAY).toBeCloseTo(trialDays, 0);
        expect(await billing.getEntitlement()).toMatchObject(bought);

        await store.moveTo(bought.expiresAt);
        const renewed = await billing.getEntitlement();
        const days = Math.round((renewed.expiresAt - bought.expiresAt) / DAY);
        expect(renewed).toMatchObject({ premium: true, plan, trial: false });
        expect(days).toBeGreaterThanOrEqual(least);
        expect(days).toBeLessThanOrEqual(most);
      },
    );

    test('a stopped subscription runs to its end, and gives no second trial', async () => {
      const { billing, ...store } = await setUp();
      const { expiresAt } = await billing.purchase('annual');
      await store.stopRenewing();
      await store.moveTo(expiresAt - DAY);
      expect(await billing.getEntitlement()).toMatchObject({ premium: true });
      await store.moveTo(expiresAt);
      expect(await billing.getEntitlement()).toMatchObject({ ...NONE, expiresAt });
      expect(await billing.restore()).toMatchObject(NONE);
      expect((await billing.getPlans()).map(({ trialDays }) => trialDays)).toEqual([0, 0, 0]);
      expect(await billing.purchase('monthly')).toMatchObject({
        premium: true,
        plan: 'monthly',
        trial: false,
      });
    });

    test.each(['cancelled', 'failed', 'pending'])(
      'a %s purchase says so and grants nothing',
      async (fault) => {
        const { billing, ...store } = await setUp();
        await store.endNextPurchaseAs(fault);
        expect(await faultOf(billing.purchase('monthly'))).toBe(fault);
        expect(await billing.getEntitlement()).toMatchObject(NONE);
      },
    );

    test('restore brings a subscription to a new phone', async () => {
      const { billing, ...store } = await setUp();
      await billing.purchase('monthly');
      await store.moveToNewPhone();
      expect(await billing.restore()).toMatchObject({ premium: true, plan: 'monthly' });
      expect(await billing.getEntitlement()).toMatchObject({ premium: true, plan: 'monthly' });
    });

    test('out of reach, every call rejects and none guesses', async () => {
      const { billing, ...store } = await setUp();
      await billing.purchase('monthly');
      await store.disconnect();
      const calls = [
        billing.getPlans(),
        billing.getEntitlement(),
        billing.restore(),
        billing.purchase('annual'),
      ];
      expect(await Promise.all(calls.map(faultOf))).toEqual(Array(4).fill('unreachable'));
    });
  });
}
