import { setTimeout as delay } from 'node:timers/promises';
import { type Coordinates, problemSchema } from '@apricate/rules';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { readSettings } from '../src/config/settings.config';
import { startServer, steadyWeather } from './start-server';

const FORECAST = '/forecast?lat=41.39&lon=2.17';
const { request, close } = await startServer({ now: () => Date.parse('2026-06-21T10:01Z') });
afterAll(close);

describe('bad input', () => {
  it.each([
    ['/forecast?lon=2', 'lat'],
    ['/forecast?lat=&lon=2', 'lat'],
    ['/forecast?lat=90.1&lon=2', 'lat'],
    ['/forecast?lat=0x10&lon=2', 'lat'],
    ['/forecast?lat=1&lon=NaN', 'lon'],
    ['/forecast?lat=1&lon=2&lon=3', 'lon'],
    ['/places', 'q'],
    ['/places?q=%20', 'q'],
    [`/places?q=${'a'.repeat(101)}`, 'q'],
  ])('in %s gets a 400 that names %s', async (path, field) => {
    const response = await request(path);
    expect(response.status).toBe(400);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
    expect(problemSchema.parse(await response.json())).toEqual({
      field,
      error: expect.stringContaining(field),
    });
  });

  it('in the install id gets a 400, and in the path a 404', async () => {
    const response = await request(FORECAST, { headers: { 'X-Install-Id': 'x'.repeat(129) } });
    expect([response.status, await response.json()]).toMatchObject([400, { field: 'X-Install-Id' }]);
    expect((await request('/nowhere')).status).toBe(404);
  });
});

describe('replies', () => {
  it('are compressed for those who accept it, and may be cached while they are current', async () => {
    const [packed, plain] = await Promise.all(
      ['br, gzip;q=0.5', 'gzip;q=0'].map((accepted) =>
        request(FORECAST, { headers: { 'Accept-Encoding': accepted } }),
      ),
    );
    expect(Object.fromEntries(packed!.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=240',
      vary: 'Accept-Encoding',
      'x-content-type-options': 'nosniff',
    });
    expect(plain!.headers.has('Content-Encoding')).toBe(false);
    expect(await packed!.json()).toEqual(await plain!.json());
  });

  it('are described in an OpenAPI document', async () => {
    const { paths } = (await (await request('/openapi.json')).json()) as { paths: object };
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/forecast', '/health', '/places', '/spots']));
  });
});

describe('the request limit', () => {
  async function limitedTo(uses: number, env = {}) {
    const server = await startServer({ env: { REQUESTS_PER_MINUTE: String(uses), ...env } });
    onTestFinished(server.close);
    async function statuses(count: number, headers: (index: number) => Record<string, string>) {
      const found = [];
      for (let index = 0; index < count; index++)
        found.push((await server.request(FORECAST, { method: 'HEAD', headers: headers(index) })).status);
      return found;
    }
    return { ...server, statuses };
  }

  it("holds for each install, whose excess does not use up its neighbours' share", async () => {
    const server = await limitedTo(2);
    expect(await server.statuses(50, () => ({ 'X-Install-Id': 'one' }))).toEqual([
      200,
      200,
      ...Array(48).fill(429),
    ]);
    expect(await server.statuses(1, () => ({ 'X-Install-Id': 'two' }))).toEqual([200]);
    const refused = await server.request(FORECAST, { headers: { 'X-Install-Id': 'one' } });
    expect(refused.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  it('is twenty times as loose for an address, and spares /health', async () => {
    const server = await limitedTo(1);
    expect(await server.statuses(21, (index) => ({ 'X-Install-Id': `phone-${index}` }))).toEqual([
      ...Array(20).fill(200),
      429,
    ]);
    expect(await (await server.request('/health')).json()).toEqual({ status: 'ok' });
  });

  it('goes by address without an id, and ignores a forwarded one by default', async () => {
    const { statuses } = await limitedTo(1);
    expect(await statuses(2, (index) => ({ 'X-Forwarded-For': `203.0.113.${index}` }))).toEqual([200, 429]);
  });

  it('believes only what a trusted proxy added, and counts an IPv6 /64 as one address', async () => {
    const { statuses } = await limitedTo(1, { TRUSTED_PROXIES: 'loopback' });
    expect(await statuses(2, (index) => ({ 'X-Forwarded-For': `203.0.113.${index}` }))).toEqual([200, 200]);
    expect(await statuses(2, (index) => ({ 'X-Forwarded-For': `192.0.2.${index}, 203.0.113.9` }))).toEqual([
      200, 429,
    ]);
    expect(await statuses(2, (index) => ({ 'X-Forwarded-For': `2001:db8::${index}` }))).toEqual([200, 429]);
  });
});

it('finishes the requests under way when it stops', async () => {
  const read = vi.fn((places: Coordinates[]) => delay(200).then(() => steadyWeather().read(places)));
  const server = await startServer({ weather: { read } });
  const underWay = server.request(FORECAST);
  await vi.waitFor(() => expect(read).toHaveBeenCalled(), { interval: 5, timeout: 10_000 });
  await server.close();
  expect((await underWay).status).toBe(200);
});

it('names each setting that is wrong, never its value, and takes an empty one as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({ PORT: 8787 });
  const read = () =>
    readSettings({ FORECAST_URL: 'weather', DATABASE_URL: 'mysql://a:s3cret@b', TRUSTED_PROXIES: 'true' });
  expect(read).toThrow(/^FORECAST_URL: .*\nDATABASE_URL: .*\nTRUSTED_PROXIES: /);
  expect(read).not.toThrow(/s3cret/);
});
