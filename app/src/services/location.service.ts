import { HOUR, MINUTE, SECOND } from '@apricate/rules';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '@/ports';
import { permissionOf } from './permission';

const FIX_TIMEOUT = 10 * SECOND;

/** A request for a fresh position can hang for good. */
function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    // Closing Android's "turn on location" dialog counts as a return to the app, which would open it again.
    getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const locator: Locator = {
  permission: async () => permissionOf(await getForegroundPermissionsAsync()),
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async position() {
    const fix =
      (await getLastKnownPositionAsync({ maxAge: 2 * MINUTE })) ??
      (await freshFix()) ??
      // An older position may be from before a flight.
      (await getLastKnownPositionAsync({ maxAge: HOUR }));
    if (!fix) throw new Error('The phone has no position.');
    return { lat: fix.coords.latitude, lon: fix.coords.longitude };
  },
};
