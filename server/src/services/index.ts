import { HOUR, MINUTE } from '@apricate/rules';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings.config';
import { createForecastService, type ForecastService } from './forecast.service';
import type { WeatherSource } from './forecast/reading';
import { createQuota, type Quota } from './quota.service';

/** What an entry point hands in. */
interface Surroundings {
  settings: Settings;
  logger: Logger;
  weather: WeatherSource;
  now: () => number;
}

export interface Services extends Omit<Surroundings, 'weather'> {
  forecasts: ForecastService;
  requestQuota: Quota;
  scanQuota: Quota;
  close(): Promise<void>;
}

/** The one place where the real services are put together. */
export function createServices({ settings, logger, weather, now }: Surroundings): Services {
  const trustedProxies = settings.TRUSTED_PROXIES;
  const forecasts = createForecastService({ weather, now });

  return {
    settings,
    logger,
    now,
    forecasts,
    requestQuota: createQuota({ uses: settings.REQUESTS_PER_MINUTE, periodMs: MINUTE, trustedProxies }),
    scanQuota: createQuota({ uses: settings.SCANS_PER_HOUR, periodMs: HOUR, trustedProxies }),
    async close() {},
  };
}
