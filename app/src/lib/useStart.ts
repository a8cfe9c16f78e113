import type { SessionWish } from '@apricate/rules';
import { useStores } from '@/stores/hooks';
import { BLOCK_TEXTS } from './offer';
import { useAttempt } from './useAttempt';

/** Starts a session. The gates are applied again at that instant, and a refusal shows as a toast. */
export function useStart(onStarted?: () => void): (wish: SessionWish) => Promise<unknown> {
  const { session } = useStores();
  const attempt = useAttempt();
  return (wish) =>
    attempt(() => {
      const block = session.start(wish);
      if (block) throw new Error(BLOCK_TEXTS[block].title);
      onStarted?.();
    }, 'Not started');
}
