import { hasPremium } from '@apricate/rules';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/hooks';
import type { Feature } from './components/features';
import { PaywallScreen } from './Paywall.screen';

export function usePremium(): boolean {
  const { clock, premium } = useStores();
  const answer = useStore(premium);
  return useStore(clock, ({ now }) => hasPremium(answer, now));
}

/** Wraps a whole screen, so that links are gated too and a purchase lands on the feature that was asked for. */
export function PremiumGate({ feature, children }: { feature?: Feature; children: ReactNode }): ReactNode {
  return usePremium() ? children : <PaywallScreen feature={feature} />;
}
