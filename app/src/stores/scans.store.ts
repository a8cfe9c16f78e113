import {
  instantSchema,
  newestScanFirst,
  phoneDate,
  type Scan,
  type ScanFailure,
  scanSchema,
} from '@apricate/rules';
import { createStore } from 'zustand';
import { type Api, ApiError, type PhotoSource, type Ports } from '@/ports';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import { type Readable, type Stored, stored } from './stored';

const PREFIX = 'scan/';

/** The state counts changes. No record is read until `all` is first called, so scans never slow a launch. */
export interface ScansStore extends Readable<number> {
  /** When the person agreed to have photos sent. While it is null, none is. */
  consent: Stored<number | null>;
  /** Newest first, and the same array until something changes. */
  all(): readonly Scan[];
  /** Has a photo picked, and resolves with its scan as soon as the analysis is under way. */
  take(source: PhotoSource): Promise<Scan | 'cancelled' | 'denied'>;
  /** Sends the photo of a failed scan again. */
  retry(id: string): void;
  /** Removes the photo too. */
  remove(id: string): Promise<void>;
}

function failed({ id, takenAt, date }: Scan, failure: ScanFailure): Scan {
  return { id, takenAt, date, status: 'failed', failure };
}

export function createScansStore(records: Records, api: Api, clock: ClockStore, ports: Ports): ScansStore {
  const { setState, ...store } = createStore<number>(() => 0);
  const consent = stored<number | null>(records, 'scan-consent', instantSchema, null);
  const find = (id: string): Scan | undefined => all().find((scan) => scan.id === id);
  const maySend = (): boolean => consent.getState() !== null && !records.isClosed();
  let scans: readonly Scan[] | undefined;

  function all(): readonly Scan[] {
    scans ??= records
      .keys(PREFIX)
      .flatMap((key) => records.read(key, scanSchema) ?? [])
      .map((scan) => (scan.status === 'pending' ? failed(scan, 'interrupted') : scan))
      .sort(newestScanFirst);
    return scans;
  }

  function put(id: string, scan: Scan | null, write: Records['write'] = records.write): void {
    const others = all().filter((each) => each.id !== id);
    write(PREFIX + id, scan);
    scans = scan ? [scan, ...others].sort(newestScanFirst) : others;
    setState((changes) => changes + 1, true);
  }

  async function analysed(scan: Scan): Promise<Scan> {
    try {
      const jpeg = await ports.photos.read(scan.id);
      if (!jpeg) return failed(scan, 'unreadable');
      if (!maySend()) return failed(scan, 'interrupted');
      return { ...scan, ...(await api.scan(jpeg)), status: 'done' };
    } catch (error) {
      return failed(scan, error instanceof ApiError ? (error.reason ?? error.fault) : 'unreadable');
    }
  }

  function send({ id, takenAt, date }: Pick<Scan, 'id' | 'takenAt' | 'date'>): Scan {
    const scan: Scan = { id, takenAt, date, status: 'pending' };
    put(id, scan);
    // The scan may be deleted while its reply is on the way.
    void analysed(scan).then((outcome) => find(id) && put(id, outcome, records.keep));
    return scan;
  }

  return {
    ...store,
    consent,
    all,
    async take(source) {
      const id = ports.device.randomId();
      try {
        const outcome = await ports.photos.pick(source, id);
        if (outcome !== 'picked') return outcome;
        const takenAt = clock.read();
        return maySend() ? send({ id, takenAt, date: phoneDate(takenAt) }) : 'cancelled';
      } finally {
        // No photo stays without a scan through which to delete it.
        if (!find(id)) await ports.photos.remove(id);
      }
    },
    retry(id) {
      const scan = find(id);
      if (scan?.status === 'failed' && maySend()) send(scan);
    },
    async remove(id) {
      await ports.photos.remove(id);
      put(id, null);
    },
  };
}
