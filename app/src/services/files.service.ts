import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/ports';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copy, on both platforms. */
const PICKED = 'DocumentPicker';
/** Mail and chat apps often save JSON under one of the vaguer types. */
const TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

function removeFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const files: Files = {
  async share(name, json) {
    // The last export stayed until now, since on Android its receiver may read it after the sheet has closed.
    removeFromCache(EXPORTS);
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
  },
  async pick() {
    const [asset] = (await getDocumentAsync({ type: TYPES })).assets ?? [];
    return asset ? new File(asset.uri) : null;
  },
  clear: async () => [EXPORTS, PICKED].forEach(removeFromCache),
};
