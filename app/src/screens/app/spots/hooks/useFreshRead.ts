import { MINUTE } from '@apricate/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ApiError } from '@/ports';
import { useNow, useStores } from '@/stores/hooks';

export type FreshRead<T> = UseQueryResult<T & { readAt: number }, ApiError>;

const minuteOf = (at: number): number => Math.floor(at / MINUTE);

/**
 * A server read that is repeated while its screen is in front. It follows the app's clock, which stands still in
 * the background and catches up on return.
 */
export function useFreshRead<T extends object>(
  queryKey: unknown[],
  read: () => Promise<T>,
  everyMinutes: number,
): FreshRead<T> {
  const { clock } = useStores();
  const [minute, focused] = [minuteOf(useNow()), useIsFocused()];
  const query: FreshRead<T> = useQuery({
    queryKey,
    queryFn: async () => ({ ...(await read()), readAt: clock.read() }),
    placeholderData: keepPreviousData,
  });
  const readIfDue = useEffectEvent(() => {
    if (!query.data || Math.abs(minute - minuteOf(query.data.readAt)) >= everyMinutes)
      void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (focused) readIfDue();
  }, [minute, focused]);
  return query;
}
