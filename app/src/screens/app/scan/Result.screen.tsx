import { isScored } from '@apricate/rules';
import { useToast } from 'heroui-native/toast';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/Confirm.sheet';
import { PillButton } from '@/components/PillButton';
import { StateCard } from '@/components/StateCard';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useAttempt } from '@/lib/useAttempt';
import { useSheet } from '@/lib/useSheet';
import { useStores } from '@/stores/hooks';
import { Analysing } from './components/Analysing';
import { Failure, RetryButton } from './components/Failure';
import { Scores } from './components/Scores';
import { useScans } from './hooks/useScans';

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>): ReactNode {
  const [{ scans }, all, attempt, { toast }] = [useStores(), useScans(), useAttempt(), useToast()];
  const [confirmDelete, sheet] = useSheet();
  const index = all.findIndex(({ id }) => id === route.params.id);
  const scan = all[index];

  async function remove(): Promise<void> {
    if (!(await attempt(() => scans.remove(route.params.id), 'Not deleted'))) return;
    navigation.goBack();
    toast.show('Scan deleted');
  }

  return (
    <DetailLayout
      title="Your scan"
      aside={
        scan && (
          <PillButton label="Delete scan" icon={Trash} iconOnly variant="tertiary" onPress={confirmDelete} />
        )
      }
      footer={scan?.status === 'failed' && <RetryButton id={scan.id} failure={scan.failure} />}
    >
      {scan?.status === 'pending' && <Analysing id={scan.id} />}
      {scan?.status === 'failed' && <Failure id={scan.id} failure={scan.failure} />}
      {scan?.status === 'done' && <Scores scan={scan} earlier={all.slice(index + 1).find(isScored)} />}
      {!scan && (
        <StateCard
          icon={ImageOff}
          title="This scan is gone"
          text="Its photo and scores are no longer on this phone."
        />
      )}
      <ConfirmSheet
        {...sheet}
        title="Delete this scan?"
        note="Its photo and any scores are removed from Apricate for good."
        action={{ label: 'Delete', onPress: remove }}
      />
    </DetailLayout>
  );
}
