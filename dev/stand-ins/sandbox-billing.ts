import { type BillingPlan, DAY, type Entitlement } from '@apricate/rules';
import type { StoreApi } from 'zustand';
import { type Billing, BillingError, type BillingFault } from '@/ports';

const TRIAL_DAYS = 7;
const PRODUCTS: Record<BillingPlan, { amount: number; days: number }> = {
  weekly: { amount: 2.99, days: 7 },
  monthly: { amount: 6.99, days: 30 },
  annual: { amount: 29.99, days: 365 },
};

/** The person's account with the app store. It outlives the app's own data. */
export interface StoreAccount {
  /** It renews until `endsAt`, and for ever while that is null. */
  subscription: { plan: BillingPlan; paidFrom: number; endsAt: number | null } | null;
  /** False for a subscription that was bought on another phone and has yet to be restored. */
  onThisPhone: boolean;
  /** How a purchase turns out. */
  purchase: 'succeeds' | Exclude<BillingFault, 'unreachable'>;
  connection: 'answers' | 'unreachable' | 'hangs';
}

export const NEW_ACCOUNT: StoreAccount = {
  subscription: null,
  onThisPhone: true,
  purchase: 'succeeds',
  connection: 'answers',
};

export interface SandboxBilling extends Billing {
  /** Turns renewal off, as in the store's own settings. Premium lasts to the end of the period. */
  stopRenewing(): void;
  /** Ends the subscription now. */
  expire(): void;
}

/** A Billing that takes no money: one trial, then the chosen plan, renewing until it is stopped. */
export function createSandboxBilling(account: StoreApi<StoreAccount>, now: () => number): SandboxBilling {
  const trialDays = (): number => (account.getState().subscription ? 0 : TRIAL_DAYS);

  function entitlement(): Entitlement {
    const { subscription, onThisPhone } = account.getState();
    const none = { premium: false, plan: null, trial: false, expiresAt: null, checkedAt: now() };
    if (!subscription || !onThisPhone) return none;
    const { plan, paidFrom, endsAt } = subscription;
    if (endsAt !== null && now() >= endsAt) return { ...none, expiresAt: endsAt };
    const period = PRODUCTS[plan].days * DAY;
    const periodsPaid = Math.max(0, Math.floor((now() - paidFrom) / period) + 1);
    const expiresAt = paidFrom + periodsPaid * period;
    return { ...none, premium: true, plan, trial: periodsPaid === 0, expiresAt };
  }

  async function reach(): Promise<void> {
    const { connection } = account.getState();
    if (connection === 'hangs') await new Promise(() => {});
    if (connection === 'unreachable') throw new BillingError('unreachable');
  }

  function endAt(endsAt: number | null): void {
    account.setState(({ subscription }) => ({ subscription: subscription && { ...subscription, endsAt } }));
  }

  return {
    async getPlans() {
      await reach();
      return (['weekly', 'monthly', 'annual'] as const).map((plan) => {
        const { amount } = PRODUCTS[plan];
        return { plan, amount, price: `£${amount}`, trialDays: trialDays() };
      });
    },
    async purchase(plan) {
      await reach();
      const { purchase } = account.getState();
      if (purchase !== 'succeeds') throw new BillingError(purchase);
      const subscription = { plan, paidFrom: now() + trialDays() * DAY, endsAt: null };
      account.setState({ subscription, onThisPhone: true });
      return entitlement();
    },
    async restore() {
      await reach();
      account.setState({ onThisPhone: true });
      return entitlement();
    },
    getEntitlement: () => reach().then(entitlement),
    stopRenewing: () => endAt(entitlement().expiresAt),
    expire: () => endAt(now()),
  };
}
