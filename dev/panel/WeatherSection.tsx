import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { selectedPlace } from '@/stores/places.store';
import { phone } from '../browser/phone';
import { type World, world } from '../browser/world';
import { SAMPLE_PLACES } from '../stand-ins/sample-places';
import { Check, Section, Select } from './controls';

const UV_PINS = ['off', ...Array.from({ length: 16 }, (_, uv) => String(uv))];

/** Changes the world, then does what a pull to refresh does, which a browser cannot. */
async function changeWorld(change: Partial<World>): Promise<void> {
  world.setState(change);
  const stores = phone.getState().runtime?.getState().stores;
  await stores?.places.locate();
  const place = stores && selectedPlace(stores.places.getState());
  if (place) await stores.forecasts.refresh(place, 0);
}

export function WeatherSection(): ReactNode {
  const { position, fakeServer, offline } = useStore(world);
  return (
    <Section title="Place and weather">
      <Select
        label="Phone is in"
        options={[...SAMPLE_PLACES.map(({ name }) => name), 'no fix']}
        value={SAMPLE_PLACES.find(({ lat }) => lat === position?.lat)?.name ?? 'no fix'}
        onChange={(name) =>
          void changeWorld({ position: SAMPLE_PLACES.find((place) => place.name === name) ?? null })
        }
      />
      <Select
        label="Pin UV"
        options={UV_PINS}
        value={String(fakeServer?.weather.uv ?? 'off')}
        onChange={(uv) =>
          void changeWorld({
            fakeServer: uv === 'off' ? null : { ...fakeServer, weather: { uv: Number(uv) } },
          })
        }
      />
      <Check label="Offline" value={offline} onChange={(value) => void changeWorld({ offline: value })} />
      {fakeServer && (
        <>
          <p>While UV is pinned, the fake server answers every request.</p>
          <Check
            label="Slow"
            value={!!fakeServer.delayMs}
            onChange={(slow) =>
              void changeWorld({ fakeServer: { ...fakeServer, delayMs: slow ? 10_000 : 0 } })
            }
          />
          <Check
            label="Failing"
            value={!!fakeServer.failing}
            onChange={(failing) => void changeWorld({ fakeServer: { ...fakeServer, failing } })}
          />
          <Check
            label="Refusing"
            value={!!fakeServer.refusing}
            onChange={(refusing) => void changeWorld({ fakeServer: { ...fakeServer, refusing } })}
          />
        </>
      )}
    </Section>
  );
}
