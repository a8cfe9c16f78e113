import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { API_URL, APP, runExpoCli } from './expo';

const MOST_BYTES = 5_900_000;
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release is refused with the server address "%s"',
  async (apiUrl) => {
    await expect(runExpoCli(['export'], { apiUrl })).rejects.toThrow(
      /needs EXPO_PUBLIC_API_URL, the https address/,
    );
  },
);

test.each([
  ['ios', 'IosWidget.tsx'],
  ['android', 'AndroidWidget.tsx'],
])('the %s bundle is Hermes bytecode of shipping code alone, within its size', async (platform, widget) => {
  const folder = join(APP, '.cache', 'export', platform);
  await runExpoCli(['export', '--platform', platform, '--source-maps', '--output-dir', folder]);
  const read = (file) => readFileSync(join(folder, file));
  const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  const bytecode = read(bundle);
  console.info(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB`);
  expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC);
  expect(bytecode.includes(API_URL)).toBe(true);
  expect(bytecode.length).toBeLessThanOrEqual(MOST_BYTES);

  const ours = JSON.parse(read(`${bundle}.map`)).sources.filter((file) => !file.includes('node_modules/'));
  expect(ours.filter((file) => file.endsWith('Widget.tsx'))).toEqual([`/app/src/widgets/${widget}`]);
  expect(ours.filter((file) => /^\/(dev|e2e|bench|server)\/|\/test\/|\.test\./.test(file))).toEqual([]);
});
