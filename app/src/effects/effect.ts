import type { Unsubscribe } from '@/ports';
import type { Readable } from '@/stores/stored';

/** Something outside the app that is kept in step with the stores. */
export interface Effect {
  /** Brings it up to date, and resolves once it is. */
  run(): Promise<void>;
  /** Resolves once nothing of it is under way. */
  stop(): Promise<void>;
}

type Trigger = (run: () => void) => Unsubscribe;

/** A trigger that fires when one part of a store's state changes. */
export function changeOf<T>(store: Readable<T>, part: (state: T) => unknown = (state) => state): Trigger {
  return (run) => store.subscribe((state, before) => part(state) !== part(before) && run());
}

/** Runs `work` on each trigger: one run at a time, and one for all the triggers that fire before it starts. */
export function serialEffect(work: () => Promise<void>, triggers: Trigger[]): Effect {
  let last = Promise.resolve();
  let waiting = false;
  let stopped = false;

  async function next(): Promise<void> {
    waiting = false;
    if (!stopped) await work();
  }

  function run(): Promise<void> {
    if (!waiting) last = last.then(next).catch(console.error);
    waiting = true;
    return last;
  }

  const subscriptions = triggers.map((trigger) => trigger(() => void run()));
  return {
    run,
    stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return last;
    },
  };
}
