import {
  type DayTotals,
  type LiveSession,
  type Outlook,
  phoneDate,
  type Place,
  type Profile,
} from '@apricate/rules';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '.';
import type { ForecastStatus } from './forecast.store';
import { selectedPlace } from './places.store';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('No stores were provided.');
  return stores;
}

/** The time, redrawing once a minute and after every action. */
export function useNow(): number {
  return useStore(useStores().clock, ({ now }) => now);
}

/** The time, redrawing every second. Keep it to the smallest component that shows a countdown. */
export function useSecond(): number {
  return useStore(useStores().clock, ({ second }) => second);
}

/** The phone's date, redrawing at midnight. */
export function useDate(): string {
  return useStore(useStores().clock, ({ now }) => phoneDate(now));
}

export function useHour12(): boolean {
  return useStore(useStores().clock, ({ hour12 }) => hour12);
}

/** For the screens after onboarding. */
export function useProfile(): Profile {
  const profile = useStore(useStores().profile);
  if (!profile) throw new Error('Onboarding is not finished.');
  return profile;
}

export function usePlace(): Place | null {
  return useStore(useStores().places, selectedPlace);
}

export function useForecast(place: Place | null): ForecastStatus & { outlook: Outlook | null } {
  const { forecasts } = useStores();
  const status = useStore(forecasts, (all) => place && all[place.id]);
  const outlook = useStore(forecasts, () => forecasts.outlook(place));
  return { loading: false, fault: null, ...status, outlook };
}

export function useLiveSession(): LiveSession | null {
  return useStore(useStores().session);
}

/** Today's dose and vitamin D from sessions, the one under way included. */
export function useTodayTotals(): DayTotals {
  const { log, session } = useStores();
  const now = useNow();
  useStore(log);
  useStore(session);
  return session.totals(phoneDate(now), now);
}
