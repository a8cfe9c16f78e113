import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Storage } from '@/ports';

/** The version of everything stored and of the backup file. Raising it takes a tested migration. */
export const FORMAT = 1;
export const SET_ASIDE = 'unreadable/';

export class SaveError extends Error {
  constructor(cause: unknown) {
    super('Your phone could not store this. Free up some space and try again.', { cause });
  }
}

/** Validated JSON records, one to a key, so that no write touches more than it changed. */
export interface Records {
  /** A record that cannot be read is moved under SET_ASIDE and counts as absent. */
  read<T>(key: string, schema: z.ZodType<T>): T | null;
  /** Null removes the record. Throws a SaveError. */
  write(key: string, value: unknown): void;
  /** For what must go on regardless, such as a countdown: a failure lands in `unsaved`. */
  keep(key: string, value: unknown): void;
  unsaved: StoreApi<Record<string, unknown>>;
  retryUnsaved(): void;
  keys(prefix: string): string[];
  /** Drops every later write, so that a late reply cannot bring deleted data back. */
  close(): void;
  isClosed(): boolean;
}

export function isNewerFormat(storage: Storage): boolean {
  return Number(storage.get('format')) > FORMAT;
}

export function openRecords(storage: Storage): Records {
  const keys = new Set(storage.keys());
  const unsaved = createStore<Record<string, unknown>>(() => ({}));
  let closed = false;

  function put(key: string, text: string | null): void {
    if (closed) return;
    if (text === null) {
      storage.remove(key);
      keys.delete(key);
    } else {
      if (key !== 'format' && !keys.has('format')) put('format', String(FORMAT));
      storage.set(key, text);
      keys.add(key);
    }
  }

  function setAside(key: string, text: string): void {
    let copy = 1;
    while (keys.has(`${SET_ASIDE}${key}/${copy}`)) copy += 1;
    try {
      put(`${SET_ASIDE}${key}/${copy}`, text);
      put(key, null);
    } catch {
      // With no room for the copy, the record stays where it is.
    }
  }

  function write(key: string, value: unknown): void {
    try {
      put(key, value === null ? null : JSON.stringify(value));
    } catch (error) {
      throw new SaveError(error);
    }
    const { [key]: superseded, ...rest } = unsaved.getState();
    if (superseded !== undefined) unsaved.setState(rest, true);
  }

  function keep(key: string, value: unknown): void {
    try {
      write(key, value);
    } catch {
      unsaved.setState({ [key]: value });
    }
  }

  return {
    write,
    keep,
    unsaved,
    read(key, schema) {
      const text = storage.get(key);
      if (text === undefined) return null;
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        setAside(key, text);
        return null;
      }
    },
    retryUnsaved: () => Object.entries(unsaved.getState()).forEach(([key, value]) => keep(key, value)),
    keys: (prefix) => [...keys].filter((key) => key.startsWith(prefix)),
    close: () => void (closed = true),
    isClosed: () => closed,
  };
}
