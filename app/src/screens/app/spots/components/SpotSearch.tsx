import type { Place } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LoadingCards } from '@/components/ForecastPending';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import { FAULT_TEXTS } from '@/lib/format';
import { type Found, useSpots } from '../hooks/useSpots';
import { MapAndList } from './MapAndList';

export const TITLE = 'Nearby spots';
const [NEAR_KM, WIDE_KM] = [30, 100];
const RADII = [NEAR_KM, WIDE_KM].map((km) => ({ value: km, label: `${km} km`, spoken: `Within ${km} km` }));

const nameOf = (place: Place): string => (place.isCurrent ? 'you' : place.name);

function summary({ spots, place }: Found): string {
  return `${spots.length} ${spots.length === 1 ? 'spot' : 'spots'} near ${nameOf(place)}`;
}

export function SpotSearch({ place }: { place: Place }): ReactNode {
  const { navigate } = useNavigation();
  const [radiusKm, setRadiusKm] = useState(NEAR_KM);
  const { found, searching, error, isFetching, refetch } = useSpots(place, radiusKm);
  const retry = { label: 'Retry', busy: isFetching, onPress: refetch };
  const widen = { label: `Look within ${WIDE_KM} km`, onPress: () => setRadiusKm(WIDE_KM) };
  const move = { label: 'Choose another place', onPress: () => navigate('Places') };
  const radius = <Segmented label="Distance" options={RADII} value={radiusKm} onChange={setRadiusKm} />;
  const aside = <PillButton {...move} label="Change place" icon={Search} iconOnly variant="tertiary" />;

  if (!found?.spots.length) {
    return (
      <DetailLayout title={TITLE} aside={aside}>
        {radiusKm !== NEAR_KM && radius}
        {error && !found ? (
          <StateCard
            icon={WifiOff}
            title="Couldn't load the spots"
            text={FAULT_TEXTS[error.fault]}
            action={retry}
          />
        ) : searching ? (
          <LoadingCards label="Looking for spots" />
        ) : (
          <StateCard
            icon={TreePalm}
            title={`No spots within ${radiusKm} km`}
            text={`Our list has no beach, lake, lido or park that close to ${nameOf(place)}.`}
            action={radiusKm < WIDE_KM ? widen : move}
          />
        )}
      </DetailLayout>
    );
  }

  const header = (
    <View className="gap-3 px-4 pb-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Text variant="strong" role="heading" aria-live="polite" className="shrink grow-[3] pl-1">
          {searching ? 'Looking for spots…' : summary(found)}
        </Text>
        <View className="min-w-36 grow">{radius}</View>
      </View>
      {error && (
        <Notice
          icon={WifiOff}
          title="Couldn't refresh the UV"
          text={FAULT_TEXTS[error.fault]}
          action={retry}
        />
      )}
    </View>
  );
  return (
    <DetailLayout title={TITLE} aside={aside} scroll={false}>
      <MapAndList found={found} header={header} />
    </DetailLayout>
  );
}
