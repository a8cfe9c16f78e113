import { DAY, HOUR, MINUTE } from '@apricate/rules';
import { type ReactNode, useSyncExternalStore } from 'react';
import { selectedPlace } from '@/stores/places.store';
import { phone } from '../browser/phone';
import { moveClock, nextNoon, now, world } from '../browser/world';
import { Section } from './controls';

const STEPS = { '−1 h': -HOUR, '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 h': HOUR, '+1 day': DAY };

export function stamp(at: number): string {
  return new Date(at).toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

function poll(redraw: () => void): () => void {
  const timer = setInterval(redraw, 200);
  return () => clearInterval(timer);
}

function toMidday(): void {
  const places = phone.getState().runtime?.getState().stores?.places.getState();
  const place = (places && selectedPlace(places)) ?? world.getState().position;
  moveClock(nextNoon(place?.lon ?? 0, now()) - now());
}

export function ClockSection(): ReactNode {
  const time = useSyncExternalStore(poll, () => stamp(now()));
  return (
    <Section title={`Clock · ${time}`}>
      <button onClick={toMidday}>Midday</button>
      {Object.entries(STEPS).map(([label, by]) => (
        <button key={label} onClick={() => moveClock(by)}>
          {label}
        </button>
      ))}
      <button onClick={() => world.setState({ clockOffset: 0 })}>Real time</button>
    </Section>
  );
}
