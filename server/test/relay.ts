import { forecastSchema } from '@apricate/rules';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { readSettings } from '../src/config/settings.config';
import { createOpenMeteoSource } from '../src/services/open-meteo.service';
import { startServer } from './start-server';
import { type Behaviour, startUpstream } from './upstream';

/** The real relay in front of a loopback upstream, both on a clock that the test moves. They stop with the test. */
export async function startRelay(
  time: string,
  behaviour: Partial<Behaviour> = {},
  env: Record<string, string> = {},
) {
  const clock = { at: Date.parse(time) };
  const now = () => clock.at;
  const upstream = await startUpstream({ now, ...behaviour });
  const logger = pino({ base: null, timestamp: false }, { write: (line) => void server.logs.push(line) });
  const weather = createOpenMeteoSource(readSettings({ FORECAST_URL: upstream.url, ...env }), logger);
  const server = await startServer({ env, now, weather });
  onTestFinished(async () => {
    upstream.close();
    await server.close();
  });

  async function forecast(lat = 41.39, lon = 2.17) {
    const response = await server.request(`/forecast?lat=${lat}&lon=${lon}`);
    expect(response.status).toBe(200);
    return forecastSchema.parse(await response.json());
  }

  return { ...server, clock, upstream, forecast };
}
