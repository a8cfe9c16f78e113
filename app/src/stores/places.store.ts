import { coarsen, type Place, placeSchema } from '@apricate/rules';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Locator, Permission } from '@/ports';
import type { Records } from './records';
import { type Readable, stored } from './stored';

const CURRENT_ID = 'current';

const placesSchema = z.object({
  /** The most recently chosen first. */
  saved: z.array(placeSchema),
  current: placeSchema.nullable(),
  selectedId: z.string(),
});

type Places = z.infer<typeof placesSchema>;

interface Locating {
  /** Null until the system has answered. */
  permission: Permission | null;
  status: 'idle' | 'locating' | 'failed';
}

export interface PlacesStore extends Readable<Places> {
  locating: Readable<Locating>;
  /** Follows the phone if that is allowed and chosen. It never asks. */
  locate(): Promise<void>;
  /** Asks if need be and switches to the phone's position. Says whether that worked. */
  followPhone(): Promise<boolean>;
  /** Saves a place and switches to it. */
  choose(place: Place): void;
  /** Saves places without switching. */
  add(...places: Place[]): void;
  remove(place: Place): void;
}

export function selectedPlace({ saved, current, selectedId }: Places): Place | null {
  return saved.find(({ id }) => id === selectedId) ?? current;
}

export function createPlacesStore(records: Records, locator: Locator): PlacesStore {
  const places = stored(records, 'places', placesSchema, {
    saved: [],
    current: null,
    selectedId: CURRENT_ID,
  });
  const locating = createStore<Locating>(() => ({ permission: null, status: 'idle' }));

  async function findPhone(): Promise<boolean> {
    locating.setState({ permission: 'granted', status: 'locating' });
    try {
      const where = coarsen(await locator.position());
      const current = { ...where, id: CURRENT_ID, name: 'My location', area: '', isCurrent: true };
      const before = places.getState();
      if (before.current?.lat !== where.lat || before.current.lon !== where.lon)
        places.keep({ ...before, current });
      locating.setState({ status: 'idle' });
      return true;
    } catch {
      locating.setState({ status: 'failed' });
      return false;
    }
  }

  function withSaved(added: Place[]): Places {
    const before = places.getState();
    const rest = before.saved.filter(({ id }) => !added.some((place) => place.id === id));
    return { ...before, saved: [...added, ...rest] };
  }

  return {
    ...places,
    locating,
    async locate() {
      const permission = await locator.permission();
      const before = places.getState();
      if (permission === 'denied' && before.current) places.keep({ ...before, current: null });
      if (permission === 'granted' && selectedPlace(before)?.isCurrent !== false) await findPhone();
      else locating.setState({ permission });
    },
    async followPhone() {
      const permission = await locator.requestPermission();
      locating.setState({ permission });
      if (permission !== 'granted' || !(await findPhone())) return false;
      places.keep({ ...places.getState(), selectedId: CURRENT_ID });
      return true;
    },
    choose: (place) => places.keep({ ...withSaved([place]), selectedId: place.id }),
    add: (...added) => places.save(withSaved(added)),
    remove(place) {
      const before = places.getState();
      places.keep({ ...before, saved: before.saved.filter(({ id }) => id !== place.id) });
    },
  };
}
