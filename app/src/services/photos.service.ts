import { Directory, File, Paths } from 'expo-file-system';
import type { Photos } from '@/ports';
import { pickJpeg } from './picker.service';

/** The cache folders that the two libraries write to. The picker's copy can still hold its GPS position. */
const LEFTOVERS = ['ImagePicker', 'ImageManipulator'];

// Worked out on each use and never stored: on iOS the path changes with an update.
const folder = (): Directory => new Directory(Paths.document, 'scans');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

function existing(id: string): File | null {
  const file = fileOf(id);
  return file.exists ? file : null;
}

function removeFolder(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function removeLeftovers(): void {
  LEFTOVERS.forEach((name) => removeFolder(new Directory(Paths.cache, name)));
}

export const photos: Photos = {
  pick: (source, id) =>
    pickJpeg(source, (uri) => {
      folder().create({ idempotent: true });
      return new File(uri).move(fileOf(id));
    }).finally(removeLeftovers),
  uri: async (id) => existing(id)?.uri ?? null,
  // Expo's `fetch` sends this File as a part of a form. It rejects React Native's `{ uri }` parts.
  read: async (id) => existing(id),
  remove: async (id) => existing(id)?.delete(),
  async clear() {
    removeFolder(folder());
    removeLeftovers();
  },
};
