import { type ReactNode, useEffect, useState } from 'react';
import { Segmented } from '@/components/Segmented';
import type { ScreenProps } from '@/lib/routes';
import { useLiveSession } from '@/stores/hooks';
import { SunbedSetup } from './components/SunbedSetup';
import { SunSetup } from './components/SunSetup';

const TYPES = [
  { value: 'sun', label: 'Sun' },
  { value: 'sunbed', label: 'Sunbed' },
] as const;

export function SetupScreen({ navigation, route }: ScreenProps<'SessionSetup'>): ReactNode {
  const [type, setType] = useState<'sun' | 'sunbed'>(route.params?.type === 'sunbed' ? 'sunbed' : 'sun');
  const underWay = useLiveSession()?.end === null;
  useEffect(() => {
    if (underWay) navigation.replace('Timer');
  }, [underWay, navigation]);

  const typePicker = <Segmented label="Session type" options={TYPES} value={type} onChange={setType} />;
  return type === 'sun' ? (
    <SunSetup typePicker={typePicker} wantedMin={route.params?.minutes} />
  ) : (
    <SunbedSetup typePicker={typePicker} />
  );
}
