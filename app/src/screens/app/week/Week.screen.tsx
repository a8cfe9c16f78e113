import { dayAt } from '@apricate/rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ForecastCredit, zoneLabel } from '@/components/ForecastCredit';
import { ForecastPending } from '@/components/ForecastPending';
import { NoPlace } from '@/components/NoPlace';
import { PillButton } from '@/components/PillButton';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useForecast, useNow, usePlace, useStores } from '@/stores/hooks';
import { DayCard } from './components/DayCard';

/** Any saved place can be looked at here. Today and the alerts stay with the selected one. */
export function WeekScreen({ navigation, route }: ScreenProps<'Week'>): ReactNode {
  const { forecasts, places } = useStores();
  const { current, saved } = useStore(places);
  const all = current ? [current, ...saved] : saved;
  const [selected, now] = [usePlace(), useNow()];
  const place = all.find(({ id }) => id === route.params?.placeId) ?? selected;
  const { outlook } = useForecast(place);
  const today = outlook && dayAt(outlook, now);
  const zone = outlook && zoneLabel(outlook, now);
  const [openDate, setOpenDate] = useState<string>();
  useEffect(() => {
    if (place) void forecasts.refresh(place);
  }, [forecasts, place]);

  const add = (
    <PillButton
      label="Add a place"
      icon={Plus}
      iconOnly
      variant="tertiary"
      onPress={() => navigation.navigate('Places', { keep: true })}
    />
  );
  return (
    <DetailLayout
      title="The week ahead"
      aside={add}
      onRefresh={async () => place && forecasts.refresh(place, 0)}
    >
      {!place && <NoPlace />}
      {place && all.length > 1 && (
        <Segmented
          label="Place"
          options={all.map(({ id, name }) => ({ value: id, label: name }))}
          value={place.id}
          onChange={(placeId) => navigation.setParams({ placeId })}
        />
      )}
      {place && !today && <ForecastPending place={place} />}
      {place && today && (
        <>
          <Text variant="note" className="px-4">
            {place.name}: peak UV and best window{zone && `, in ${zone}`}
          </Text>
          {outlook.days
            .filter(({ to }) => to > now)
            .map((day) => (
              <DayCard
                key={day.date}
                outlook={outlook}
                day={day}
                today={today.date}
                open={day.date === openDate}
                onToggle={() => setOpenDate(day.date === openDate ? undefined : day.date)}
              />
            ))}
          <ForecastCredit outlook={outlook} />
        </>
      )}
    </DetailLayout>
  );
}
