import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/hooks';
import { LoadingCards } from './ForecastPending';
import { PillButton } from './PillButton';
import { StateCard } from './StateCard';

/** For a screen that needs a place and has none. */
export function NoPlace(): ReactNode {
  const { places, ports } = useStores();
  const { navigate } = useNavigation();
  const { permission, status } = useStore(places.locating);
  const last = useStore(places, ({ saved }) => saved[0]);
  if (permission === null || status === 'locating') return <LoadingCards label="Finding where you are" />;
  const denied = permission === 'denied';
  return (
    <StateCard
      icon={MapPinOff}
      title={
        denied ? 'Location is off' : status === 'failed' ? "Couldn't find where you are" : 'Where are you?'
      }
      text="Choose a place to see how strong the sun is there."
      action={{ label: 'Search for a place', onPress: () => navigate('Places') }}
    >
      {last && (
        <PillButton label={`Use ${last.name}`} variant="tertiary" onPress={() => places.choose(last)} />
      )}
      <PillButton
        label={denied ? 'Open settings' : 'Use my location'}
        variant="tertiary"
        onPress={denied ? ports.device.openSettings : places.followPhone}
      />
    </StateCard>
  );
}
