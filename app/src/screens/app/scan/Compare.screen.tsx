import { isScored, scanPair, type ScanPair } from '@apricate/rules';
import Columns from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/Card';
import { StateCard } from '@/components/StateCard';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { ChangesCard } from './components/ChangesCard';
import { CompareSide } from './components/CompareSide';
import { NotMedical } from './components/NotMedical';
import { useScans } from './hooks/useScans';

export function CompareScansScreen({ navigation, route }: ScreenProps<'CompareScans'>): ReactNode {
  const scans = useScans().filter(isScored);
  const [chosen, choose] = useState<ScanPair>();
  const start = scans.findIndex(({ id }) => id === route.params?.id);
  const [opened, before] = scans.slice(Math.max(0, start));
  const [earlier, later] = chosen ?? [before, opened];
  const others = scans.filter((scan) => scan !== earlier && scan !== later);

  return (
    <DetailLayout title="Compare scans">
      {earlier && later ? (
        <>
          <Card className="flex-row gap-3">
            <CompareSide
              label="Earlier scan"
              scan={earlier}
              others={others}
              onChange={(scan) => choose(scanPair(scan, later))}
            />
            <CompareSide
              label="Later scan"
              scan={later}
              others={others}
              onChange={(scan) => choose(scanPair(earlier, scan))}
            />
          </Card>
          <ChangesCard pair={[earlier, later]} />
          <NotMedical />
        </>
      ) : (
        <StateCard
          icon={Columns}
          title="Nothing to compare yet"
          text="It takes two scans with scores."
          action={{ label: 'New scan', onPress: () => navigation.replace('NewScan') }}
        />
      )}
    </DetailLayout>
  );
}
