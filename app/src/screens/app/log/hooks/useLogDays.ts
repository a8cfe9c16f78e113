import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/hooks';
import { dateOfKey } from '@/stores/log.store';

const INITIAL_DAY_COUNT = 14;

export interface LogDay {
  date: string;
  /** The keys of its sessions, newest first. */
  keys: string[];
}

function latestDays(keys: readonly string[], most: number): LogDay[] {
  const days: LogDay[] = [];
  for (const key of keys) {
    const [date, day] = [dateOfKey(key), days.at(-1)];
    if (day?.date === date) day.keys.push(key);
    else if (days.length < most) days.push({ date, keys: [key] });
    else break;
  }
  return days;
}

/** The log's days as far as the person has scrolled. It reads no record, so years of history cost nothing. */
export function useLogDays(): { days: LogDay[]; showMore: () => void } {
  const keys = useStore(useStores().log);
  const [most, setMost] = useState(INITIAL_DAY_COUNT);
  const days = useMemo(() => latestDays(keys, most), [keys, most]);
  return { days, showMore: () => setMost(Math.max(most, 2 * days.length)) };
}
