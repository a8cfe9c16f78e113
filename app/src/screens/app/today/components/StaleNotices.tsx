import { type Outlook, type Place, updatedLabel } from '@apricate/rules';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { useForecast, useHour12, useNow, useStores } from '@/stores/hooks';

/** Says so when the forecast or the position on screen is not a fresh one. */
export function StaleNotices({ place, outlook }: { place: Place; outlook: Outlook }): ReactNode {
  const { forecasts, places } = useStores();
  const { fault, loading } = useForecast(place);
  const { permission, status } = useStore(places.locating);
  const updated = updatedLabel(outlook.fetchedAt, useNow(), useHour12());
  return (
    <>
      {fault && (
        <Notice
          icon={WifiOff}
          title={fault === 'offline' ? 'You are offline' : "Couldn't refresh"}
          text={`This is the saved forecast, ${updated}.`}
          action={{ label: 'Retry', busy: loading, onPress: () => forecasts.refresh(place, 0) }}
        />
      )}
      {place.isCurrent && (status === 'failed' || permission === 'undetermined') && (
        <Notice
          icon={MapPinOff}
          tone="warning"
          title="This is where you last were"
          text="If you have travelled since, the UV here may be wrong."
          action={{ label: 'Use my location', onPress: places.followPhone }}
        />
      )}
    </>
  );
}
