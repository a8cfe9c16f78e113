import { Hono } from 'hono';
import { Piscina } from 'piscina';
import { mapStyle } from './style';
import { MAX_ZOOM, type TileAddress, type TileSet } from './tile-set';

const RELEASE_DATA_AFTER_MS = 120_000;

/** A set's data is large and slow to cut, so it lives in a thread that exists only while the map is in use. */
function tileRouter(tileSet: TileSet): Hono {
  const cutter = new Piscina<TileAddress, Uint8Array<ArrayBuffer>>({
    filename: new URL('tile.worker.mjs', import.meta.url).href,
    workerData: { tileSet },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: RELEASE_DATA_AFTER_MS,
  });

  return new Hono().get('/:z{\\d+}/:x{\\d+}/:y{\\d+}', async (c) => {
    const address = c.req.param();
    const [z, x, y] = [Number(address.z), Number(address.x), Number(address.y)];
    if (z > MAX_ZOOM || Math.max(x, y) >= 2 ** z) return c.notFound();
    return c.body(await cutter.run({ z, x, y }), 200, {
      'Content-Type': 'application/vnd.mapbox-vector-tile',
      'Cache-Control': 'public, max-age=86400',
    });
  });
}

/** A map provider that draws land, water and town names. Mount it anywhere, and point the app at its `style.json`. */
export function createMapProvider(): Hono {
  return new Hono()
    .get('/style.json', (c) => {
      const scheme = c.req.query('scheme') === 'dark' ? 'dark' : 'light';
      return c.json(mapStyle(scheme, new URL('tiles', c.req.url).href));
    })
    .route('/tiles/coastline', tileRouter('coastline'))
    .route('/tiles/town', tileRouter('town'));
}
