import { MINUTE, SECOND } from '@apricate/rules';
import { createStore } from 'zustand';
import type { Ports } from '@/ports';
import type { Readable } from './stored';

interface ClockState {
  /** Moves every second. Only a countdown reads it. */
  second: number;
  /** Moves every minute, and whenever anything happens. */
  now: number;
  hour12: boolean;
  /** A new object each time the wall clock leaps. `by` is negative when it was set back. */
  leap: { by: number };
}

export interface ClockStore extends Readable<ClockState> {
  tick(): void;
  /** The time for an action. Screens move to it too, so they agree with what the action saw. */
  read(): number;
  readHabits(): void;
}

export function createClockStore({ clock, device }: Ports): ClockStore {
  let uptime = clock.uptime();
  const { setState, ...store } = createStore<ClockState>(() => {
    const now = clock.now();
    return { second: now, now, hour12: device.habits().hour12, leap: { by: 0 } };
  });

  function advance(redrawAll: boolean): number {
    const before = store.getState();
    const [wall, uptimeBefore] = [clock.now(), uptime];
    uptime = clock.uptime();
    const by = Math.round(wall - before.second - (uptime - uptimeBefore));
    const leapt = wall < before.second || Math.abs(by) > 2 * SECOND;
    const newMinute = Math.floor(wall / MINUTE) !== Math.floor(before.now / MINUTE);
    setState({
      second: wall,
      now: redrawAll || leapt || newMinute ? wall : before.now,
      leap: leapt ? { by } : before.leap,
    });
    return wall;
  }

  return {
    ...store,
    tick: () => void advance(false),
    read: () => advance(true),
    readHabits: () => setState({ hour12: device.habits().hour12 }),
  };
}
