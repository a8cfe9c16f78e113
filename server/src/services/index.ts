import { HOUR, MINUTE } from '@apricate/rules';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings.config';
import { connectDatabase } from './database.service';
import { createForecastService, type ForecastService } from './forecast.service';
import type { WeatherSource } from './forecast/reading';
import { createPlacesService, type PlacesService } from './places.service';
import { createQuota, type Quota } from './quota.service';
import { createScanService, type ScanService } from './scan/scan.service';
import { readSpotList } from './spots/spot-list';
import { createSpotsService, type SpotsService } from './spots/spots.service';

/** What an entry point hands in. */
interface Surroundings {
  settings: Settings;
  logger: Logger;
  weather: WeatherSource;
  now: () => number;
}

export interface Services extends Omit<Surroundings, 'weather'> {
  forecasts: ForecastService;
  places: PlacesService;
  spots: SpotsService;
  scans: ScanService;
  requestQuota: Quota;
  scanQuota: Quota;
  close(): Promise<void>;
}

/** The one place where the real services are put together. */
export function createServices({ settings, logger, weather, now }: Surroundings): Services {
  const trustedProxies = settings.TRUSTED_PROXIES;
  const database = settings.DATABASE_URL ? connectDatabase(settings.DATABASE_URL, logger) : undefined;
  const forecasts = createForecastService({
    weather,
    database,
    now,
    mostCells: settings.FORECAST_CACHE_CELLS,
  });
  const scans = createScanService(settings.SCAN_WORKERS, logger);

  return {
    settings,
    logger,
    now,
    forecasts,
    places: createPlacesService(),
    spots: createSpotsService({ list: readSpotList(settings.SPOTS_FILE), forecasts, now }),
    scans,
    requestQuota: createQuota({ uses: settings.REQUESTS_PER_MINUTE, periodMs: MINUTE, trustedProxies }),
    scanQuota: createQuota({ uses: settings.SCANS_PER_HOUR, periodMs: HOUR, trustedProxies, database }),
    async close() {
      await scans.close();
      await database?.close();
    },
  };
}
