import { destination, type Logger, pino } from 'pino';
import type { Settings } from './settings.config';

/** JSON lines on standard output, written in batches. Pino flushes what is buffered when the process exits. */
export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({ level, base: null }, destination({ sync: false, minLength: 8192, periodicFlush: 100 }));
}
