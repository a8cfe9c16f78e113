import type { ReactNode } from 'react';
import type { ScreenProps } from '@/lib/routes';
import { PremiumGate } from '../premium/PremiumGate';
import { ConsentScreen } from './Consent.screen';
import { GuideScreen } from './Guide.screen';
import { useConsented } from './hooks/useScans';

/** Premium, then consent, then the photo. Going back from the result leads to the history. */
export function NewScanScreen({ navigation, route }: ScreenProps<'Scan' | 'NewScan'>): ReactNode {
  const consented = useConsented();
  const show = (id: string): void =>
    route.name === 'NewScan'
      ? navigation.replace('ScanResult', { id })
      : navigation.navigate('ScanResult', { id });
  return (
    <PremiumGate feature="scan">{consented ? <GuideScreen onTaken={show} /> : <ConsentScreen />}</PremiumGate>
  );
}
