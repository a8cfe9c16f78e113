import type { MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

/** One line a request. It names the route that matched, so nothing that a caller sent reaches the log. */
export function requestLog(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(performance.now() - started);
    const route = matchedRoutes(c).findLast(({ method }) => method !== 'ALL')?.path;
    logger.info({ method: c.req.method, route, status: c.res.status, ms }, 'request');
  };
}
