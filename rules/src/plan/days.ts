import type { Coordinates } from '../api';
import type { Profile } from '../profile';
import { type LiveSession, type Session, sessionMinutes } from '../session';
import { DAY, daysBetween, HOUR, nextMidnight, shiftDate, type Span } from '../time';
import { conditionsAt, type Curve, highestUv, knownUntil, type Outlook, tanWindows } from '../uv';
import { placeCalendar } from './calendar';
import { dayShare, planAim, plannedMinutes } from './pace';
import { type Plan, PLAN_DAYS, type Schedule } from './plan.schema';
import { dayCurve } from './sky';
import { findSession, type Obstacle, type PlannedSession } from './slot';
import { planTip } from './tips';

export interface PlanFacts {
  now: number;
  profile: Pick<Profile, 'skinType' | 'goalShade' | 'defaultSpf'>;
  place: Coordinates;
  outlook: Outlook;
  /** The log from PLAN_LOOKBACK_DAYS before the plan to its end. */
  sessions: readonly Session[];
  live: Pick<LiveSession, 'type' | 'date' | 'startAt'> | null;
  doseTodayJm2: number;
}

/** `off` is not a preferred day, and `enough` a day whose share was used up by time outside. */
export type PlanState = 'open' | 'live' | 'done' | 'skipped' | 'rest' | 'off' | 'enough' | Obstacle;

export interface PlanDay {
  date: string;
  state: PlanState;
  /** Planned on an open day, and logged on a done one. */
  minutes: number;
  /** Only an open day has one. */
  session: PlannedSession | null;
  /** Whether its UV comes from the clear-sky model. */
  estimate: boolean;
  /** How far the place's clock is ahead of UTC. */
  offset: number;
  tip: string;
}

type Draft = Omit<Plan, 'id' | 'createdAt'>;

/** How many tanning days in a row there would be if this date were one. */
function runThrough(date: string, tanning: Set<string>): number {
  const reach = (from: string, step: number): number => {
    const next = shiftDate(from, step);
    return tanning.has(next) ? 1 + reach(next, step) : 0;
  };
  return reach(date, -1) + 1 + reach(date, 1);
}

/** Works out a day by its index. Ask in order, since each planned day bears on those after it. */
function planner(plan: Draft, facts: PlanFacts): (index: number) => PlanDay {
  const { now, outlook, live } = facts;
  const { skinType, goalShade, defaultSpf: spf } = facts.profile;
  const { today, offsetOn, dateOf } = placeCalendar(outlook, now);
  const aim = planAim(goalShade, facts.sessions);
  const done = new Map<string, number>();
  for (const session of facts.sessions.filter(({ type }) => type !== 'outside'))
    done.set(dateOf(session), (done.get(dateOf(session)) ?? 0) + sessionMinutes(session));
  const liveDate = live && live.type !== 'outside' ? dateOf(live) : null;
  /** Grows as days are planned. */
  const tanning = new Set([...done.keys(), ...(liveDate ? [liveDate] : [])]);

  function decide(date: string, day: Span, curve: Curve): PlannedSession | PlanState {
    if (date === liveDate) return 'live';
    if (done.has(date)) return 'done';
    if (plan.skipped.includes(date)) return 'skipped';
    if (runThrough(date, tanning) > (aim === 'build' ? 2 : 1)) return 'rest';
    if (!plan.weekdays.some((weekday) => weekday % 7 === new Date(date).getUTCDay())) return 'off';
    if (date < today) return tanWindows(curve, day).length > 0 ? 'skipped' : 'too-weak';
    const recent = [...tanning].filter((each) => each < date && daysBetween(each, date) <= PLAN_DAYS);
    const share = dayShare(aim, goalShade, recent.length);
    const minutesFrom = (at: number): number => {
      const doseTodayJm2 = date === today || at < nextMidnight(now) ? facts.doseTodayJm2 : 0;
      return plannedMinutes({ skinType, spf, curve, now: at, doseTodayJm2 }, share);
    };
    return findSession({ curve, day, now, times: plan.times, minutesFrom });
  }

  return (index) => {
    const date = shiftDate(plan.startDate, index);
    const offset = offsetOn(date);
    const day = { from: Date.parse(date) - offset, to: Date.parse(date) - offset + DAY };
    const curve = dayCurve(outlook.curve, facts.place, day);
    const decision = decide(date, day, curve);
    const session = typeof decision === 'string' ? null : decision;
    if (session) tanning.add(date);
    const tipFacts = {
      ...conditionsAt(outlook, session?.from ?? day.from),
      spf,
      minutes: session?.minutes ?? 0,
      afterSun: tanning.has(date) || tanning.has(shiftDate(date, -1)),
      peakUv: highestUv(curve, day) ?? 0,
    };
    return {
      date,
      offset,
      session,
      state: typeof decision === 'string' ? decision : 'open',
      minutes: session?.minutes ?? done.get(date) ?? 0,
      estimate: date >= today && knownUntil(outlook.curve, Math.max(now, day.from)) < day.to - HOUR,
      tip: planTip(tipFacts, index),
    };
  };
}

export function planDays(plan: Draft, facts: PlanFacts): PlanDay[] {
  const dayAt = planner(plan, facts);
  return Array.from({ length: PLAN_DAYS }, (_, index) => dayAt(index));
}

/** Today, or the first day of a plan that has yet to start. No planned day comes before it, so it is cheap. */
export function currentPlanDay(plan: Draft, facts: PlanFacts): PlanDay | null {
  const index = Math.max(0, daysBetween(plan.startDate, placeCalendar(facts.outlook, facts.now).today));
  return index < PLAN_DAYS ? planner(plan, facts)(index) : null;
}

/** A plan starts today, or tomorrow once today's sun is past. */
export function draftPlan(schedule: Schedule, facts: PlanFacts): Draft {
  const draft = { ...schedule, skipped: [], startDate: placeCalendar(facts.outlook, facts.now).today };
  const isLate = currentPlanDay(draft, facts)?.state === 'past';
  return isLate ? { ...draft, startDate: shiftDate(draft.startDate, 1) } : draft;
}
