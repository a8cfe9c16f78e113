import { manualVitDSchema } from '@apricate/rules';
import { createStore } from 'zustand';
import type { Records } from './records';
import type { Readable } from './stored';

export const VITAMIN_D_PREFIX = 'vitamin-d/';

/** The figures entered by hand, a record to a day. The state holds those changed since the app opened. */
export interface VitaminDStore extends Readable<Record<string, number>> {
  manualIu(date: string): number;
  /** Throws a SaveError. */
  adjust(date: string, byIu: number): void;
}

export function createVitaminDStore(records: Records): VitaminDStore {
  const { setState, ...store } = createStore<Record<string, number>>(() => ({}));

  function manualIu(date: string): number {
    return store.getState()[date] ?? records.read(VITAMIN_D_PREFIX + date, manualVitDSchema)?.manualIu ?? 0;
  }

  return {
    ...store,
    manualIu,
    adjust(date, byIu) {
      const sum = manualIu(date) + byIu;
      records.write(VITAMIN_D_PREFIX + date, sum === 0 ? null : { date, manualIu: sum });
      setState({ [date]: sum });
    },
  };
}
