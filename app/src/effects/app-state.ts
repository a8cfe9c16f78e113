import { SECOND } from '@apricate/rules';
import type { Unsubscribe } from '@/ports';
import type { Stores } from '@/stores';

/** Ticks the clock while the app is in the foreground. Calls `onForeground` after launch and on each return. */
export function watchAppState(stores: Stores, onForeground: () => void): Unsubscribe {
  const { clock, places, ports, records, session } = stores;
  let tickInterval: ReturnType<typeof setInterval> | undefined;

  function handleActiveChange(isActive: boolean): void {
    clearInterval(tickInterval);
    records.retryUnsaved();
    if (isActive) {
      tickInterval = setInterval(clock.tick, SECOND);
      clock.read();
      clock.readHabits();
      places.locate().catch(console.error);
      onForeground();
    } else {
      // `seenAt` lets the next launch detect that the clock was set back in between.
      session.applyTransition((live, now) => (live.end ? live : { ...live, seenAt: now }));
    }
  }

  // The first render needs only stored data, so it goes ahead of the effects.
  void ports.device.waitForFrame().then(() => {
    if (!records.isClosed() && ports.device.isActive()) handleActiveChange(true);
  });
  const unsubscribe = ports.device.onActiveChange(handleActiveChange);
  return () => {
    clearInterval(tickInterval);
    unsubscribe();
  };
}
