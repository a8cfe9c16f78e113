import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { startUpstream } from './upstream';

const cwd = fileURLToPath(new URL('..', import.meta.url));
const run = promisify(execFile);

beforeAll(() => run(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], { cwd }), 180_000);

it('the built server refuses to start without a weather source', async () => {
  await expect(run(process.execPath, ['dist/index.js'], { cwd, env: { PORT: '0' } })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('FORECAST_URL'),
  });
});

it('the built server answers, logs JSON and stops cleanly when told to', async () => {
  const upstream = await startUpstream();
  const env = { PORT: '0', HOST: '127.0.0.1', FORECAST_URL: upstream.url };
  const server = spawn(process.execPath, ['dist/index.js'], { cwd, env });
  onTestFinished(() => {
    server.kill('SIGKILL');
    upstream.close();
  });
  const logged: { msg: string; port?: number }[] = [];
  await once(
    createInterface(server.stdout).on('line', (line) => logged.push(JSON.parse(line))),
    'line',
  );
  const get = async (path: string) => (await fetch(`http://127.0.0.1:${logged[0]!.port}${path}`)).json();

  expect(await get('/forecast?lat=-27.47&lon=153.03')).toMatchObject({
    timezone: 'Australia/Brisbane',
    current: { uv: 5 },
  });
  expect(await get('/places?q=majorca')).toMatchObject([{ name: 'Mallorca' }]);
  server.kill('SIGTERM');
  expect(await once(server, 'close')).toEqual([0, null]);
  expect(logged.map(({ msg }) => msg).sort()).toEqual(['listening', 'request', 'request', 'stopped']);
});
