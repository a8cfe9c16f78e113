import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { PillButton } from '@/components/PillButton';
import { StateCard } from '@/components/StateCard';
import { TabLayout } from '@/layouts/Tab.layout';
import { useExport } from '../app/backup/useExport';

/** Replaces the screens when one of them throws. The stores and their effects run on beneath it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <TabLayout title="Apricate">
      <StateCard
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        text="Your data is safe, and any alerts still arrive. If this keeps happening, export a backup before you reinstall the app."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      >
        <PillButton label="Export a backup" icon={Share} variant="tertiary" onPress={useExport()} />
      </StateCard>
    </TabLayout>
  );
}
