import { createRouter, type Router } from '../lib/router';
import { rateLimit } from '../middleware/rate-limit';
import type { Services } from '../services';
import { forecastRouter } from './forecast.route';
import { healthRouter } from './health.route';
import { placesRouter } from './places.route';
import { scanRouter } from './scan.route';
import { spotsRouter } from './spots.route';

export function apiRouter(services: Services): Router {
  const router = createRouter();
  router.route('/', healthRouter());

  // Everything below counts against the request limit.
  router.use(rateLimit(services.requestQuota));
  router.route('/', forecastRouter(services.forecasts));
  router.route('/', placesRouter(services.places));
  router.route('/', spotsRouter(services.spots));
  router.route('/', scanRouter(services.scans, services.scanQuota));
  return router;
}
