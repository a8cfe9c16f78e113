import { MINUTE, SECOND } from '@apricate/rules';
import {
  bulkhead,
  circuitBreaker,
  ConsecutiveBreaker,
  ExponentialBackoff,
  handleWhen,
  type IPolicy,
  isBrokenCircuitError,
  noJitterGenerator,
  wrap,
} from 'cockatiel';
import type { Logger } from 'pino';
import { ProblemError } from '../../lib/problem';

const REFUSALS = [401, 403, 429];
const MOST_WAITING = 500;

class StatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}`);
  }
}

interface EndpointOptions {
  /** The source's address, with or without an API path. */
  address: string;
  name: 'forecast' | 'air-quality';
  timeoutMs: number;
  concurrency: number;
  logger: Logger;
}

/** Never an error's own message, which can quote the address with its key and coordinates. */
function describe(error: unknown): string {
  if (error instanceof StatusError) return error.message;
  const { name, cause } = error as Error & { cause?: { code?: string } };
  return cause?.code ?? name;
}

/** One route of the source. It reads a few at a time, and pauses after one refusal or five failures in a row. */
export function createEndpoint({
  address,
  name,
  timeoutMs,
  concurrency,
  logger,
}: EndpointOptions): <Reply>(
  query: Record<string, string>,
  parse: (body: unknown) => Reply,
) => Promise<Reply> {
  function pauseAfter(
    failures: number,
    initialDelay: number,
    maxDelay: number,
    counts: (error: Error) => boolean,
  ): IPolicy {
    const halfOpenAfter = new ExponentialBackoff({ initialDelay, maxDelay, generator: noJitterGenerator });
    const breaker = circuitBreaker(handleWhen(counts), {
      halfOpenAfter,
      breaker: new ConsecutiveBreaker(failures),
    });
    breaker.onBreak(() => logger.warn({ endpoint: name }, 'backing off from the weather source'));
    return breaker;
  }

  const queue = bulkhead(concurrency, MOST_WAITING);
  const pauses = wrap(
    pauseAfter(
      1,
      10 * SECOND,
      5 * MINUTE,
      (error) => error instanceof StatusError && REFUSALS.includes(error.status),
    ),
    pauseAfter(5, SECOND, 30 * SECOND, () => true),
  );

  return async (query, parse) => {
    const url = new URL(address);
    url.pathname = url.pathname.replace(/(\/v1(\/forecast|\/air-quality)?)?\/?$/, `/v1/${name}`);
    for (const [key, value] of Object.entries(query)) url.searchParams.set(key, value);
    const signal = AbortSignal.timeout(timeoutMs);
    const request = async (): Promise<ReturnType<typeof parse>> => {
      const response = await fetch(url, { signal });
      const body = await response.text();
      if (!response.ok) throw new StatusError(response.status);
      return parse(JSON.parse(body));
    };
    try {
      return await queue.execute(() => pauses.execute(request), signal);
    } catch (error) {
      if (!isBrokenCircuitError(error))
        logger.warn({ endpoint: name, cause: describe(error) }, 'weather read failed');
      throw signal.aborted
        ? new ProblemError(504, 'The weather source took too long.')
        : new ProblemError(502, 'The weather source is not available.');
    }
  };
}
