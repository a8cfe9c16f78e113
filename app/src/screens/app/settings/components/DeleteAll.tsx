import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { PillButton } from '@/components/PillButton';
import { useAttempt } from '@/lib/useAttempt';
import { useSheet } from '@/lib/useSheet';
import { useStores } from '@/stores/hooks';

export function DeleteAll(): ReactNode {
  const [{ deleteAll }, attempt] = [useStores(), useAttempt()];
  const [confirm, sheet] = useSheet();
  return (
    <>
      <PillButton label="Delete all data" icon={Trash} variant="danger-soft" onPress={confirm} />
      <ConfirmSheet
        {...sheet}
        title="Delete all data?"
        note="Your profile, sessions, places, plan, scans and photos are removed from this phone for good, and all alerts stop. A subscription stays with your app store."
        action={{
          label: 'Delete everything',
          onPress: () => attempt(deleteAll, 'Some data could not be deleted'),
        }}
      />
    </>
  );
}
