import { phoneDate, shiftDate, vitDDay, type VitDDay } from '@apricate/rules';
import { useStore } from 'zustand';
import { useNow, useStores } from '@/stores/hooks';

/** Today's vitamin D and that of the last seven days, oldest first. The session under way counts too. */
export function useVitaminD(): { today: VitDDay; week: VitDDay[]; averageIu: number } {
  const { log, session, vitaminD } = useStores();
  const now = useNow();
  useStore(log);
  useStore(session);
  useStore(vitaminD);

  function day(ago: number): VitDDay {
    const date = shiftDate(phoneDate(now), -ago);
    return vitDDay(date, session.totals(date, now).vitDIu, vitaminD.manualIu(date));
  }

  const today = day(0);
  const week = [...[6, 5, 4, 3, 2, 1].map(day), today];
  return { today, week, averageIu: week.reduce((sum, { totalIu }) => sum + totalIu, 0) / week.length };
}
