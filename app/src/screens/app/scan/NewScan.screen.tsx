import type { ReactNode } from 'react';
import type { ScreenProps } from '@/lib/routes';
import { PremiumGate } from '../premium/PremiumGate';
import { ConsentScreen } from './Consent.screen';
import { GuideScreen } from './Guide.screen';
import { useConsented } from './hooks/useScans';

/** Premium, then consent, then the photo. Going back from the result leads to the history. */
export function NewScanScreen({ navigation, route }: ScreenProps<'Scan' | 'NewScan'>): ReactNode {
  const consented = useConsented();

  function show(id: string): void {
    // The person may have gone back while the photo was being prepared.
    if (!navigation.isFocused()) return;
    if (route.name === 'NewScan') navigation.replace('ScanResult', { id });
    else navigation.navigate('ScanResult', { id });
  }

  return (
    <PremiumGate feature="scan">{consented ? <GuideScreen onTaken={show} /> : <ConsentScreen />}</PremiumGate>
  );
}
