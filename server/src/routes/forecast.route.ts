import { forecastSchema } from '@apricate/rules';
import { createRoute } from '@hono/zod-openapi';
import { cacheableJson } from '../lib/reply';
import { createRouter, type Router } from '../lib/router';
import {
  commonProblems,
  coordinatesQuerySchema,
  jsonResponse,
  problemResponse,
} from '../schemas/common.schema';
import type { ForecastService } from '../services/forecast.service';

const route = createRoute({
  method: 'get',
  path: '/forecast',
  summary: "Hourly UV and weather for seven days from the place's midnight",
  request: { query: coordinatesQuerySchema },
  responses: {
    200: jsonResponse(
      forecastSchema,
      'The forecast. In an outage it is the last one, with its true `fetchedAt`.',
    ),
    ...commonProblems,
    502: problemResponse('The weather source failed, and nothing is cached.'),
    504: problemResponse('The weather source was too slow, and nothing is cached.'),
  },
});

export function forecastRouter(forecasts: ForecastService): Router {
  return createRouter().openapi(route, async (c) => {
    const forecast = await forecasts.get(c.req.valid('query'));
    return cacheableJson(c, forecast, forecasts.secondsCurrent());
  });
}
