import { type Session, shiftDate } from '@apricate/rules';
import { useStore } from 'zustand';
import { useDate, useStores } from '@/stores/hooks';

/** The saved sessions of the last days. Tomorrow's date counts too, which a flight west can leave in the log. */
export function useRecentSessions(days: number): Session[] {
  const [{ log }, today] = [useStores(), useDate()];
  useStore(log);
  return log.between(shiftDate(today, 1 - days), shiftDate(today, 1));
}
