import { clearSkyUv, type Coordinates, DAY, HOUR } from '@apricate/rules';
import { createStore, type StoreApi } from 'zustand';
import type { Permission } from '@/ports';
import type { ServerSwitches } from '../stand-ins/fake-server';
import { createMemoryNotifier, EMPTY_INBOX } from '../stand-ins/memory-notifier';
import { SAMPLE_PLACES } from '../stand-ins/sample-places';

/** Everything around the simulated phone. The dev panel and the browser tests both change it. */
export interface World {
  /** How far the phone's clock is ahead of the real one. */
  clockOffset: number;
  /** Stands in for the real clock, so that time moves only with `clockOffset`. */
  frozenAt: number | null;
  /** Null for a phone that finds no position. */
  position: Coordinates | null;
  locationPermission: Permission;
  /** What the person says when asked. */
  locationAnswer: Permission;
  offline: boolean;
  /** Set, the fake server answers in place of the real one. */
  fakeServer: ServerSwitches | null;
  apiUrl: string;
  app: 'open' | 'background' | 'closed';
  storageFull: boolean;
  textScale: number;
}

/** A store that outlives a reload, as the world outlives a restart of the app. */
export function lasting<T extends object>(name: string, initial: T): StoreApi<T> {
  const key = `dev/${name}`;
  const store = createStore<T>(() => ({ ...initial, ...JSON.parse(localStorage.getItem(key) ?? '{}') }));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}

/** The first solar noon at a longitude from an instant on. */
export function nextNoon(lon: number, from: number): number {
  const noon = 12 * HOUR - (lon / 360) * DAY;
  return Math.round(Math.ceil((from - noon) / DAY) * DAY + noon);
}

/** Whatever the season, a newcomer starts where midday is good for a session. */
function pleasantPlace(): Coordinates {
  const gap = (place: Coordinates): number =>
    Math.abs(clearSkyUv(place, nextNoon(place.lon, Date.now())) - 6);
  return SAMPLE_PLACES.reduce((best, place) => (gap(place) < gap(best) ? place : best));
}

export const world = lasting<World>('world', {
  clockOffset: 0,
  frozenAt: null,
  position: pleasantPlace(),
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  offline: false,
  fakeServer: null,
  apiUrl: `http://${location.hostname}:8787`,
  app: 'open',
  storageFull: false,
  textScale: 1,
});

export function now(): number {
  const { frozenAt, clockOffset } = world.getState();
  return (frozenAt ?? Date.now()) + clockOffset;
}

export function moveClock(by: number): void {
  world.setState(({ clockOffset }) => ({ clockOffset: clockOffset + by }));
}

export const inbox = lasting('inbox', EMPTY_INBOX);
export const notifier = createMemoryNotifier(inbox, now);

world.subscribe(notifier.fire);
setInterval(notifier.fire, 500);
