import { SECOND } from '@apricate/rules';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings.config';
import type { WeatherSource } from './forecast/reading';
import { type Columns, parseReply, toReading } from './open-meteo/convert';
import { createEndpoint } from './open-meteo/endpoint';

const UV_COLUMNS = 'uv_index,uv_index_clear_sky';

/** Weather from any server that speaks the Open-Meteo protocol. */
export function createOpenMeteoSource(settings: Settings, logger: Logger): WeatherSource {
  const { FORECAST_URL: address, FORECAST_API_KEY: apikey, FORECAST_CONCURRENCY: concurrency } = settings;
  if (!address) throw new Error('FORECAST_URL: set it to the address of an Open-Meteo server');
  // Both limits leave room inside the 8 s that the app waits.
  const readForecast = createEndpoint({
    address,
    name: 'forecast',
    timeoutMs: 6 * SECOND,
    concurrency,
    logger,
  });
  const readAirQuality = createEndpoint({
    address: settings.AIR_QUALITY_URL ?? address,
    name: 'air-quality',
    timeoutMs: 4 * SECOND,
    concurrency,
    logger,
  });

  return {
    async read(places) {
      // Asked in GMT: the source gives a whole reply one offset, which is wrong after a clock change.
      const query = {
        latitude: places.map(({ lat }) => lat).join(),
        longitude: places.map(({ lon }) => lon).join(),
        timezone: 'GMT',
        timeformat: 'unixtime',
        past_days: '1',
        ...(apikey && { apikey }),
      };
      const parse = (body: unknown): Columns[] => parseReply(body, places.length);
      const replies = await Promise.allSettled([
        readForecast(
          {
            ...query,
            hourly: `${UV_COLUMNS},temperature_2m,cloud_cover`,
            models: 'gfs_seamless',
            forecast_days: '9',
          },
          parse,
        ),
        readAirQuality({ ...query, hourly: UV_COLUMNS, forecast_days: '6' }, parse),
      ]);
      const [gfs, cams] = replies.map((reply) => (reply.status === 'fulfilled' ? reply.value : undefined));
      if (replies[0].status === 'rejected' && !cams) throw replies[0].reason;
      return places.map((_, index) => toReading(gfs?.[index], cams?.[index]));
    },
  };
}
