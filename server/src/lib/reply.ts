import { gzipSync } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { parseAccept } from 'hono/utils/accept';

/** A smaller reply fits in one packet as it is. */
const COMPRESS_FROM_BYTES = 1200;

interface Encoded {
  plain: Uint8Array<ArrayBuffer>;
  gzip?: Uint8Array<ArrayBuffer>;
}

const encodings = new WeakMap<object, Encoded>();

function acceptsGzip(c: Context): boolean {
  return parseAccept(c.req.header('Accept-Encoding') ?? '').some(({ type, q }) => type === 'gzip' && q > 0);
}

/**
 * A compressed 200 that any cache may keep for a while. An object is encoded once however often it is
 * sent, which Hono's compress middleware cannot do, so it must not change after it is first sent.
 */
export function cacheableJson<Body extends object>(
  c: Context,
  body: Body,
  maxAgeSeconds: number,
): Response & TypedResponse<Body, 200, 'json'> {
  const encoded: Encoded = encodings.get(body) ?? { plain: Buffer.from(JSON.stringify(body)) };
  encodings.set(body, encoded);
  const compress = encoded.plain.length >= COMPRESS_FROM_BYTES && acceptsGzip(c);
  const bytes = compress ? (encoded.gzip ??= gzipSync(encoded.plain)) : encoded.plain;
  const headers = {
    'Content-Type': 'application/json',
    'Cache-Control': `public, max-age=${maxAgeSeconds}`,
    Vary: 'Accept-Encoding',
    ...(compress && { 'Content-Encoding': 'gzip' }),
  };
  return new Response(bytes, { headers }) as Response & TypedResponse<Body, 200, 'json'>;
}
