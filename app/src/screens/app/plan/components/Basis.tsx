import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { ForecastCredit, zoneLabel } from '@/components/ForecastCredit';
import { Row, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { spfLabel } from '@/lib/format';
import { SHADE_NAMES, SKIN } from '@/lib/skin';
import { useNow, useProfile } from '@/stores/hooks';
import type { Whereabouts } from '../hooks/usePlan';

/** What the plan is worked out from, each with the way to change it. */
export function Basis({ place, outlook }: Whereabouts): ReactNode {
  const { navigate } = useNavigation();
  const { skinType, goalShade, defaultSpf } = useProfile();
  const zone = zoneLabel(outlook, useNow());
  return (
    <>
      <RowGroup title="Based on">
        <Row
          icon={UserRound}
          title="Your skin and goal"
          note={`Type ${SKIN[skinType].numeral} · ${spfLabel(defaultSpf)} · ${SHADE_NAMES[goalShade]}`}
          onPress={() => navigate('Profile')}
        />
        <Row
          icon={MapPin}
          title={place.name}
          note={zone && `In ${zone}`}
          onPress={() => navigate('Places')}
        />
      </RowGroup>
      <Text variant="note" className="px-2 text-center">
        Days past the forecast are estimates for a clear sky. The timer checks the UV again when you start.
      </Text>
      <ForecastCredit outlook={outlook} />
    </>
  );
}
