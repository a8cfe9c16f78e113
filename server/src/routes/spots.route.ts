import { spotSchema } from '@apricate/rules';
import { createRoute } from '@hono/zod-openapi';
import { cacheableJson } from '../lib/reply';
import { createRouter, type Router } from '../lib/router';
import { commonProblems, jsonResponse } from '../schemas/common.schema';
import { spotsQuerySchema } from '../schemas/spots.schema';
import type { SpotsService } from '../services/spots/spots.service';

/** On the steepest morning, UV moves by less than its last digit in this time. */
const CURRENT_FOR_SECONDS = 60;

const route = createRoute({
  method: 'get',
  path: '/spots',
  summary: 'Beaches, lakes, lidos and parks near a place, with their UV',
  request: { query: spotsQuerySchema },
  responses: {
    200: jsonResponse(spotSchema.array(), 'Up to 50 spots, nearest first. UV is null where it is unknown.'),
    ...commonProblems,
  },
});

export function spotsRouter(spots: SpotsService): Router {
  return createRouter().openapi(route, async (c) => {
    const { lat, lon, radiusKm } = c.req.valid('query');
    const found = await spots.near({ lat, lon }, radiusKm);
    return cacheableJson(c, found, found.some(({ uvNow }) => uvNow === null) ? 0 : CURRENT_FOR_SECONDS);
  });
}
