import { MINUTE } from '@apricate/rules';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand';
import { createRuntime } from '@/effects/runtime';
import { ApiError } from '@/ports';
import { pinnedForecast } from '../../dev/stand-ins/fake-server';
import { createMemoryFiles } from '../../dev/stand-ins/memory-files';
import { createMemoryNotifier, EMPTY_INBOX } from '../../dev/stand-ins/memory-notifier';
import { createMemoryWidget } from '../../dev/stand-ins/memory-widget';
import { at, PROFILE } from '../../rules/test/samples';
import { memoryPhotos } from './memory-photos';

export { at, BEACH, PROFILE } from '../../rules/test/samples';

/** Its clock is UTC all year, like the tests' phone. */
export const DAKAR = { lat: 14.69, lon: -17.44 };

const flush = () => new Promise((resolve) => setImmediate(resolve));

/**
 * The real stores and effects on in-memory ports. Change `phone.world` to change what they meet.
 * `records` are stored values by key, and `ports` are added to the ones here or replace them.
 */
export async function openPhone({
  time = at('10:00'),
  profile = {},
  weather = { uv: 6 },
  records = {},
  ports: extraPorts = {},
} = {}) {
  const world = {
    now: time,
    uptime: 0,
    weather,
    position: DAKAR,
    location: 'granted',
    offline: false,
    storageFull: false,
  };
  const given = { ...(profile && { format: 1, profile: { ...PROFILE, ...profile } }), ...records };
  const disk = new Map(
    Object.entries(given).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const inbox = createStore(() => ({ ...EMPTY_INBOX, permission: 'granted' }));
  const homeScreen = createStore(() => ({ timeline: [] }));
  const active = createStore(() => true);
  const notifier = createMemoryNotifier(inbox, () => world.now);
  const writes = [];
  const reads = [];
  let ids = 0;

  const ports = {
    clock: { now: () => world.now, uptime: () => world.uptime },
    storage: {
      get: (key) => disk.get(key),
      set(key, value) {
        if (world.storageFull) throw new Error('The storage is full.');
        writes.push(key);
        disk.set(key, value);
      },
      remove: (key) => void disk.delete(key),
      keys: () => [...disk.keys()],
      clear: () => disk.clear(),
    },
    connect: (installId) => ({
      async forecast(where) {
        reads.push({ at: world.now, installId: installId(), lat: where.lat, lon: where.lon });
        if (world.offline) throw new ApiError('offline');
        return pinnedForecast(world.weather, where, world.now);
      },
    }),
    notifier,
    locator: {
      permission: async () => world.location,
      requestPermission: async () => world.location,
      position: async () => world.position ?? Promise.reject(new Error('No position.')),
    },
    widget: createMemoryWidget(homeScreen),
    device: {
      habits: () => ({ hour12: false, unitsTemp: 'C' }),
      randomId: () => `id-${(ids += 1)}`,
      isActive: active.getState,
      onActiveChange: active.subscribe,
      async waitForFrame() {},
      openSettings() {},
    },
    photos: memoryPhotos(),
    files: createMemoryFiles(),
    map: { clear: async () => {} },
    ...extraPorts,
  };

  const phone = {
    world,
    disk,
    inbox,
    homeScreen,
    ports,
    /** The keys written, and the forecasts asked for, in order. */
    writes,
    reads,
    runtime: createRuntime(ports),
    get stores() {
      return phone.runtime.getState().stores;
    },
    /** Lets the effects finish. */
    settle: flush,
    /** Time passes. An app that is on screen sees the end of it. */
    async wait(minutes) {
      await flush();
      world.now += Math.round(minutes * MINUTE);
      world.uptime += Math.round(minutes * MINUTE);
      notifier.fire();
      if (active.getState()) phone.stores?.clock.tick();
      await flush();
    },
    async setActive(isActive) {
      active.setState(isActive, true);
      await flush();
    },
    async kill() {
      await flush();
      await phone.runtime.stop();
      active.setState(false, true);
    },
    async restart() {
      await phone.kill();
      active.setState(true, true);
      phone.runtime = createRuntime(ports);
      await flush();
    },
    /** Today's pending or arrived alerts as "kind hh:mm". */
    alerts: (list = 'pending', kinds = /./) =>
      inbox
        .getState()
        [list].filter((alert) => new Date(alert.at).toDateString() === new Date(world.now).toDateString())
        .map((alert) => `${alert.id.split(':')[0]} ${new Date(alert.at).toTimeString().slice(0, 5)}`)
        .filter((alert) => kinds.test(alert)),
  };
  onTestFinished(() => phone.runtime.stop());
  await flush();
  return phone;
}
