import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { PORTS } from './addresses';

// Serves the exported dev app. The production server allows no other origin, so it is reached through /relay.
const app = new Hono()
  .all('/relay/*', (c) =>
    proxy(c.req.url.replace(/^.*?\/relay/, `http://127.0.0.1:${PORTS.relay}`), c.req.raw),
  )
  .use(serveStatic({ root: 'dev/dist' }))
  .use(serveStatic({ path: 'dev/dist/index.html' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.PORT) });
