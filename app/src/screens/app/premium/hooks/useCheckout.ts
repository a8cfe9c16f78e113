import type { BillingPlan } from '@apricate/rules';
import { useMutation } from '@tanstack/react-query';
import type { Tone } from '@/components/Icon';
import { BillingError, type BillingFault } from '@/ports';
import { useStores } from '@/stores/hooks';

export interface Outcome {
  title: string;
  text: string;
  tone: Tone;
}

export const OUTCOMES: Record<BillingFault | 'nothing' | 'not-restored', Outcome> = {
  cancelled: { title: 'Purchase cancelled', text: 'You have not been charged.', tone: 'warning' },
  pending: {
    title: 'Waiting for approval',
    text: 'Premium turns on once your app store confirms the payment.',
    tone: 'warning',
  },
  failed: {
    title: 'The purchase did not go through',
    text: 'Check the payment details in your app store and try again.',
    tone: 'danger',
  },
  unreachable: {
    title: "Couldn't reach your app store",
    text: 'Check your connection and try again.',
    tone: 'danger',
  },
  nothing: {
    title: 'Nothing to restore',
    text: 'This app store account has no active subscription.',
    tone: 'warning',
  },
  'not-restored': { title: "Couldn't restore purchases", text: 'Try again in a moment.', tone: 'danger' },
};

type Order = BillingPlan | 'restore';

interface Checkout {
  order: (order: Order) => void;
  /** What the store is busy with. */
  underWay: Order | null;
  /** Why the last order left premium off. */
  outcome: Outcome | null;
}

export function useCheckout(): Checkout {
  const { premium } = useStores();
  const { mutate, data, variables, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn(order: Order): Promise<Outcome | null> {
      try {
        if (order === 'restore') return (await premium.restore()) ? null : OUTCOMES.nothing;
        return (await premium.purchase(order)) ? null : OUTCOMES.pending;
      } catch (error) {
        const fault = error instanceof BillingError ? error.fault : 'failed';
        return OUTCOMES[order === 'restore' && fault !== 'unreachable' ? 'not-restored' : fault];
      }
    },
  });
  return { order: mutate, underWay: isPending ? variables : null, outcome: data ?? null };
}
