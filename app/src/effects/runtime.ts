import { createStore } from 'zustand';
import type { Ports } from '@/ports';
import { createStores, type Stores } from '@/stores';
import { isNewerFormat } from '@/stores/records';
import type { Readable } from '@/stores/stored';
import { alertsEffect } from './alerts.effect';
import { watchAppState } from './app-state';
import type { Effect } from './effect';
import { forecastEffect, refreshForecasts, rereadEffect } from './forecast.effect';
import { premiumEffect } from './premium.effect';
import { sessionEffect } from './session.effect';
import { widgetEffect } from './widget.effect';

/** In the order in which a change flows through them. */
const EFFECTS: ((stores: Stores) => Effect)[] = [
  premiumEffect,
  forecastEffect,
  rereadEffect,
  sessionEffect,
  alertsEffect,
  widgetEffect,
];

interface RuntimeState {
  /** Null when the stored data is of a newer format. Then nothing reads, writes or schedules. */
  stores: Stores | null;
  /** Rises with each fresh start, so that the screens start afresh too. */
  generation: number;
}

/** The stores with their effects running. An entry makes one, for the screens and background work alike. */
export interface Runtime extends Readable<RuntimeState> {
  /** Reads the forecast if it is due, and resolves once all that follows from it is done. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

export function createRuntime(ports: Ports): Runtime {
  const { setState, ...store } = createStore<RuntimeState>(() => ({ stores: null, generation: 0 }));
  let effects: Effect[] = [];
  let unwatchAppState: (() => void) | undefined;

  function start(): void {
    const stores = createStores(ports, { deleteAll, reopen: () => stop().then(start) });
    effects = EFFECTS.map((create) => create(stores));
    unwatchAppState = watchAppState(stores, () => effects.forEach((effect) => void effect.run()));
    setState(({ generation }) => ({ stores, generation: generation + 1 }));
  }

  async function stop(): Promise<void> {
    unwatchAppState?.();
    store.getState().stores?.records.close();
    await Promise.all(effects.map((effect) => effect.stop()));
  }

  async function deleteAll(): Promise<void> {
    await stop();
    try {
      ports.storage.clear();
      await Promise.all([
        ports.notifier.cancelAll(),
        ports.widget.clear(),
        ports.photos.clear(),
        ports.map.clear(),
        ports.files.clear(),
      ]);
    } finally {
      start();
    }
  }

  if (!isNewerFormat(ports.storage)) start();
  return {
    ...store,
    stop,
    async refresh() {
      const { stores } = store.getState();
      if (!stores) return;
      stores.clock.read();
      await refreshForecasts(stores);
      for (const effect of effects) await effect.run();
    },
  };
}
