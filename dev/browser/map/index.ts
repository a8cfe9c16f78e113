import { createStore } from 'zustand';
import type { Maps } from '@/ports';
import { directionsUrl } from '@/services/directions';
import { readMapProvider } from '@/services/map-provider.service';
import { world } from '../world';
import { MapView } from './MapView';

/** Stands in for the phone's maps app: it holds the last link that it was handed. */
export const mapsApp = createStore<{ link: string | null }>(() => ({ link: null }));

export const map: Maps = {
  View: MapView,
  provider: (scheme) =>
    readMapProvider(
      process.env.EXPO_PUBLIC_MAP_STYLE_URL || `${world.getState().apiUrl}/map/style.json?scheme=${scheme}`,
    ),
  openDirections: async (to) => mapsApp.setState({ link: directionsUrl(to, 'android') }),
  clear: async () => mapsApp.setState({ link: null }),
};
