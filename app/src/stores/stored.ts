import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Records } from './records';

/** What `useStore` needs. Changes go through a store's own actions. */
export type Readable<T> = Omit<StoreApi<T>, 'setState'>;

/** Live state that mirrors one record. */
export interface Stored<T> extends Readable<T> {
  /** For a form: a failed write throws a SaveError and changes nothing. */
  save(value: T): void;
  /** For what must go on regardless: the state changes even if the write fails. */
  keep(value: T): void;
}

export function stored<T>(records: Records, key: string, schema: z.ZodType<T>, absent: T): Stored<T> {
  const { setState, ...store } = createStore<T>(() => records.read(key, schema) ?? absent);
  return {
    ...store,
    save(value) {
      records.write(key, value);
      setState(value, true);
    },
    keep(value) {
      if (value === store.getState()) return;
      records.keep(key, value);
      setState(value, true);
    },
  };
}
