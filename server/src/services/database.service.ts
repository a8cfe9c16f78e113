import { SECOND } from '@apricate/rules';
import { circuitBreaker, ConsecutiveBreaker, handleAll, timeout, TimeoutStrategy, wrap } from 'cockatiel';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const PATIENCE = SECOND;
const RETRY_AFTER = 2 * SECOND;

/** Runs work on a store in the database. It resolves to undefined, and quickly, while the database is away. */
type Shared<Store> = <Result>(work: (store: Store) => Promise<Result>) => Promise<Result | undefined>;

export interface Database {
  /** A store is opened anew after each failure, since that is when its library creates its table. */
  share<Store>(open: (pool: Pool) => Promise<Store>): Shared<Store>;
  close(): Promise<void>;
}

/** What replicas share. Nothing depends on it: each of them carries on alone without it. */
export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5 * SECOND, query_timeout: 5 * SECOND });
  // An idle connection that breaks is reported here, and would end the process if nothing listened.
  pool.on('error', () => logger.warn('a database connection was lost'));

  const breaker = circuitBreaker(handleAll, {
    halfOpenAfter: RETRY_AFTER,
    breaker: new ConsecutiveBreaker(1),
  });
  breaker.onBreak((reason) => {
    const error: NodeJS.ErrnoException | undefined = 'error' in reason ? reason.error : undefined;
    logger.warn({ cause: error?.code ?? 'no answer' }, 'the database is away');
  });
  breaker.onReset(() => logger.info('the database is back'));
  const guard = wrap(breaker, timeout(PATIENCE, TimeoutStrategy.Aggressive));

  return {
    share<Store>(open: (pool: Pool) => Promise<Store>): Shared<Store> {
      let store: Promise<Store> | undefined;
      return (work) =>
        guard.execute(async () => work(await (store ??= open(pool)))).catch(() => (store = undefined));
    },
    close: () => pool.end(),
  };
}
