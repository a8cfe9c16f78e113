import type { Problem } from '@apricate/rules';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

type Details = Omit<Problem, 'error'> & { retryAfterSeconds?: number };

/** Thrown by a route or service to answer with a status and a `problemSchema` body. The caller reads its message. */
export class ProblemError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}
