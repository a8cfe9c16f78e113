import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the web export in `directory`, with `index.html` as the fallback for client-side routes. */
export function createStaticSite(directory: string): Hono {
  return new Hono()
    .use(serveStatic({ root: directory }))
    .use(serveStatic({ path: `${directory}/index.html` }));
}
