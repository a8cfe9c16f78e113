import { afterEach, expect, test, vi } from 'vitest';
import { createApi } from '@/services/api.service';
import { createFakeServer } from '../../dev/stand-ins/fake-server';
import { at, DAKAR } from './harness';

const server = (switches) => createFakeServer({ weather: { uv: 5 }, ...switches }, () => at('10:00'));
const apiOn = (send) => createApi('http://localhost/', () => 'install', send);

afterEach(() => vi.useRealTimers());

test('sends only a rounded position, the typed name and the install id', async () => {
  const send = vi.fn(server());
  await apiOn(send).forecast({ lat: 41.387654, lon: 2.168912, name: 'Home' });
  await apiOn(send).places('São Paulo & co #1');
  const [[forecast, { headers }], [places]] = send.mock.calls;
  expect([forecast, headers]).toEqual([
    'http://localhost/forecast?lat=41.39&lon=2.17',
    { 'X-Install-Id': 'install' },
  ]);
  expect([...new URL(places).searchParams]).toEqual([['q', 'São Paulo & co #1']]);
});

test.each([
  ['failed', server({ failing: true })],
  ['busy', server({ refusing: true })],
  ['offline', () => Promise.reject(new TypeError('Network request failed'))],
  ['failed', async () => new Response('<html>Sign in to the hotel Wi-Fi</html>')],
  ['failed', async () => Response.json({ hourly: [] })],
])('names the fault: %s', async (fault, send) => {
  await expect(apiOn(send).forecast(DAKAR)).rejects.toMatchObject({ fault });
});

test('gives up after 8 seconds', async () => {
  vi.useFakeTimers();
  const outcomes = Promise.allSettled(
    [7900, 8100].map((delayMs) => apiOn(server({ delayMs })).forecast(DAKAR)),
  );
  await vi.advanceTimersByTimeAsync(9000);
  expect(await outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: { fault: 'timeout' } }]);
});
