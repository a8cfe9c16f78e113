import type { Place, PlaceMatch } from '@apricate/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { LoadingCards } from '@/components/ForecastPending';
import { Row, RowGroup } from '@/components/Rows';
import { StateCard } from '@/components/StateCard';
import { FAULT_TEXTS } from '@/lib/format';
import type { ApiError } from '@/ports';
import { useStores } from '@/stores/hooks';

const TYPING_PAUSE_MS = 200;

function toPlace({ region, country, ...match }: PlaceMatch): Place {
  const area = [region, country].filter((part) => part && part !== match.name).join(', ');
  return { ...match, area, isCurrent: false };
}

export function PlaceResults({
  query,
  onPick,
}: {
  query: string;
  onPick: (place: Place) => unknown;
}): ReactNode {
  const { api } = useStores();
  const [asked, ask] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => ask(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const { data, error, refetch, isFetching } = useQuery<PlaceMatch[], ApiError>({
    queryKey: ['places', asked],
    queryFn: () => api.places(asked),
    enabled: asked !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  if (error) {
    const action = { label: 'Retry', busy: isFetching, onPress: refetch };
    return (
      <StateCard icon={WifiOff} title="Couldn't search" text={FAULT_TEXTS[error.fault]} action={action} />
    );
  }
  if (!data) return <LoadingCards label="Searching" />;
  if (data.length === 0) {
    return (
      <StateCard
        icon={SearchX}
        title="No place by that name"
        text="Check the spelling, or try the nearest town."
      />
    );
  }
  return (
    <RowGroup>
      {data.map(toPlace).map((place) => (
        <Row
          key={place.id}
          icon={MapPin}
          title={place.name}
          note={place.area}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}
