import { AsyncLocalStorage } from 'node:async_hooks';
import type { MiddlewareHandler } from 'hono';

const requestTime = new AsyncLocalStorage<number>();

/** The time on the calling app's clock, which the dev panel can move by days. */
export function devNow(): number {
  return requestTime.getStore() ?? Date.now();
}

/** Answers a request as if it were the time in its `X-Dev-Now` header, in epoch milliseconds. */
export const followAppClock: MiddlewareHandler = async (c, next) => {
  const time = c.req.header('X-Dev-Now');
  if (!time) return next();
  if (!/^\d{1,14}(\.\d+)?$/.test(time))
    return c.json({ error: 'X-Dev-Now: must be epoch milliseconds', field: 'X-Dev-Now' }, 400);
  await requestTime.run(Math.floor(Number(time)), next);
  // The browser's cache runs on the real clock, and would answer for a time that the app has left.
  c.header('Cache-Control', 'no-store');
};
