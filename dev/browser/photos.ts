import type { Photos } from '@/ports';
import { pickJpeg } from '@/services/picker.service';
import { lasting } from './world';

const CACHE = 'dev/photos';

export const camera = lasting('camera', { refused: false });

const addressOf = (id: string): string => `/scans/${id}.jpg`;

async function read(id: string): Promise<Blob | null> {
  return (await caches.match(addressOf(id), { cacheName: CACHE }))?.blob() ?? null;
}

/** The app's own picking and re-encoding, with the browser's Cache API in place of the phone's files. */
export const photos: Photos = {
  async pick(source, id) {
    if (source === 'camera' && camera.getState().refused) return 'denied';
    return pickJpeg(source, async (uri) => (await caches.open(CACHE)).put(addressOf(id), await fetch(uri)));
  },
  uri: (id) => read(id).then((jpeg) => jpeg && URL.createObjectURL(jpeg)),
  read,
  remove: async (id) => void (await (await caches.open(CACHE)).delete(addressOf(id))),
  clear: async () => void (await caches.delete(CACHE)),
};
