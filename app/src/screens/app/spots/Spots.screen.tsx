import type { ReactNode } from 'react';
import { NoPlace } from '@/components/NoPlace';
import { DetailLayout } from '@/layouts/Detail.layout';
import { usePlace } from '@/stores/hooks';
import { PremiumGate } from '../premium/PremiumGate';
import { SpotSearch, TITLE } from './components/SpotSearch';

export function SpotsScreen(): ReactNode {
  const place = usePlace();
  return (
    <PremiumGate feature="spots">
      {place ? (
        <SpotSearch key={place.id} place={place} />
      ) : (
        <DetailLayout title={TITLE}>
          <NoPlace />
        </DetailLayout>
      )}
    </PremiumGate>
  );
}
