import { type BillingPlan, type Entitlement, entitlementSchema } from '@apricate/rules';
import { createStore } from 'zustand';
import type { Billing } from '@/ports';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import { type Readable, stored } from './stored';

/** The state is the app store's last answer. It is null for someone who never subscribed, and without Billing. */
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
  // Answers count in the order of asking, so that a slow check cannot undo a purchase made meanwhile.
  let [asked, accepted] = [0, 0];

  function accept(answer: Entitlement | undefined, turn: number = ++asked): boolean {
    if (!answer || turn < accepted) return false;
    accepted = turn;
    const everSubscribed = answer.premium || answer.expiresAt !== null;
    // Dated by the phone, so that the answer wins even where the phone's clock is wrong.
    last.keep(everSubscribed ? { ...answer, checkedAt: clock.read() } : null);
    unreachable.setState(false);
    return answer.premium;
  }

  return {
    ...last,
    getState: () => (billing ? last.getState() : null),
    unreachable,
    async check() {
      const turn = ++asked;
      try {
        accept(await billing?.getEntitlement(), turn);
      } catch {
        if (turn > accepted) unreachable.setState(true);
      }
    },
    purchase: async (plan) => accept(await billing?.purchase(plan)),
    restore: async () => accept(await billing?.restore()),
  };
}
