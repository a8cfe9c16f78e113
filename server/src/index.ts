import { createLogger } from './config/logger.config';
import { readSettings } from './config/settings.config';
import { serveUntilStopped } from './listen';
import { createServer } from './server';
import { createServices } from './services';
import { createOpenMeteoSource } from './services/open-meteo.service';

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const weather = createOpenMeteoSource(settings, logger);
  const services = createServices({ settings, logger, weather, now: Date.now });
  await serveUntilStopped(createServer(services), services);
} catch (error) {
  console.error(`Apricate's server cannot run.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
