import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { DAY, HOUR } from '@apricate/rules';
import { Client } from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer, steadyWeather } from './start-server';

const DATABASE_URL = process.env.DATABASE_URL;
const CI = process.env.CI;
const FORECAST = '/forecast?lat=41.39&lon=2.17';

if (!DATABASE_URL)
  process.stderr.write(
    '\nLeft out: the two-replica tests. Set DATABASE_URL to a PostgreSQL server to run them.\n',
  );

it.runIf(CI && CI !== 'false')('has a database in CI', () => {
  expect(DATABASE_URL, 'CI must set DATABASE_URL for the two-replica tests').toBeTruthy();
});

/** An empty database, reached over a line that the test can cut or stall. */
async function freshDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(DATABASE_URL);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);

  let state: 'up' | 'down' | 'stalled' = 'up';
  const sockets = new Set<Socket>();
  function track(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy());
  }
  function become(next: typeof state) {
    state = next;
    for (const socket of sockets) socket.destroy();
  }
  const line = createServer((socket) => {
    track(socket);
    if (state === 'down') socket.destroy();
    if (state === 'up') socket.pipe(track(connect(admin.port, admin.host))).pipe(socket);
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  const url = Object.assign(new URL(DATABASE_URL!), {
    host: `127.0.0.1:${(line.address() as AddressInfo).port}`,
    pathname: name,
  });

  const running: { close(): Promise<void> }[] = [];
  async function replica(now = Date.now) {
    const weather = steadyWeather(5, now);
    const server = await startServer({ now, weather, env: { DATABASE_URL: url.href, SCANS_PER_HOUR: '3' } });
    running.push(server);
    /** An empty form spends a scan without loading the analyser. */
    async function scan(installId: string) {
      const body = new FormData();
      return (await server.request('/scan', { method: 'POST', body, headers: { 'X-Install-Id': installId } }))
        .status;
    }
    return {
      ...server,
      weather,
      scan,
      forecast: async (path = FORECAST) => (await server.request(path)).json(),
    };
  }

  async function countCells() {
    const client = new Client(url.href);
    await client.connect();
    return (await client.query('SELECT key FROM forecast_cache').finally(() => client.end())).rowCount;
  }

  onTestFinished(async () => {
    vi.useRealTimers();
    become('down');
    await Promise.all(running.map((server) => server.close()));
    line.close();
    await admin.query(`DROP DATABASE ${name} WITH (FORCE)`);
    await admin.end();
  });
  return { become, replica, countCells };
}

describe.runIf(DATABASE_URL)('two replicas', () => {
  it('share forecasts', async () => {
    const { replica } = await freshDatabase();
    const [a, b] = [await replica(), await replica()];
    const { fetchedAt, hourly } = await a.forecast();
    expect(await b.forecast()).toMatchObject({ fetchedAt, hourly });
    expect([a.weather.reads.length, b.weather.reads.length]).toEqual([1, 0]);
  });

  it("serve each other's last forecast, with its true age, when the source is down", async () => {
    const { replica } = await freshDatabase();
    const [a, b] = [await replica(), await replica(() => Date.now() + 2 * HOUR)];
    const { fetchedAt } = await a.forecast();
    const read = vi.spyOn(b.weather, 'read').mockRejectedValue(new Error('down'));
    expect(await b.forecast()).toMatchObject({ fetchedAt, current: { uv: 5 } });
    expect(read).toHaveBeenCalledOnce();
  });

  it('share the scan quota', async () => {
    const { replica } = await freshDatabase();
    const [a, b] = [await replica(), await replica()];
    const statuses = [];
    for (const server of [a, b, a, b, a]) statuses.push(await server.scan('one'));
    expect([...statuses, await b.scan('two')]).toEqual([400, 400, 400, 429, 429, 400]);
  });

  it.each(['down', 'stalled'] as const)('carry on alone when the database is %s', async (state) => {
    const { replica, become } = await freshDatabase();
    const a = await replica();
    await a.forecast();
    become(state);
    expect(await a.forecast('/forecast?lat=1&lon=1')).toMatchObject({ current: { uv: 5 } });
    const statuses = [];
    for (let scans = 0; scans < 4; scans++) statuses.push(await a.scan('one'));
    expect(statuses).toEqual([400, 400, 400, 429]);
    expect(a.logs.join()).toContain('the database is away');
  });

  it('start without the database, and share once it comes', async () => {
    const { replica, become } = await freshDatabase();
    become('down');
    const [a, b] = [await replica(), await replica()];
    expect(await a.forecast('/forecast?lat=1&lon=1')).toMatchObject({ current: { uv: 5 } });
    become('up');
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 5000 });
    await a.forecast();
    await b.forecast();
    expect(b.weather.reads).toEqual([]);
  });

  it('clear out old forecasts', async () => {
    const { replica, countCells } = await freshDatabase();
    const a = await replica();
    await a.services.forecasts.getMany([1, 2, 3].map((lat) => ({ lat, lon: 1 })));
    expect(await countCells()).toBe(3);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * DAY });
    await a.forecast();
    await vi.waitFor(async () => expect(await countCells()).toBe(1), 10_000);
  });
});
