import type { MiddlewareHandler } from 'hono';
import type { ServerEnv } from '../lib/router';

/** OWASP's headers for a JSON API. A reply that may be cached replaces `Cache-Control`. */
const HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'DENY'],
]);

/** Set on Node's own response, which spares each reply the `Headers` object that Hono's middleware builds. */
export const defaultHeaders: MiddlewareHandler<ServerEnv> = (c, next) => {
  c.env.outgoing.setHeaders(HEADERS);
  return next();
};
