import type { Profile } from '@apricate/rules';
import { useProfile, useStores } from '@/stores/hooks';
import { useAttempt } from './useAttempt';

/** Saves changes to the profile and says whether that worked. */
export function useEditProfile(): (edit: Partial<Profile>) => Promise<boolean> {
  const [{ profile }, before, attempt] = [useStores(), useProfile(), useAttempt()];
  return (edit) => attempt(() => profile.save({ ...before, ...edit }));
}
