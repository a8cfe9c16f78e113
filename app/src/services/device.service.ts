import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import type { Clock, Device } from '@/ports';

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
};

export const device: Device = {
  habits: () => ({
    hour12: getCalendars()[0].uses24hourClock === false,
    unitsTemp: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  }),
  randomId: randomUUID,
  // `inactive` is a system dialog or the app switcher, with the app still in view.
  isActive: () => AppState.currentState !== 'background',
  onActiveChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  // An animation frame callback runs before its frame is drawn, and the timeout after it.
  waitForFrame: () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
  openSettings: () => void Linking.openSettings(),
};
