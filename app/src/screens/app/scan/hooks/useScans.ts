import { clockLabel, dayLabel, type Scan } from '@apricate/rules';
import { useStore } from 'zustand';
import { useDate, useHour12, useStores } from '@/stores/hooks';

/** Newest first. */
export function useScans(): readonly Scan[] {
  const { scans } = useStores();
  return useStore(scans, scans.all);
}

export function useConsented(): boolean {
  return useStore(useStores().scans.consent) !== null;
}

/** "Today", "10:00", and both together. */
export function useWhen({ date, takenAt }: Scan): { day: string; time: string; full: string } {
  const [day, time] = [dayLabel(date, useDate()), clockLabel(takenAt, useHour12())];
  return { day, time, full: `${day}, ${time}` };
}
