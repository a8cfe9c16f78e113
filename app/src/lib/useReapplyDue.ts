import { reapplyDue, todaysSunscreen } from '@apricate/rules';
import { useStore } from 'zustand';
import { useNow, useProfile, useStores } from '@/stores/hooks';

/** When sunscreen is or was due, or null while the clock is not running. */
export function useReapplyDue(): number | null {
  const { reapplyMin } = useProfile();
  const clock = todaysSunscreen(useStore(useStores().sunscreen), useNow());
  return clock && reapplyDue(clock, reapplyMin);
}
