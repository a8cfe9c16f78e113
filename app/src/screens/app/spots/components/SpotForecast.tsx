import { buildOutlook, dayAt, type Place } from '@apricate/rules';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ConditionsCard } from '@/components/forecast/ConditionsCard';
import { HoursCard } from '@/components/forecast/HoursCard';
import { SkyCard } from '@/components/forecast/SkyCard';
import { ForecastCredit } from '@/components/ForecastCredit';
import { LoadingCards } from '@/components/ForecastPending';
import { StateCard } from '@/components/StateCard';
import { FAULT_TEXTS } from '@/lib/format';
import { useNow, useStores } from '@/stores/hooks';
import { useFreshRead } from '../hooks/useFreshRead';

/** Read apart from the forecast store, so that looking at a spot saves nothing on the phone. */
export function SpotForecast({ place }: { place: Place }): ReactNode {
  const [{ api }, now] = [useStores(), useNow()];
  const {
    data: outlook,
    error,
    isFetching,
    refetch,
  } = useFreshRead(['spot-forecast', place.id], async () => buildOutlook(await api.forecast(place)), 15);
  const day = outlook && dayAt(outlook, now);
  if (day) {
    return (
      <>
        <SkyCard place={place} outlook={outlook} day={day} viewOnly />
        <ConditionsCard outlook={outlook} day={day} viewOnly />
        <HoursCard outlook={outlook} day={day} />
        <ForecastCredit outlook={outlook} />
      </>
    );
  }
  if (isFetching) return <LoadingCards label="Loading the forecast" />;
  return (
    <StateCard
      icon={CloudOff}
      title="Couldn't load the forecast"
      text={FAULT_TEXTS[error?.fault ?? 'failed']}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
