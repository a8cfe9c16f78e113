import { type ScanResult, SECOND } from '@apricate/rules';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ProblemError } from '../../lib/problem';
import type { Outcome } from './analyser';

/** Scans that may be uploading, waiting or running for each worker. Each can hold a 10 MB photo. */
export const PLACES_PER_WORKER = 8;
const RETRY_AFTER_SECONDS = 3;
/** Far longer than a full queue takes. A worker that is still busy by then is stopped and replaced. */
const DEADLINE = 30 * SECOND;

export interface ScanService {
  /** Holds a place in the queue while `work` runs, or answers 503 at once when there is none. */
  withPlace(work: () => Promise<void>): Promise<void>;
  /** Transfers `photo.buffer` to a worker thread, which detaches it from the caller. */
  analyse(photo: Uint8Array<ArrayBuffer>): Promise<ScanResult>;
  close(): Promise<void>;
}

function unavailable(message: string): ProblemError {
  return new ProblemError(503, message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

export function createScanService(workers: number, logger: Logger): ScanService {
  let pool: Piscina<Uint8Array, Outcome> | undefined;
  let placesTaken = 0;

  // The worker sees no text of the caller's and turns decoding errors into refusals, so this is safe to log.
  const logFailure = (err: unknown): void => logger.error({ err }, 'scan worker failed');

  function startPool(): Piscina<Uint8Array, Outcome> {
    return new Piscina<Uint8Array, Outcome>({
      filename: new URL('scan.worker.js', import.meta.url).href,
      minThreads: workers,
      maxThreads: workers,
      // An idle worker's event loop has to keep turning for sharp's buffers to be freed.
      atomics: 'disabled',
    }).on('error', logFailure);
  }

  return {
    async withPlace(work) {
      if (placesTaken >= workers * PLACES_PER_WORKER)
        throw unavailable('The analyser is busy. Try again shortly.');
      placesTaken += 1;
      try {
        await work();
      } finally {
        placesTaken -= 1;
      }
    },

    async analyse(photo) {
      // The models load with the first scan, so they cost the server's start nothing.
      pool ??= startPool();
      const outcome = await pool
        .run(photo, { transferList: [photo.buffer], signal: AbortSignal.timeout(DEADLINE) })
        .catch((error: unknown) => {
          logFailure(error);
          throw unavailable('The analysis was interrupted. Try again shortly.');
        });
      if ('result' in outcome) return outcome.result;
      const { reason, message } = outcome;
      throw reason === 'too-large'
        ? new ProblemError(413, message)
        : new ProblemError(422, message, { reason });
    },

    close: async () => pool?.destroy(),
  };
}
