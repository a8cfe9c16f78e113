import { MINUTE, type Place, type Spot } from '@apricate/rules';
import { useNow, useStores } from '@/stores/hooks';
import { type FreshRead, useFreshRead } from './useFreshRead';

/** A spot's UV is a reading, not a curve. Past this age it may be a third of a point out. */
const UV_HOLDS_FOR = 10 * MINUTE;

export interface Found {
  place: Place;
  radiusKm: number;
  spots: Spot[];
}

interface Search extends Pick<FreshRead<Found>, 'error' | 'isFetching' | 'refetch'> {
  found: Found | undefined;
  /** While this is true, `found` is what the search before this one found. */
  searching: boolean;
}

/** The spots around a place. Their UV moves each minute, as Today's does, and turns unknown when it is old. */
export function useSpots(place: Place, radiusKm: number): Search {
  const [{ api }, now] = [useStores(), useNow()];
  const { data, isPlaceholderData, error, isFetching, refetch } = useFreshRead(
    ['spots', place, radiusKm],
    async () => ({ place, radiusKm, spots: await api.spots(place, radiusKm) }),
    1,
  );
  const found =
    data && Math.abs(now - data.readAt) > UV_HOLDS_FOR
      ? { ...data, spots: data.spots.map((spot) => ({ ...spot, uvNow: null, uvPeak: null })) }
      : data;
  return { found, searching: !data || isPlaceholderData, error, isFetching, refetch };
}
