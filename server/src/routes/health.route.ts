import { createRoute, z } from '@hono/zod-openapi';
import { createRouter, type Router } from '../lib/router';
import { jsonResponse } from '../schemas/common.schema';

const route = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Whether this instance is up',
  responses: { 200: jsonResponse(z.object({ status: z.literal('ok') }), 'It is up.') },
});

export function healthRouter(): Router {
  return createRouter().openapi(route, (c) => c.json({ status: 'ok' as const }, 200));
}
