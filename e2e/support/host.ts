import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { PORTS } from './addresses';
import { createStaticSite } from './static-site';

// Serves the exported dev app. The production server allows no other origin, so it is reached through /relay.
const app = new Hono()
  .all('/relay/*', (c) =>
    proxy(c.req.url.replace(/^.*?\/relay/, `http://127.0.0.1:${PORTS.relay}`), c.req.raw),
  )
  .route('/', createStaticSite('dev/dist'));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.PORT) });
