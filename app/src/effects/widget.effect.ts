import { phoneOffset, WIDGET_STEP, widgetTimeline } from '@apricate/rules';
import { shallow } from 'zustand/shallow';
import type { Stores } from '@/stores';
import { selectedPlace } from '@/stores/places.store';
import { changeOf, type Effect, serialEffect } from './effect';

/** Hands the home-screen widget the timeline for the chosen place. */
export function widgetEffect({ clock, forecasts, places, ports, profile }: Stores): Effect {
  let shownFor: unknown[] = [];

  return serialEffect(async () => {
    const { second: now, hour12 } = clock.getState();
    const place = profile.getState() && selectedPlace(places.getState());
    const outlook = forecasts.outlook(place);
    const inputs = [outlook, place?.name, hour12, phoneOffset(now), Math.floor(now / WIDGET_STEP)];
    if (shallow(inputs, shownFor)) return;
    if (place && outlook)
      await ports.widget.show(widgetTimeline({ now, outlook, place: place.name, hour12 }));
    else await ports.widget.clear();
    shownFor = inputs;
  }, [
    changeOf(profile, (person) => person !== null),
    changeOf(places),
    changeOf(forecasts),
    changeOf(clock, ({ hour12 }) => hour12),
    changeOf(clock, ({ leap }) => leap),
  ]);
}
