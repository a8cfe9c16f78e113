import type { Ports } from '@/ports';
import { createApi } from './api.service';
import { device, systemClock } from './device.service';
import { files } from './files.service';
import { locator } from './location.service';
import { createMap } from './map.service';
import { createNotifier } from './notifier.service';
import { photos } from './photos.service';
import { createStorage } from './storage.service';
import { createWidget } from './widget.service';

/** The real services of a phone, for the release entry and the dev entry alike. */
export function createPhonePorts(apiUrl: string): Ports {
  return {
    clock: systemClock,
    storage: createStorage(),
    connect: (installId) => createApi(apiUrl, installId),
    notifier: createNotifier(),
    locator,
    map: createMap(process.env.EXPO_PUBLIC_MAP_STYLE_URL),
    photos,
    widget: createWidget(),
    files,
    device,
  };
}
