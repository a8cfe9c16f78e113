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
      return { id, name, kind, lat, lon };
    }),
  );

  return {
    async near(centre, radiusKm) {
      const found = findNear(centre, radiusKm, MOST_SPOTS);
      // The app asks /forecast with rounded coordinates, so these are the forecasts that it will get.
      const theirs = await forecasts.getMany(found.map(coarsen));
      const at = now();
      return found.map((spot, index) => ({
        ...spot,
        distanceKm: Math.round(distanceKm(centre, spot) * 10) / 10,
        ...spotUv(theirs[index], at),
      }));
    },
  };
}
