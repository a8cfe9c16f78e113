import { clearSkyUv, type Coordinates, DAY, HOUR, sunHeight } from '@apricate/rules';
import type { Reading, Series, WeatherSource } from '@apricate/server/src/services/forecast/reading';

const HOURS = 11 * 24;

/** The same number from 0 to 1 for the same seed and step. */
function seeded(seed: number, step: number): number {
  const wave = Math.sin(seed * 12.9898 + step * 78.233) * 43_758.5453;
  return wave - Math.floor(wave);
}

/** Drifts smoothly from one seeded number to the next over each period. */
function drift(seed: number, at: number, period: number): number {
  const step = Math.floor(at / period);
  const eased = (1 - Math.cos((at / period - step) * Math.PI)) / 2;
  return seeded(seed, step) * (1 - eased) + seeded(seed, step + 1) * eased;
}

/** From 0 to 1. Neighbouring places share their sky, and it is fair more often than not. */
function cloudAt({ lat, lon }: Coordinates, at: number): number {
  const seed = Math.round(lat) * 361 + Math.round(lon);
  const cover = 0.9 * drift(seed, at, 30 * HOUR) + 0.4 * drift(seed + 0.5, at, 5 * HOUR) - 0.3;
  return Math.min(1, Math.max(0, cover));
}

/** The season lags the noon sun by a month, and the day is warmest at three in the afternoon. */
function temperatureAt(place: Coordinates, at: number, cloud: number): number {
  const sinceNoon = ((at + (place.lon / 360) * DAY) % DAY) - DAY / 2;
  const season = sunHeight(place, at - sinceNoon - 30 * DAY);
  const mean = -15 + 25 * season + 19 * Math.cos((place.lat * Math.PI) / 180);
  return mean + (5 - 3 * cloud) * Math.cos((2 * Math.PI * (sinceNoon - 3 * HOUR)) / DAY);
}

function simulate(place: Coordinates, now: number): Reading {
  const from = Math.floor(now / DAY) * DAY - 2 * DAY;
  const hours = Array.from({ length: HOURS }, (_, hour) => {
    const at = from + hour * HOUR;
    return { at, cloud: cloudAt(place, at), clear: clearSkyUv(place, at) };
  });
  const series = (value: (hour: (typeof hours)[number]) => number): Series => ({
    from,
    values: hours.map(value),
  });
  return {
    source: 'Simulated weather',
    // Scattered cloud takes little UV away, and an overcast sky about two thirds.
    models: [
      {
        uv: series(({ clear, cloud }) => clear * (1 - 0.65 * cloud ** 3)),
        uvClear: series(({ clear }) => clear),
      },
    ],
    tempC: series(({ at, cloud }) => temperatureAt(place, at, cloud)),
    cloudPct: series(({ cloud }) => cloud * 100),
  };
}

/** The clear-sky model under seeded cloud. A place and an hour always get the same weather. */
export function createSimulatedWeather(now: () => number): WeatherSource {
  return { read: async (places) => places.map((place) => simulate(place, now())) };
}
