import { hash } from 'node:crypto';
import { coarsen, type Coordinates, type Spot } from '@apricate/rules';
import type { ForecastService } from '../forecast.service';
import { distanceKm, indexPoints } from './point-index';
import type { ListedSpot } from './spot-list';
import { spotUv } from './spot-uv';

const MOST_SPOTS = 50;

export interface SpotsService {
  /** Nearest first. When the weather source fails the spots are still listed, with unknown UV. */
  near(centre: Coordinates, radiusKm: number): Promise<Spot[]>;
}

interface Dependencies {
  list: ListedSpot[];
  forecasts: ForecastService;
  now: () => number;
}

export function createSpotsService({ list, forecasts, now }: Dependencies): SpotsService {
  const findNear = indexPoints(
    list.map(({ name, kind, lat, lon }) => {
      // The same on every replica, and after an import that keeps the spot.
      const id = hash('sha1', `${lat} ${lon} ${name}`, 'base64url').slice(0, 10);
      // The app asks /forecast with rounded coordinates, and must get the forecast that the list was read from.
      return { id, name, kind, lat, lon, rounded: coarsen({ lat, lon }) };
    }),
  );

  return {
    async near(centre, radiusKm) {
      const found = findNear(centre, radiusKm, MOST_SPOTS);
      const theirs = await forecasts.getMany(found.map(({ rounded }) => rounded));
      const at = now();
      return found.map(({ id, name, kind, lat, lon }, index) => {
        const { uvNow, uvPeak } = spotUv(theirs[index], at);
        const km = Math.round(distanceKm(centre, { lat, lon }) * 10) / 10;
        return { id, name, kind, lat, lon, distanceKm: km, uvNow, uvPeak };
      });
    },
  };
}
