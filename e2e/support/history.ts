import { readFileSync } from 'node:fs';
import { sampleHistory } from '../../dev/stand-ins/sample-history';
import { sessionKey } from '../../app/src/stores/log.store';
import { at } from './phone';

/** Sample sessions as stored records, for `phone.open`. */
export function history(size) {
  const sessions = sampleHistory({ seed: 7, now: at('10:00'), ...size });
  return Object.fromEntries(sessions.map((session) => [sessionKey(session), session]));
}

/** Taps the export button and gives the file's text. */
export async function exported(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export a backup/)]);
  return readFileSync(await download.path(), 'utf8');
}

export async function pickFile(phone, text) {
  const [dialog] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(/^Choose a(nother)? file/),
  ]);
  await dialog.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
