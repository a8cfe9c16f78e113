import {
  type Additions,
  additionsFrom,
  type Backup,
  manualVitDSchema,
  type PersonalData,
  phoneDate,
  readBackup,
  summarise,
} from '@apricate/rules';
import type { Stores } from '.';
import { type Batch, writeBatch } from './batch';
import { sessionKey } from './log.store';
import { FORMAT, SET_ASIDE } from './records';
import { VITAMIN_D_PREFIX } from './vitamin-d.store';

export interface RestorePreview {
  backup: Backup;
  additions: Additions;
}

function personalData({
  log,
  places,
  plan,
  ports,
  profile,
  records,
  scans,
  session,
  clock,
}: Stores): PersonalData {
  const live = session.getState();
  const logged = log.getState().flatMap((key) => log.read(key) ?? []);
  return {
    profile: profile.getState(),
    places: places.getState().saved,
    plan: plan.getState(),
    sessions: live ? [summarise(live, clock.getState().second), ...logged] : logged,
    vitaminD: records.keys(VITAMIN_D_PREFIX).flatMap((key) => records.read(key, manualVitDSchema) ?? []),
    scans: scans.all().filter((scan) => scan.status === 'done'),
    // Last, since it is reading the others that sets a damaged one aside.
    unreadable: Object.fromEntries(records.keys(SET_ASIDE).map((key) => [key, ports.storage.get(key) ?? ''])),
  };
}

/** Hands a backup to the share sheet. */
export async function exportBackup(stores: Stores): Promise<void> {
  const exportedAt = stores.clock.read();
  const backup: Backup = { app: 'apricate', format: FORMAT, exportedAt, ...personalData(stores) };
  await stores.ports.files.share(`apricate-backup-${phoneDate(exportedAt)}.json`, JSON.stringify(backup));
}

/** Has a file picked and works out what it would add. It changes nothing, and gives null on a cancel. */
export async function pickBackup(stores: Stores): Promise<RestorePreview | null> {
  const { files } = stores.ports;
  const file = await files.pick();
  if (!file) return null;
  const backup = await readBackup(file, FORMAT).finally(files.clear);
  return { backup, additions: additionsFrom(backup, personalData(stores)) };
}

/** Adds all that the phone lacks, or nothing, and opens the app again on the result. Rejects with a SaveError. */
export async function restoreBackup(stores: Stores, backup: Backup, takeProfile: boolean): Promise<void> {
  const { records, places } = stores;
  const added = additionsFrom(backup, personalData(stores));
  // What lives only in memory would not outlast the reopening.
  for (const [key, value] of Object.entries(records.unsaved.getState())) records.write(key, value);

  const batch: Batch = [];
  for (const session of added.sessions) batch.push([sessionKey(session), session]);
  for (const day of added.vitaminD) batch.push([VITAMIN_D_PREFIX + day.date, day]);
  for (const scan of added.scans) batch.push([`scan/${scan.id}`, scan]);
  if (added.plan) batch.push(['plan', added.plan]);
  if (added.places.length > 0) {
    batch.push(['places', { ...places.getState(), saved: [...places.getState().saved, ...added.places] }]);
  }
  if (added.profile && takeProfile) batch.push(['profile', added.profile]);
  writeBatch(records, batch);
  await stores.reopen();
}
