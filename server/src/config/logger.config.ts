import { destination, type Logger, pino } from 'pino';
import type { Settings } from './settings.config';

/** JSON lines on standard output. Pino flushes what is buffered when the process exits. */
export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({ level, base: null }, destination({ sync: false }));
}
