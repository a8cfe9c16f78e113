import { MINUTE, type Place, rereadSession } from '@apricate/rules';
import type { Stores } from '@/stores';
import { selectedPlace } from '@/stores/places.store';
import { changeOf, type Effect, serialEffect } from './effect';

const SESSION_REREAD = 15 * MINUTE;

/** Where the session under way is. One that started at the phone's position follows the phone. */
function sessionPlace({ session, places }: Stores): Place | null {
  const live = session.getState();
  if (!live?.place || live.end) return null;
  return (live.place.isCurrent && places.getState().current) || live.place;
}

/** Reads whichever of the forecasts in use is due. */
export async function refreshForecasts(stores: Stores): Promise<void> {
  const { forecasts, places } = stores;
  const [outAt, selected] = [sessionPlace(stores), selectedPlace(places.getState())];
  await Promise.all([
    outAt && forecasts.refresh(outAt, SESSION_REREAD),
    selected && forecasts.refresh(selected),
  ]);
}

/** Keeps the forecasts fresh while the app is open, and drops those of places that are gone. */
export function forecastEffect(stores: Stores): Effect {
  const { clock, forecasts, places, session } = stores;
  return serialEffect(async () => {
    const { saved, current } = places.getState();
    forecasts.retain([...saved, current, sessionPlace(stores)].filter((place) => place !== null));
    // Not awaited: a slow read for one place must not hold up the read for the next.
    void refreshForecasts(stores);
  }, [
    changeOf(places),
    changeOf(session, (live) => live?.id),
    changeOf(clock, ({ now }) => Math.floor(now / MINUTE)),
  ]);
}

/** Hands each new forecast to the session under way. */
export function rereadEffect(stores: Stores): Effect {
  const { forecasts, session } = stores;
  return serialEffect(async () => {
    const outlook = forecasts.outlook(sessionPlace(stores));
    if (outlook) session.applyTransition((live, now) => rereadSession(live, outlook.curve, now));
  }, [changeOf(forecasts)]);
}
