import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Coordinates, DAY, HOUR } from '@apricate/rules';
import { getRequestListener } from '@hono/node-server';

type Endpoint = 'forecast' | 'air-quality';
export type Location = { hourly_units: Record<string, string>; hourly: Record<string, (number | null)[]> };

export interface Behaviour {
  now: () => number;
  /** A column's value for the hour stamped `at`. */
  value: (hour: { endpoint: Endpoint; column: string; at: number; place: Coordinates }) => number | null;
  /** Sees each good reply before it is sent. It can wait, change the reply, or return another. */
  intercept?: (endpoint: Endpoint, locations: Location[]) => unknown;
}

const UNITS: Record<string, string> = {
  uv_index: '',
  uv_index_clear_sky: '',
  temperature_2m: '°C',
  cloud_cover: '%',
};
const MOST_DAYS = { forecast: 16, 'air-quality': 7 };

export const steadySky =
  (uv: number | null): Behaviour['value'] =>
  ({ column }) =>
    ({ temperature_2m: 24, cloud_cover: 0 })[column] ?? uv;

/** A loopback server that speaks the Open-Meteo protocol. Change its `behaviour` at any time. */
export async function startUpstream({ port = 0, ...overrides }: Partial<Behaviour> & { port?: number } = {}) {
  const behaviour: Behaviour = { now: Date.now, value: steadySky(5), ...overrides };
  const requests: { endpoint: Endpoint; query: URLSearchParams; places: Coordinates[] }[] = [];

  async function answer(request: Request) {
    const { pathname, searchParams: query } = new URL(request.url);
    // The root tells another process that this one is ready, and how many places it has been asked about.
    if (pathname === '/')
      return Response.json(
        requests.flatMap((each) => (each.endpoint === 'forecast' ? each.places : [])).length,
      );
    const endpoint = /^\/v1\/(forecast|air-quality)$/.exec(pathname)?.[1] as Endpoint | undefined;
    if (!endpoint) return Response.json({ error: true, reason: 'Not Found' }, { status: 404 });

    const list = (name: string) => query.get(name)?.split(',') ?? [];
    const places = list('latitude').map((lat, index) => ({
      lat: Number(lat),
      lon: Number(list('longitude')[index]),
    }));
    requests.push({ endpoint, query, places });
    const [past, ahead] = [Number(query.get('past_days')), Number(query.get('forecast_days') ?? 5)];
    const isValid =
      places.length > 0 &&
      places.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
      list('hourly').every(
        (column) => column in UNITS && (endpoint === 'forecast' || column.startsWith('uv')),
      ) &&
      query.get('timeformat') === 'unixtime' &&
      ahead <= MOST_DAYS[endpoint];
    if (!isValid) return Response.json({ error: true, reason: 'Invalid request' }, { status: 400 });

    const from = (Math.floor(behaviour.now() / DAY) - past) * DAY;
    const hours = Array.from({ length: (past + ahead) * 24 }, (_, hour) => from + hour * HOUR);
    const locations = places.map((place) => {
      const location: Location = {
        hourly_units: { time: 'unixtime' },
        hourly: { time: hours.map((at) => at / 1000) },
      };
      for (const column of list('hourly')) {
        location.hourly_units[column] = UNITS[column]!;
        location.hourly[column] = hours.map((at) => behaviour.value({ endpoint, column, at, place }));
      }
      return {
        latitude: place.lat,
        longitude: place.lon,
        utc_offset_seconds: 0,
        timezone: 'GMT',
        ...location,
      };
    });
    const other = await behaviour.intercept?.(endpoint, locations);
    return other instanceof Response ? other : Response.json(locations.length > 1 ? locations : locations[0]);
  }

  const server = createServer(getRequestListener(answer));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    behaviour,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
