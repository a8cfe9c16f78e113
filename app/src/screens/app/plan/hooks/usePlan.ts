import {
  currentPlanDay,
  type Outlook,
  type Place,
  placeCalendar,
  type Plan,
  PLAN_DAYS,
  PLAN_LOOKBACK_DAYS,
  type PlanDay,
  type PlanFacts,
  shiftDate,
  uvAt,
  WINDOW_UV,
} from '@apricate/rules';
import { useStore } from 'zustand';
import { useLiveSession, useNow, useProfile, useStores, useTodayTotals } from '@/stores/hooks';

/** A plan follows the selected place. */
export interface Whereabouts {
  place: Place;
  outlook: Outlook;
}

export interface PlanView {
  facts: PlanFacts;
  /** The place's date now. */
  today: string;
  /** Null once the plan has ended. */
  current: PlanDay | null;
  /** Whether the sun now is stronger than any that the minutes were planned for. */
  tooStrong: boolean;
}

export function usePlanFacts({ place, outlook }: Whereabouts, startDate: string): PlanFacts {
  const [{ log }, now, profile, live] = [useStores(), useNow(), useProfile(), useLiveSession()];
  useStore(log);
  const sessions = log.between(
    shiftDate(startDate, -PLAN_LOOKBACK_DAYS),
    shiftDate(startDate, PLAN_DAYS + 1),
  );
  return { now, profile, place, outlook, sessions, live, doseTodayJm2: useTodayTotals().doseJm2 };
}

export function usePlan(plan: Plan, where: Whereabouts): PlanView {
  const facts = usePlanFacts(where, plan.startDate);
  const { today } = placeCalendar(where.outlook, facts.now);
  const tooStrong = (uvAt(where.outlook.curve, facts.now) ?? 0) > WINDOW_UV.high;
  return { facts, today, tooStrong, current: currentPlanDay(plan, facts) };
}
