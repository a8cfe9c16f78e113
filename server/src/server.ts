import type { Problem } from '@apricate/rules';
import { createRouter, type Router } from './lib/router';
import { defaultHeaders } from './middleware/default-headers';
import { answerErrors } from './middleware/errors';
import { requestLog } from './middleware/request-log';
import { apiRouter } from './routes/index.route';
import type { Services } from './services';

export function createServer(services: Services): Router {
  const app = createRouter();
  app.use(requestLog(services.logger), defaultHeaders);
  app.route('/', apiRouter(services));
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Apricate API', version: '1.0.0' } });
  app.notFound((c) => c.json<Problem>({ error: 'There is no such route.' }, 404));
  app.onError(answerErrors(services.logger));
  return app;
}
