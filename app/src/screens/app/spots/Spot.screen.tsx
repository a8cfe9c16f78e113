import { distanceKm, type Place } from '@apricate/rules';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';
import { Row, RowGroup } from '@/components/Rows';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useAttempt } from '@/lib/useAttempt';
import { usePlace, useStores } from '@/stores/hooks';
import { PremiumGate } from '../premium/PremiumGate';
import { distanceLabel, SPOT_KINDS } from './components/spot-labels';
import { SpotForecast } from './components/SpotForecast';

export function SpotScreen({ navigation, route }: ScreenProps<'Spot'>): ReactNode {
  const { places, ports } = useStores();
  const [from, attempt] = [usePlace(), useAttempt()];
  const { id, kind, name, lat, lon } = route.params;
  const place: Place = { id: `spot-${id}`, name, lat, lon, area: SPOT_KINDS[kind].label, isCurrent: false };

  function choose(): void {
    places.choose(place);
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  return (
    <PremiumGate feature="spots">
      <DetailLayout title={name} footer={<PillButton label="Use this place" large onPress={choose} />}>
        <RowGroup>
          <Row
            icon={Route}
            title="Directions"
            note={from ? `${place.area} · ${distanceLabel(distanceKm(from, place))} away` : place.area}
            onPress={() => attempt(() => ports.map.openDirections(place), "Couldn't open directions")}
          />
        </RowGroup>
        <SpotForecast key={id} place={place} />
      </DetailLayout>
    </PremiumGate>
  );
}
