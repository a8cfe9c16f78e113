import { isScored } from '@apricate/rules';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { usePremium } from '../premium/PremiumGate';
import { ConsentRow } from './components/ConsentRow';
import { LatestCard } from './components/LatestCard';
import { NotMedical } from './components/NotMedical';
import { ScanList } from './components/ScanList';
import { TrendCard } from './components/TrendCard';
import { useScans } from './hooks/useScans';
import { NewScanScreen } from './NewScan.screen';

/** The history, which stays open without Premium. With none yet, the way to a first scan. */
export function ScanScreen(props: ScreenProps<'Scan' | 'NewScan'>): ReactNode {
  const [scans, premium, { navigate }] = [useScans(), usePremium(), props.navigation];
  if (scans.length === 0) return <NewScanScreen {...props} />;
  const scored = scans.filter(isScored);
  const footer = (
    <PillButton label="New scan" icon={premium ? Camera : Lock} large onPress={() => navigate('NewScan')} />
  );
  return (
    <DetailLayout title="Skin scan" footer={footer}>
      {!premium && (
        <Notice
          icon={Lock}
          tone="accent"
          title="New scans need Premium"
          text="The ones you have are yours to see, compare and delete."
        />
      )}
      {scored[0] && <LatestCard scan={scored[0]} />}
      <TrendCard scans={scored} />
      <Card title="History">
        <ScanList scans={scans} onPick={({ id }) => navigate('ScanResult', { id })} />
      </Card>
      <NotMedical />
      <ConsentRow />
    </DetailLayout>
  );
}
