import type { Place } from '@apricate/rules';
import { Skeleton } from 'heroui-native/skeleton';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FAULT_TEXTS } from '@/lib/format';
import { useForecast, useStores } from '@/stores/hooks';
import { StateCard } from './StateCard';

export function LoadingCards({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-4">
      {['h-72', 'h-12', 'h-44'].map((height) => (
        <Skeleton
          key={height}
          variant="pulse"
          animation={{ entering: false, exiting: false }}
          className={`${height} rounded-3xl bg-default`}
        />
      ))}
    </View>
  );
}

/** Stands in for a forecast that is not there: loading, or failed with a retry. */
export function ForecastPending({ place }: { place: Place }): ReactNode {
  const { forecasts } = useStores();
  const { fault, loading, outlook } = useForecast(place);
  if (!fault && (loading || !outlook)) return <LoadingCards label="Loading the forecast" />;
  return (
    <StateCard
      icon={CloudOff}
      title={outlook ? 'The saved forecast has run out' : "Couldn't load the forecast"}
      text={FAULT_TEXTS[fault ?? 'failed']}
      action={{ label: 'Retry', busy: loading, onPress: () => forecasts.refresh(place, 0) }}
    />
  );
}
