import type { Coordinates } from '@apricate/rules';
import { z } from 'zod';
import { distanceKm } from '../../src/services/spots/point-index';
import { listedSpotSchema } from '../../src/services/spots/spot-list';
import type { Outline } from './coastline';
import { againstShore } from './shore';

/** The coastline cuts across small bays, by up to about this much. */
const FROM_SHORE_KM = 1;
/** The radius that the app searches first. */
const FROM_TOWN_KM = 30;

export const starterSpotSchema = listedSpotSchema.extend({
  town: z.string().min(1),
  country: z.string().length(2),
});

type StarterSpot = z.infer<typeof starterSpotSchema>;

/** What is wrong with a spot's position, if anything. `towns` are the country's towns of the name it gives. */
export function positionFault(spot: StarterSpot, towns: Coordinates[], coastline: Outline[]): string | null {
  if (towns.length === 0) return `the town list has no ${spot.town} in ${spot.country}`;
  const fromTown = Math.min(...towns.map((town) => distanceKm(town, spot)));
  if (fromTown > FROM_TOWN_KM) return `${fromTown.toFixed(1)} km from its town`;

  const { km, isAtSea } = againstShore(coastline, spot);
  if (km <= FROM_SHORE_KM || (spot.kind !== 'beach' && !isAtSea)) return null;
  return `${km === Infinity ? 'far' : `${km.toFixed(1)} km`} ${isAtSea ? 'out at sea' : 'from the shore'}`;
}
