import { DAY, HOUR, type Coordinates } from '@apricate/rules';
import { pino } from 'pino';
import { readSettings } from '../src/config/settings.config';
import { listen } from '../src/listen';
import { createServer } from '../src/server';
import { createServices } from '../src/services';
import type { WeatherSource } from '../src/services/forecast/reading';

/** The same UV at every hour. `reads` lists the places of each read. */
export function steadyWeather(uv = 5, now = Date.now) {
  const reads: Coordinates[][] = [];
  const steady = (value: number) => ({
    from: Math.floor(now() / HOUR) * HOUR - 2 * DAY,
    values: Array<number>(11 * 24).fill(value),
  });
  return {
    reads,
    async read(places: Coordinates[]) {
      reads.push(places);
      const models = [{ uv: steady(uv), uvClear: steady(uv) }];
      return places.map(() => ({ source: 'Test weather', models, tempC: steady(24), cloudPct: steady(0) }));
    },
  };
}

interface Options {
  /** Environment variables. */
  env?: Record<string, string>;
  weather?: WeatherSource;
  now?: () => number;
}

/** The real server, in this process, on a free loopback port. `logs` holds each line that it logged. */
export async function startServer({ env = {}, now = Date.now, weather }: Options = {}) {
  const settings = readSettings({ PORT: '0', HOST: '127.0.0.1', REQUESTS_PER_MINUTE: '100000', ...env });
  const logs: string[] = [];
  const logger = pino({ base: null, timestamp: false }, { write: (line) => logs.push(line) });
  const services = createServices({ settings, logger, weather: weather ?? steadyWeather(5, now), now });
  const { port, close } = await listen(createServer(services), services);
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    services,
    logs,
    close,
    request: (path: string, init?: RequestInit) => fetch(url + path, init),
  };
}
