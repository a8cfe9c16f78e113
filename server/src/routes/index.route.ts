import { createRouter, type Router } from '../lib/router';
import { rateLimit } from '../middleware/rate-limit';
import type { Services } from '../services';
import { forecastRouter } from './forecast.route';
import { healthRouter } from './health.route';

export function apiRouter(services: Services): Router {
  const router = createRouter();
  router.route('/', healthRouter());

  // Everything below counts against the request limit.
  router.use(rateLimit(services.requestQuota));
  router.route('/', forecastRouter(services.forecasts));
  return router;
}
