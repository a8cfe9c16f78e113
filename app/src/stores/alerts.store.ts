import { type AlertLedger, instantSchema, SECOND, TEST_ALERT_ID } from '@apricate/rules';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Notifier, Permission } from '@/ports';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import { type Readable, stored, type Stored } from './stored';

export const TEST_ALERT_SECONDS = 5;

interface AlertsState {
  /** Null until the system has answered. */
  permission: Permission | null;
  /** Whether the last attempt to schedule the wanted alerts failed. */
  failed: boolean;
}

export interface AlertsStore extends Readable<AlertsState> {
  ledger: Stored<AlertLedger>;
  report(state: Partial<AlertsState>): void;
  request(): Promise<Permission>;
  /** Leaves time to lock the phone, which is how alerts are usually met. */
  sendTest(): Promise<void>;
}

export function createAlertsStore(records: Records, notifier: Notifier, clock: ClockStore): AlertsStore {
  const { setState, ...store } = createStore<AlertsState>(() => ({ permission: null, failed: false }));
  return {
    ...store,
    ledger: stored(records, 'alert-ledger', z.record(z.string(), instantSchema), {}),
    report: setState,
    async request() {
      const permission = await notifier.requestPermission();
      setState({ permission });
      return permission;
    },
    sendTest() {
      const at = clock.read() + TEST_ALERT_SECONDS * SECOND;
      return notifier.schedule(TEST_ALERT_ID, at, 'Alerts are working', 'This is how a sun alert arrives.');
    },
  };
}
