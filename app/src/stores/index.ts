import { type Plan, planSchema, type Profile, profileSchema } from '@apricate/rules';
import { z } from 'zod';
import type { Api, Ports } from '@/ports';
import { type AlertsStore, createAlertsStore } from './alerts.store';
import { undoUnfinishedBatch } from './batch';
import { type ClockStore, createClockStore } from './clock.store';
import { createForecastStore, type ForecastStore } from './forecast.store';
import { createLogStore, type LogStore } from './log.store';
import { createPlacesStore, type PlacesStore } from './places.store';
import { createPremiumStore, type PremiumStore } from './premium.store';
import { openRecords, type Records } from './records';
import { createScansStore, type ScansStore } from './scans.store';
import { createSessionStore, type SessionStore } from './session.store';
import { stored, type Stored } from './stored';
import { createSunscreenStore, type SunscreenStore } from './sunscreen.store';
import { createVitaminDStore, type VitaminDStore } from './vitamin-d.store';

export interface Stores {
  ports: Ports;
  api: Api;
  records: Records;
  clock: ClockStore;
  /** Null until onboarding is finished. */
  profile: Stored<Profile | null>;
  places: PlacesStore;
  forecasts: ForecastStore;
  log: LogStore;
  vitaminD: VitaminDStore;
  sunscreen: SunscreenStore;
  session: SessionStore;
  alerts: AlertsStore;
  scans: ScansStore;
  premium: PremiumStore;
  plan: Stored<Plan | null>;
  /** Removes all that the app holds, and starts again from onboarding with new stores. */
  deleteAll(): Promise<void>;
  /** Starts again with new stores on what is stored now. */
  reopen(): Promise<void>;
}

export function createStores(ports: Ports, restarts: Pick<Stores, 'deleteAll' | 'reopen'>): Stores {
  const records = openRecords(ports.storage);
  undoUnfinishedBatch(records);
  const randomId = (): string => ports.device.randomId();
  const installId = stored(records, 'install-id', z.string(), '');
  const api = ports.connect(() => {
    if (!installId.getState()) installId.keep(randomId());
    return installId.getState();
  });
  const clock = createClockStore(ports);
  const profile = stored<Profile | null>(records, 'profile', profileSchema, null);
  const places = createPlacesStore(records, ports.locator);
  const forecasts = createForecastStore(records, api, clock);
  const log = createLogStore(records);
  const sunscreen = createSunscreenStore(records, clock);
  const session = createSessionStore({
    records,
    clock,
    profile,
    places,
    forecasts,
    log,
    sunscreen,
    randomId,
  });
  return {
    ports,
    api,
    records,
    clock,
    profile,
    places,
    forecasts,
    log,
    sunscreen,
    session,
    alerts: createAlertsStore(records, ports.notifier, clock),
    premium: createPremiumStore(records, clock, ports.billing),
    plan: stored<Plan | null>(records, 'plan', planSchema, null),
    scans: createScansStore(records, api, clock, ports),
    vitaminD: createVitaminDStore(records),
    ...restarts,
  };
}
