import { durationLabel, REAPPLY_MIN } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { NumberSheet } from '@/components/Number.sheet';
import { Row, RowGroup } from '@/components/Rows';
import { Segmented } from '@/components/Segmented';
import { useEditProfile } from '@/lib/useEditProfile';
import { useSheet } from '@/lib/useSheet';
import { useProfile, useStores } from '@/stores/hooks';

const UNITS = [
  { value: 'C', label: '°C', spoken: 'Celsius' },
  { value: 'F', label: '°F', spoken: 'Fahrenheit' },
] as const;

export function Preferences(): ReactNode {
  const { navigate } = useNavigation();
  const [{ reapplyMin, unitsTemp }, edit] = [useProfile(), useEditProfile()];
  const savedPlaces = useStore(useStores().places, ({ saved }) => saved.length);
  const [editInterval, sheet] = useSheet();
  const units = (
    <Segmented
      label="Temperature"
      options={UNITS}
      value={unitsTemp}
      onChange={(value) => void edit({ unitsTemp: value })}
    />
  );

  return (
    <>
      <RowGroup title="Preferences">
        <Row
          icon={MapPin}
          title="Saved places"
          value={String(savedPlaces)}
          onPress={() => navigate('Places')}
        />
        <Row icon={SprayCan} title="Reapply every" value={durationLabel(reapplyMin)} onPress={editInterval} />
        <Row icon={Thermometer} title="Units" control={units} />
      </RowGroup>
      <NumberSheet
        {...sheet}
        title="Reapply interval"
        note="Sunscreen lasts two hours at most, and less when you sweat."
        label="Minutes"
        field={{ ...REAPPLY_MIN, unit: 'min' }}
        value={reapplyMin}
        onSave={(value) => edit({ reapplyMin: value })}
      />
    </>
  );
}
