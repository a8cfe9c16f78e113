import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { SECOND } from '@apricate/rules';
import { getRequestListener } from '@hono/node-server';
import type { Router } from './lib/router';
import type { Services } from './services';

const SHUTDOWN_GRACE = 9 * SECOND;

export interface Listening {
  port: number;
  /** Takes no new requests, lets those under way finish, then closes the services. */
  close(): Promise<void>;
}

export async function listen(app: Pick<Router, 'fetch'>, services: Services): Promise<Listening> {
  // Idle connections outlast a proxy's two minutes, so that it never reuses one that is closing.
  const server = createServer(
    { keepAliveTimeout: 125 * SECOND, requestTimeout: 60 * SECOND },
    getRequestListener(app.fetch),
  );
  await once(server.listen(services.settings.PORT, services.settings.HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  services.logger.info({ port }, 'listening');

  async function close(): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
    await services.close();
    services.logger.info('stopped');
  }

  return { port, close };
}

/** Serves until the process is told to stop. */
export async function serveUntilStopped(app: Pick<Router, 'fetch'>, services: Services): Promise<void> {
  // npm passes a signal on after the shell has sent it too, so the listeners stay for the second one.
  const stopped = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const { close } = await listen(app, services);
  await stopped;
  await close();
  process.exit(0);
}
