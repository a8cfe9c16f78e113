import { launch } from '@apricate/app/launch';
import { createMMKV } from 'react-native-mmkv';
import { createStore } from 'zustand';
import { createPhonePorts } from '@/services';
import { createMap } from '@/services/map.service';
import { createSandboxBilling, NEW_ACCOUNT, type StoreAccount } from './stand-ins/sandbox-billing';

// The dev server runs on the computer that serves this bundle.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${new URL(import.meta.url).hostname}:8787`;
const mapStyleUrl = process.env.EXPO_PUBLIC_MAP_STYLE_URL || `${apiUrl}/map/style.json`;

// Apart from the app's own storage, as a store account outlives "Delete all data".
const disk = createMMKV({ id: 'sandbox-store' });
const account = createStore<StoreAccount>(() => ({
  ...NEW_ACCOUNT,
  ...JSON.parse(disk.getString('account') ?? '{}'),
}));
account.subscribe((state) => disk.set('account', JSON.stringify(state)));

launch({
  ...createPhonePorts(apiUrl),
  map: createMap(mapStyleUrl),
  billing: createSandboxBilling(account, Date.now),
});
