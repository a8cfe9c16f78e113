import { SECOND } from '@apricate/rules';
import type { Unsubscribe } from '@/ports';
import type { Stores } from '@/stores';

/** Ticks the clock while the app is on screen, and catches up with the world on each return. */
export function followForeground(stores: Stores, onReturn: () => void): Unsubscribe {
  const { clock, places, ports, records, session } = stores;
  let ticker: ReturnType<typeof setInterval> | undefined;

  function follow(active: boolean): void {
    clearInterval(ticker);
    records.retryUnsaved();
    if (active) {
      ticker = setInterval(clock.tick, SECOND);
      clock.read();
      clock.readHabits();
      places.locate().catch(console.error);
      onReturn();
    } else {
      // Lets the next launch tell that the clock was set back in between.
      session.change((live, now) => (live.end ? live : { ...live, seenAt: now }));
    }
  }

  if (ports.device.isActive()) follow(true);
  const unsubscribe = ports.device.onActiveChange(follow);
  return () => {
    clearInterval(ticker);
    unsubscribe();
  };
}
