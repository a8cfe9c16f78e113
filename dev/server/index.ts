import { ensurePlaceIndex } from '@apricate/server/scripts/places/ensure-index';
import { createLogger } from '@apricate/server/src/config/logger.config';
import { readSettings } from '@apricate/server/src/config/settings.config';
import { serveUntilStopped } from '@apricate/server/src/listen';
import { createServer } from '@apricate/server/src/server';
import { createServices } from '@apricate/server/src/services';
import { createOpenMeteoSource } from '@apricate/server/src/services/open-meteo.service';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { devNow, followAppClock } from './clock';
import { createMapProvider } from './map';
import { createSimulatedWeather } from './simulated-weather';

const settings = readSettings({
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '1000000',
  SCANS_PER_HOUR: '1000000',
  ...process.env,
});
const logger = createLogger(settings.LOG_LEVEL);
// Real weather cannot follow a moved clock.
const now = settings.FORECAST_URL ? Date.now : devNow;
const weather = settings.FORECAST_URL ? createOpenMeteoSource(settings, logger) : createSimulatedWeather(now);
const services = createServices({ settings, logger, weather, now });
const server = createServer(services);

// Production gets this from the build. Here the first start makes it, and only a search waits for it.
const placeIndex = ensurePlaceIndex();

const app = new Hono<{ Bindings: HttpBindings }>();
// The browser build of the app is served from another port.
app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 600 }), followAppClock);
app.use('/places', (_c, next) => placeIndex.then(next));
app.route('/map', createMapProvider());
app.all('*', (c) => server.fetch(c.req.raw, c.env));

console.log(
  `Server at http://localhost:${settings.PORT}, with ${settings.FORECAST_URL ? 'real' : 'simulated'} weather`,
);
void serveUntilStopped(app, services);
