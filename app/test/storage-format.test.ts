import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { exportBackup, pickBackup, restoreBackup } from '@/stores/backup';
import { SET_ASIDE } from '@/stores/records';
import { openPhone } from './harness';

// The app wrote these files. They stand for phones that are out there, so they are never edited.
const fixture = (name) => readFileSync(new URL(`fixtures/format-1/${name}`, import.meta.url), 'utf8');
const RECORDS = JSON.parse(fixture('storage.json'));

test('format 1 opens whole, with nothing set aside', async () => {
  const billing = { getEntitlement: () => Promise.reject(new Error('Offline')) };
  const phone = await openPhone({ records: RECORDS, ports: { billing } });
  const {
    alerts,
    api,
    forecasts,
    log,
    places,
    plan,
    premium,
    profile,
    records,
    scans,
    session,
    sunscreen,
    vitaminD,
  } = phone.stores;
  const {
    format,
    'forecast/current': cache,
    ...expected
  } = Object.fromEntries(Object.entries(RECORDS).map(([key, text]) => [key, JSON.parse(text)]));
  const { current } = places.getState();
  expect(format).toBe(1);
  expect(forecasts.outlook(current)).toMatchObject({
    current: cache.forecast.current,
    source: cache.forecast.source,
  });

  await api.forecast(current);
  expect({
    'alert-ledger': alerts.ledger.getState(),
    entitlement: premium.getState(),
    'install-id': phone.reads[0].installId,
    'live-session': session.getState(),
    places: places.getState(),
    plan: plan.getState(),
    profile: profile.getState(),
    'scan-consent': scans.consent.getState(),
    sunscreen: sunscreen.getState(),
    ...Object.fromEntries([
      ...log.getState().map((key) => [key, log.read(key)]),
      ...['2027-06-14', '2027-06-15'].map((date) => [
        `vitamin-d/${date}`,
        { date, manualIu: vitaminD.manualIu(date) },
      ]),
      // A scan that was pending when the app stopped reads as interrupted.
      ...scans
        .all()
        .map((scan) => [
          `scan/${scan.id}`,
          scan.failure === 'interrupted' ? { ...scan, status: 'pending' } : scan,
        ]),
    ]),
  }).toMatchObject(expected);
  expect(records.keys(SET_ASIDE)).toEqual([]);
});

test('a format 1 backup restores whole', async () => {
  const phone = await openPhone();
  const {
    format,
    profile: { disclaimerAcceptedAt, ...profile },
    ...rest
  } = JSON.parse(fixture('backup.json'));
  phone.ports.files.content = fixture('backup.json');
  await restoreBackup(phone.stores, (await pickBackup(phone.stores)).backup, true);
  await exportBackup(phone.stores);
  expect(rest.sessions).toHaveLength(4);
  expect(JSON.parse(phone.ports.files.content)).toMatchObject({ ...rest, profile });
});

test('data of a newer format is left untouched', async () => {
  const records = {
    ...RECORDS,
    format: '2',
    profile: '{"skin":"a shape from the future"}',
    undo: '[["plan",null]]',
  };
  const phone = await openPhone({ records });
  await phone.runtime.refresh();
  await phone.wait(200);
  await phone.restart();
  expect(phone.stores).toBeNull();
  expect(Object.fromEntries(phone.disk)).toEqual(records);
  expect(phone.writes).toEqual([]);
});
