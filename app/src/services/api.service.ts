import {
  coarsen,
  type Coordinates,
  forecastSchema,
  INSTALL_ID_HEADER,
  placeMatchSchema,
  problemSchema,
  scanResultSchema,
  SECOND,
  spotSchema,
} from '@apricate/rules';
import type { z } from 'zod';
import { type Api, ApiError } from '@/ports';

const TIMEOUT = 8 * SECOND;
/** A photo goes up over a phone's connection and may wait in the server's queue. */
const SCAN_TIMEOUT = 30 * SECOND;

function position(where: Coordinates): string {
  const { lat, lon } = coarsen(where);
  return `lat=${lat}&lon=${lon}`;
}

async function parse<T>(response: Response, schema: z.ZodType<T>): Promise<T> {
  if (response.ok) return schema.parse(await response.json());
  if (response.status === 422)
    throw new ApiError('refused', problemSchema.parse(await response.json()).reason);
  throw new ApiError(response.status === 429 || response.status === 503 ? 'busy' : 'failed');
}

export type Send = (url: string, init: RequestInit) => Promise<Response>;

export function createApi(address: string, installId: () => string, send: Send = fetch): Api {
  async function call<T>(path: string, schema: z.ZodType<T>, body?: FormData): Promise<T> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), body ? SCAN_TIMEOUT : TIMEOUT);
    let response: Response | undefined;
    try {
      response = await send(address.replace(/\/$/, '') + path, {
        method: body ? 'POST' : 'GET',
        headers: { [INSTALL_ID_HEADER]: installId() },
        signal: deadline.signal,
        body,
      });
      return await parse(response, schema);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(deadline.signal.aborted ? 'timeout' : response ? 'failed' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    forecast: (where) => call(`/forecast?${position(where)}`, forecastSchema),
    places: (q) => call(`/places?${new URLSearchParams({ q })}`, placeMatchSchema.array()),
    spots: (where, radiusKm) => call(`/spots?${position(where)}&radiusKm=${radiusKm}`, spotSchema.array()),
    scan(jpeg) {
      const form = new FormData();
      form.append('consent', 'true');
      form.append('image', jpeg, 'selfie.jpg');
      return call('/scan', scanResultSchema, form);
    },
  };
}
