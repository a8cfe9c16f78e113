import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP = fileURLToPath(new URL('../..', import.meta.url));
export const API_URL = 'https://api.example.com';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command as for a release, offline. */
export function runExpoCli(args, { cwd = APP, apiUrl = API_URL } = {}) {
  const offlineEnv = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, ...offlineEnv, EXPO_PUBLIC_API_URL: apiUrl },
  });
}
