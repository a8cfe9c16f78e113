import { DAY, placeMatchSchema, SECOND } from '@apricate/rules';
import { createRoute } from '@hono/zod-openapi';
import { cacheableJson } from '../lib/reply';
import { createRouter, type Router } from '../lib/router';
import { commonProblems, jsonResponse } from '../schemas/common.schema';
import { placesQuerySchema } from '../schemas/places.schema';
import type { PlacesService } from '../services/places.service';

const route = createRoute({
  method: 'get',
  path: '/places',
  summary: 'Towns, holiday islands and coasts by name',
  request: { query: placesQuerySchema },
  responses: {
    200: jsonResponse(placeMatchSchema.array(), 'The likeliest places, best first.'),
    ...commonProblems,
  },
});

export function placesRouter(places: PlacesService): Router {
  return createRouter().openapi(route, async (c) =>
    cacheableJson(c, await places.search(c.req.valid('query').q), DAY / SECOND),
  );
}
