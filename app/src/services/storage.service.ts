import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '@/ports';

export function createStorage(): Storage {
  // By default MMKV discards a whole file that fails its checksum.
  const mmkv = createMMKV({ id: 'apricate', recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
