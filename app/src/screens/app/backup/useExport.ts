import { useTransition } from 'react';
import { useAttempt } from '@/lib/useAttempt';
import { exportBackup } from '@/stores/backup';
import { useStores } from '@/stores/hooks';

/** Exports a backup. A second tap while the share sheet opens does nothing. */
export function useExport(): () => void {
  const [stores, attempt] = [useStores(), useAttempt()];
  const [busy, start] = useTransition();
  return () => {
    if (!busy) start(async () => void (await attempt(() => exportBackup(stores), 'Not exported')));
  };
}
