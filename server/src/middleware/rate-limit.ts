import { INSTALL_ID_HEADER } from '@apricate/rules';
import type { MiddlewareHandler } from 'hono';
import { ProblemError } from '../lib/problem';
import type { ServerEnv } from '../lib/router';
import type { Quota } from '../services/quota.service';

const INSTALL_ID = /^[\x21-\x7e]{1,128}$/;

/** Spends one use of a quota on each request, and answers 429 with `Retry-After` once it has run out. */
export function rateLimit(quota: Quota): MiddlewareHandler<ServerEnv> {
  return async (c, next) => {
    const installId = c.req.header(INSTALL_ID_HEADER);
    if (installId && !INSTALL_ID.test(installId)) {
      const field = INSTALL_ID_HEADER;
      throw new ProblemError(400, `${field}: must be at most 128 ASCII characters, without spaces`, {
        field,
      });
    }
    const retryAfterSeconds = await quota.spend(c.env.incoming, installId);
    if (retryAfterSeconds > 0)
      throw new ProblemError(429, 'Too many requests. Try again later.', { retryAfterSeconds });
    await next();
  };
}
