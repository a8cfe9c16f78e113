import { gzipSync } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { parseAccept } from 'hono/utils/accept';

/** A smaller reply fits in one packet as it is. */
const COMPRESS_FROM_BYTES = 1200;

interface Encoded {
  bytes: Uint8Array<ArrayBuffer>;
  isGzip: boolean;
}

const sentPlain = new WeakMap<object, Encoded>();
const sentCompressed = new WeakMap<object, Encoded>();

function encode(body: object, mayCompress: boolean): Encoded {
  const sent = mayCompress ? sentCompressed : sentPlain;
  const known = sent.get(body);
  if (known) return known;
  const json = JSON.stringify(body);
  const isGzip = mayCompress && json.length >= COMPRESS_FROM_BYTES;
  // The copy lets go of zlib's much larger working buffer.
  const encoded = { bytes: isGzip ? new Uint8Array(gzipSync(json)) : Buffer.from(json), isGzip };
  sent.set(body, encoded);
  return encoded;
}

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
  const { bytes, isGzip } = encode(body, acceptsGzip(c));
  const headers = {
    'Content-Type': 'application/json',
    'Cache-Control': `public, max-age=${maxAgeSeconds}`,
    Vary: 'Accept-Encoding',
    ...(isGzip && { 'Content-Encoding': 'gzip' }),
  };
  return new Response(bytes, { headers }) as Response & TypedResponse<Body, 200, 'json'>;
}
