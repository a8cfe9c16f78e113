import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP = fileURLToPath(new URL('../..', import.meta.url));
export const API_URL = 'https://api.example.com';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command as for a release, offline and without anyone's .env file. */
export function expo(args, { cwd = APP, apiUrl = API_URL } = {}) {
  const { PATH, HOME, TMPDIR } = process.env;
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { PATH, HOME, TMPDIR, ...quiet, EXPO_PUBLIC_API_URL: apiUrl },
  });
}
