import { useToast } from 'heroui-native/toast';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { Row, RowGroup } from '@/components/Rows';
import { useAttempt } from '@/lib/useAttempt';
import { useSheet } from '@/lib/useSheet';
import { useStores } from '@/stores/hooks';
import { useConsented } from '../hooks/useScans';

/** The way to withdraw consent, for as long as it is given. It needs no Premium. */
export function ConsentRow(): ReactNode {
  const [{ scans }, consented, attempt, { toast }] = [useStores(), useConsented(), useAttempt(), useToast()];
  const [confirm, sheet] = useSheet();
  const withdraw = async (): Promise<unknown> =>
    (await attempt(() => scans.consent.save(null))) && toast.show('Consent withdrawn');
  return (
    <>
      {consented && (
        <RowGroup title="Skin scan photos">
          <Row icon={ShieldOff} title="Withdraw consent" onPress={confirm} />
        </RowGroup>
      )}
      <ConfirmSheet
        {...sheet}
        title="Withdraw consent?"
        note="No photo is sent until you agree again. Our server has kept none, and your scans stay on this phone until you delete them."
        action={{ label: 'Withdraw', onPress: withdraw }}
      />
    </>
  );
}
