import { setTimeout as delay } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@apricate/rules';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startRelay } from './relay';
import { type Behaviour, type Location, startUpstream, steadySky } from './upstream';

const NOON = '2026-06-21T10:00Z';
const failWith = (status: number) => () => Response.json({ error: true, reason: 'No' }, { status });
const never = () => new Promise(() => {});
const altered =
  (change: (location: Location) => unknown): Behaviour['intercept'] =>
  (_endpoint, locations) =>
    locations.forEach(change);

const BAD_REPLIES: [string, Behaviour['intercept']][] = [
  ['a 503', failWith(503)],
  ['plain text', () => new Response('{"latitude":41.4,"hourly":Unexpected error while streaming data')],
  ['all nulls', altered(({ hourly }) => hourly.uv_index!.fill(null))],
  ['other units', altered(({ hourly_units }) => (hourly_units.uv_index = 'W/m²'))],
  ['a short column', altered(({ hourly }) => hourly.uv_index!.shift())],
  ['times in milliseconds', altered(({ hourly }) => (hourly.time = hourly.time!.map((at) => at! * 1000)))],
  ['last month', altered(({ hourly }) => (hourly.time = hourly.time!.map((at) => at! - (30 * DAY) / 1000)))],
  ['too many places', (_endpoint, locations) => locations.push(locations[0]!)],
];

describe('the cache', () => {
  it('reads once for 100 callers at once, and again after half an hour', async () => {
    const { forecast, upstream, clock } = await startRelay(NOON, { intercept: () => delay(50) });
    await Promise.all(Array.from({ length: 100 }, (_, index) => forecast(41.38 + index / 5000, 2.17)));
    clock.at += 29 * MINUTE;
    expect((await forecast()).fetchedAt).toBe(Date.parse(NOON));
    expect(upstream.requests.map(({ endpoint }) => endpoint).sort()).toEqual(['air-quality', 'forecast']);

    clock.at += MINUTE;
    upstream.behaviour.value = steadySky(7);
    expect(await forecast()).toMatchObject({ fetchedAt: clock.at, current: { uv: 7 } });
  });

  it('reads all missing cells in one batch', async () => {
    const { services, forecast, upstream } = await startRelay(NOON, {
      value: ({ place }) => Math.floor(place.lat),
    });
    await forecast(2, 20);
    const forecasts = await services.forecasts.getMany([1, 2, 3, 3.011].map((lat) => ({ lat, lon: 20 })));
    expect(forecasts.map((each) => each?.current.uv)).toEqual([1, 2, 3, 3]);
    expect(upstream.requests.slice(2).map(({ query }) => query.get('latitude'))).toEqual(['1,3', '1,3']);
  });

  it('is bounded, and lets the cell that has gone unused longest go', async () => {
    const { services, forecast, upstream } = await startRelay(NOON, {}, { FORECAST_CACHE_CELLS: '100' });
    await forecast();
    await services.forecasts.getMany(Array.from({ length: 100 }, (_, lon) => ({ lat: 0, lon })));
    await forecast(0, 99);
    await forecast();
    expect(upstream.requests.map(({ places }) => places.length)).toEqual([1, 1, 100, 100, 1, 1]);
  });

  it('does not take a reading from the future for a fresh one', async () => {
    const { forecast, clock } = await startRelay(NOON);
    await forecast();
    clock.at -= 3 * DAY;
    expect(await forecast()).toMatchObject({ fetchedAt: clock.at, current: { uv: 5 } });
  });
});

describe('a source that fails', () => {
  it.each(BAD_REPLIES)(
    'with %s leaves the last forecast and its true age, or else gives a 502',
    async (_name, intercept) => {
      const { forecast, request, upstream, clock } = await startRelay(NOON);
      await forecast();
      clock.at += 3 * HOUR;
      Object.assign(upstream.behaviour, { intercept, value: steadySky(1) });
      expect(await forecast()).toMatchObject({
        fetchedAt: Date.parse(NOON),
        current: { at: clock.at, uv: 5 },
      });
      expect((await request('/forecast?lat=1&lon=1')).status).toBe(502);
    },
  );

  it('for longer than the last forecast reaches gives a 502', async () => {
    const { forecast, request, upstream, clock } = await startRelay(NOON);
    await forecast(1, 1);
    clock.at += 10 * DAY;
    upstream.behaviour.intercept = failWith(500);
    expect((await request('/forecast?lat=1&lon=1')).status).toBe(502);
  });

  it('for CAMS alone leaves GFS, without the CAMS credit', async () => {
    const { forecast } = await startRelay(NOON, {
      intercept: (endpoint) => endpoint === 'air-quality' && failWith(503)(),
    });
    expect(await forecast()).toMatchObject({
      current: { uv: 5, tempC: 24 },
      source: 'Weather data by Open-Meteo.com',
    });
  });

  it('for GFS alone leaves UV without weather, which does not replace a recent whole forecast', async () => {
    const { forecast, upstream, clock } = await startRelay(NOON);
    await forecast();
    clock.at += HOUR;
    upstream.behaviour.intercept = (endpoint) => endpoint === 'forecast' && failWith(503)();
    expect((await forecast()).current).toMatchObject({ uv: 5, tempC: 24 });
    expect((await forecast(1, 1)).current).toMatchObject({ uv: 5, tempC: null });
  });

  it('by never answering gives the last forecast first, or else a 504', async () => {
    const { forecast, request, upstream, clock } = await startRelay(NOON);
    await forecast();
    clock.at += HOUR;
    upstream.behaviour.intercept = never;
    const uncached = request('/forecast?lat=1&lon=1');
    expect(await Promise.race([uncached, forecast()])).toMatchObject({ fetchedAt: Date.parse(NOON) });
    expect((await uncached).status).toBe(504);
  });

  it('with a refusal is left alone for a while, and then tried again', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const { forecast, request, upstream } = await startRelay(NOON, { intercept: failWith(429) });
    for (let lat = 0; lat < 10; lat++) expect((await request(`/forecast?lat=${lat}&lon=1`)).status).toBe(502);
    expect(upstream.requests).toHaveLength(2);

    upstream.behaviour.intercept = undefined;
    vi.setSystemTime(Date.now() + MINUTE);
    expect((await forecast()).current.uv).toBe(5);
  });
});

describe('the source', () => {
  it('can have another address for air quality, and either can be given with its path', async () => {
    const other = await startUpstream({ now: () => Date.parse(NOON), value: steadySky(7) });
    onTestFinished(other.close);
    const { forecast, upstream } = await startRelay(
      NOON,
      {},
      { AIR_QUALITY_URL: `${other.url}/v1/air-quality` },
    );
    expect((await forecast()).current.uv).toBe(7);
    expect(upstream.requests.map(({ endpoint }) => endpoint)).toEqual(['forecast']);
  });

  it('gets the key and a coarse position, neither of which reaches a log or a reply', async () => {
    const echo = () => new Response('Bad key s3cret for 41.39,2.17');
    const { request, upstream, logs } = await startRelay(
      NOON,
      { intercept: echo },
      { FORECAST_API_KEY: 's3cret' },
    );
    const reply = await request('/forecast?lat=41.38879&lon=2.16992', {
      headers: { 'X-Install-Id': 'my-phone' },
    });
    await request('/41.39/my-phone?q=Sitges');
    expect(Object.fromEntries(upstream.requests[0]!.query)).toMatchObject({
      apikey: 's3cret',
      latitude: '41.39',
      longitude: '2.17',
    });
    expect(logs.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ route: '/forecast', status: 502 }),
    );
    expect(logs.join() + (await reply.text())).not.toMatch(/s3cret|41\.3|2\.1|my-phone|Sitges|127\.0/);
  });
});
