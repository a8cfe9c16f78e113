import { Hono } from 'hono';
import { Piscina } from 'piscina';
import { mapStyle } from './style';
import { MAX_ZOOM, type TileAddress } from './tile-set';

const RELEASE_COASTLINE_AFTER_MS = 120_000;

/** A map provider that draws land and water. Mount it anywhere, and point the app at its `style.json`. */
export function createMapProvider(): Hono {
  // The coastline takes seconds to read and most of a gigabyte, so it lives in a thread that exists only while in use.
  const cutter = new Piscina<TileAddress, Uint8Array<ArrayBuffer>>({
    filename: new URL('tile.worker.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: RELEASE_COASTLINE_AFTER_MS,
  });

  return new Hono()
    .get('/style.json', (c) => {
      const tiles = `${new URL('tiles', c.req.url).href}/{z}/{x}/{y}`;
      return c.json(mapStyle(c.req.query('scheme') === 'dark' ? 'dark' : 'light', tiles));
    })
    .get('/tiles/:z{\\d+}/:x{\\d+}/:y{\\d+}', async (c) => {
      const address = c.req.param();
      const [z, x, y] = [Number(address.z), Number(address.x), Number(address.y)];
      if (z > MAX_ZOOM || Math.max(x, y) >= 2 ** z) return c.notFound();
      return c.body(await cutter.run({ z, x, y }), 200, {
        'Content-Type': 'application/vnd.mapbox-vector-tile',
        'Cache-Control': 'public, max-age=86400',
      });
    });
}
