import { type Session, sessionSchema } from '@apricate/rules';
import { createStore } from 'zustand';
import type { Records } from './records';
import type { Readable } from './stored';

const PREFIX = 'session/';

/** Keys sort by date and start, so the log is listed and searched without reading a record. */
export function sessionKey({ date, startAt, id }: Pick<Session, 'date' | 'startAt' | 'id'>): string {
  return `${PREFIX}${date}/${startAt}/${id}`;
}

export function dateOfKey(key: string): string {
  return key.slice(PREFIX.length, PREFIX.length + 10);
}

/** The state is the saved sessions' keys, newest first. It is a new array after every change. */
export interface LogStore extends Readable<readonly string[]> {
  read(key: string): Session | null;
  /** The sessions of these dates and those between, newest first. */
  between(from: string, to: string): Session[];
  /** Adds or replaces one session. Throws a SaveError. */
  save(session: Session): void;
  remove(session: Session): void;
}

export function createLogStore(records: Records): LogStore {
  const { setState, ...store } = createStore<readonly string[]>(() => records.keys(PREFIX).sort().reverse());
  const parsed = new Map<string, Session | null>();
  const without = (key: string): string[] => store.getState().filter((each) => each !== key);

  function read(key: string): Session | null {
    if (!parsed.has(key)) {
      parsed.set(key, records.read(key, sessionSchema));
      // Reading happens during a render, when the list must not change.
      if (!parsed.get(key)) queueMicrotask(() => setState(without(key), true));
    }
    return parsed.get(key) ?? null;
  }

  return {
    ...store,
    read,
    between(from, to) {
      const keys = store.getState();
      const older = keys.findIndex((key) => dateOfKey(key) < from);
      return keys
        .slice(0, older < 0 ? undefined : older)
        .flatMap((key) => (dateOfKey(key) <= to ? (read(key) ?? []) : []));
    },
    save(session) {
      const key = sessionKey(session);
      records.write(key, session);
      parsed.set(key, session);
      const keys = without(key);
      const older = keys.findIndex((each) => each < key);
      keys.splice(older < 0 ? keys.length : older, 0, key);
      setState(keys, true);
    },
    remove(session) {
      const key = sessionKey(session);
      records.write(key, null);
      parsed.set(key, null);
      setState(without(key), true);
    },
  };
}
