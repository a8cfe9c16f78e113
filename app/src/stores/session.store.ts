import {
  beginSession,
  dayTotals,
  type DayTotals,
  endSession,
  type LiveSession,
  liveSessionSchema,
  pauseSession,
  phoneDate,
  prepareStart,
  type Profile,
  resumeSession,
  type SessionWish,
  settle,
  shiftDate,
  shiftSession,
  type StartBlock,
  summarise,
} from '@apricate/rules';
import type { ClockStore } from './clock.store';
import type { ForecastStore } from './forecast.store';
import { type LogStore, sessionKey } from './log.store';
import { type PlacesStore, selectedPlace } from './places.store';
import type { Records } from './records';
import { type Readable, stored } from './stored';
import type { SunscreenStore } from './sunscreen.store';

type Transition = (session: LiveSession, now: number) => LiveSession;

export interface SessionStore extends Readable<LiveSession | null> {
  /** Starts a session, or says why none can start. An ended one is saved first, which may throw a SaveError. */
  start(wish: SessionWish): StartBlock | null;
  pause(): void;
  resume(): void;
  end(): void;
  reapply(): void;
  amend(edit: Partial<Pick<LiveSession, 'reviewed' | 'extraMin' | 'sunCameOut' | 'note' | 'shade'>>): void;
  /** Replaces the live session, if there is one, with the result of `transition` at the current time. */
  applyTransition(transition: Transition): void;
  /** Moves the ended session into the log. Throws a SaveError and keeps it. */
  save(): void;
  discard(): void;
  /** A date's totals from the log and from this session. */
  totals(date: string, now: number): DayTotals;
}

interface Needs {
  records: Records;
  clock: ClockStore;
  profile: Readable<Profile | null>;
  places: PlacesStore;
  forecasts: ForecastStore;
  log: LogStore;
  sunscreen: SunscreenStore;
  randomId(): string;
}

export function createSessionStore(needs: Needs): SessionStore {
  const { records, clock, log, sunscreen } = needs;
  const live = stored<LiveSession | null>(records, 'live-session', liveSessionSchema, null);

  function catchUp(now: number, leap: number): void {
    const session = live.getState();
    const by = Math.min(leap, now - (session?.seenAt ?? now));
    if (by < 0) sunscreen.shift(by);
    if (session) live.keep(settle(by < 0 ? shiftSession(session, by) : session, now));
  }

  function applyTransition(transition: Transition): void {
    clock.tick();
    const session = live.getState();
    const nextSession = session && transition(session, clock.getState().second);
    if (nextSession === session) return;
    live.keep(nextSession);
    // Re-renders every screen that shows the time, so it runs only after a change.
    clock.read();
  }

  function totals(date: string, now: number): DayTotals {
    const session = live.getState();
    const logged = log.between(shiftDate(date, -1), date).filter(({ id }) => id !== session?.id);
    return dayTotals(date, session ? [...logged, summarise(session, now)] : logged);
  }

  function save(): void {
    const session = live.getState();
    if (!session?.end) return;
    log.save(summarise(session, session.end.at));
    live.keep(null);
  }

  const restored = live.getState();
  // The app was stopped between saving a session and clearing it.
  if (restored && log.getState().includes(sessionKey(restored))) live.keep(null);
  catchUp(clock.getState().second, 0);
  clock.subscribe(({ second, leap }, before) => catchUp(second, leap === before.leap ? 0 : leap.by));

  return {
    ...live,
    applyTransition,
    totals,
    save,
    start(wish) {
      const now = clock.read();
      const skinType = needs.profile.getState()?.skinType;
      if (!skinType || live.getState()?.end === null) return null;
      const place = selectedPlace(needs.places.getState());
      const outlook = needs.forecasts.outlook(place);
      const start = prepareStart(wish, { now, skinType, place, outlook, today: totals(phoneDate(now), now) });
      if (typeof start === 'string') return start;
      save();
      if (start.spf > 0) sunscreen.wear();
      live.keep(beginSession({ ...start, id: needs.randomId() }));
      return null;
    },
    pause: () => applyTransition(pauseSession),
    resume() {
      // If `resumeSession` refuses, the screen needs the current time to show the reason.
      clock.read();
      applyTransition(resumeSession);
    },
    end: () => applyTransition(endSession),
    reapply() {
      sunscreen.apply();
      applyTransition((session, now) => ({ ...session, reappliedAt: [...session.reappliedAt, now] }));
    },
    amend: (edit) => applyTransition((session) => ({ ...session, ...edit })),
    discard: () => live.keep(null),
  };
}
