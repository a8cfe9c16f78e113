import type { ReactNode } from 'react';
import { Disclaimer } from '@/components/Disclaimer';
import { DetailLayout } from '@/layouts/Detail.layout';

export function DisclaimerScreen(): ReactNode {
  return (
    <DetailLayout title="Disclaimer">
      <Disclaimer />
    </DetailLayout>
  );
}
