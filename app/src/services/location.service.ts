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

const FIX_TIMEOUT = 10 * SECOND;

/** A request for a fresh position can hang for good. */
function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const locator: Locator = {
  permission: async () => (await getForegroundPermissionsAsync()).status,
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
