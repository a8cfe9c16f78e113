import type { Device, Locator, Ports, Storage } from '@/ports';
import { createApi, type Send } from '@/services/api.service';
import { device, systemClock } from '@/services/device.service';
import { createStorage } from '@/services/storage.service';
import { createFakeServer } from '../stand-ins/fake-server';
import { billing, build } from './billing';
import { files } from './files';
import { map } from './map';
import { photos } from './photos';
import { widget } from './widget';
import { notifier, now, world } from './world';

const send: Send = async (url, init) => {
  const { offline, fakeServer } = world.getState();
  if (offline) throw new TypeError('The phone is offline.');
  if (fakeServer) return createFakeServer(fakeServer, now)(url, init);
  return fetch(url, { ...init, headers: { ...init.headers, 'X-Dev-Now': String(now()) } });
};

const locator: Locator = {
  permission: async () => world.getState().locationPermission,
  async requestPermission() {
    const { locationPermission, locationAnswer } = world.getState();
    if (locationPermission === 'undetermined') world.setState({ locationPermission: locationAnswer });
    return world.getState().locationPermission;
  },
  position: async () => world.getState().position ?? Promise.reject(new Error('No position.')),
};

function fillable(storage: Storage): Storage {
  return {
    ...storage,
    set(key, value) {
      if (world.getState().storageFull) throw new Error('The storage is full.');
      storage.set(key, value);
    },
  };
}

/** The web implementation of expo-localization does not report the hour cycle. */
function getLocalePreferences(): ReturnType<Device['habits']> {
  const { hour12 = false } = Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return { ...device.habits(), hour12 };
}

/** The real API client, storage and device, with stand-ins for what a browser lacks or the panel steers. */
export const ports: Ports = {
  clock: { now, uptime: () => (world.getState().frozenAt ? 0 : systemClock.uptime()) },
  storage: fillable(createStorage()),
  connect: (installId) => createApi(world.getState().apiUrl, installId, send),
  notifier,
  locator,
  files,
  map,
  photos,
  get billing() {
    return build.getState().hasBilling ? billing : undefined;
  },
  widget,
  device: {
    ...device,
    habits: getLocalePreferences,
    isActive: () => world.getState().app === 'open',
    onActiveChange: (listener) =>
      world.subscribe(({ app }, before) => app !== before.app && listener(app === 'open')),
    openSettings: () => document.getElementById('dev-permissions')?.focus(),
  },
};
