import { type BillingPlan, type Entitlement, entitlementSchema } from '@apricate/rules';
import { createStore } from 'zustand';
import type { Billing } from '@/ports';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import { type Readable, stored } from './stored';

/** The state is the app store's last answer. Without Billing there is none, whatever is stored. */
export interface PremiumStore extends Readable<Entitlement | null> {
  /** Whether the last check failed. */
  unreachable: Readable<boolean>;
  /** Asks the store again. It never rejects. */
  check(): Promise<void>;
  /** Both say whether premium is on afterwards, and reject as Billing does. */
  purchase(plan: BillingPlan): Promise<boolean>;
  restore(): Promise<boolean>;
}

export function createPremiumStore(records: Records, clock: ClockStore, billing?: Billing): PremiumStore {
  const last = stored<Entitlement | null>(records, 'entitlement', entitlementSchema, null);
  const unreachable = createStore(() => false);

  function accept(answer: Entitlement | undefined): boolean {
    if (!answer) return false;
    // Dated by the phone, so that the answer wins even where the phone's clock is wrong.
    last.keep({ ...answer, checkedAt: clock.read() });
    unreachable.setState(false);
    return answer.premium;
  }

  return {
    ...last,
    getState: () => (billing ? last.getState() : null),
    unreachable,
    async check() {
      const before = last.getState();
      try {
        const answer = await billing?.getEntitlement();
        // A slow check must not undo a purchase that was made meanwhile.
        if (last.getState() === before) accept(answer);
      } catch {
        if (last.getState() === before) unreachable.setState(true);
      }
    },
    purchase: async (plan) => accept(await billing?.purchase(plan)),
    restore: async () => accept(await billing?.restore()),
  };
}
