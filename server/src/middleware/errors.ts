import type { Problem } from '@apricate/rules';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { ProblemError } from '../lib/problem';

/** Answers every failure in the `problemSchema` shape. */
export function answerErrors(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof ProblemError) {
      const { retryAfterSeconds, ...details } = error.details;
      if (retryAfterSeconds) c.header('Retry-After', String(Math.ceil(retryAfterSeconds)));
      return c.json<Problem>({ error: error.message, ...details }, error.status);
    }
    if (error instanceof HTTPException) return c.json<Problem>({ error: error.message }, error.status);
    // A library's message can quote its input, so only the kind of error and where it arose are logged.
    const stack = error.stack?.replace(error.message, '').match(/(?<=^\s+)at .*/gm);
    logger.error({ kind: error.name, stack }, 'request failed');
    return c.json<Problem>({ error: 'Something went wrong on our side.' }, 500);
  };
}
