import type { Coordinates, Spot } from '@apricate/rules';
import type { MapCamera } from '@/ports';

export interface Size {
  width: number;
  height: number;
}

/** A pin stands on its spot, so all of its height is above it. */
export const PIN: Size = { width: 56, height: 48 };
/** Keeps pins clear of the map's corners and its credit. */
const MARGIN = 24;
/** MapLibre draws the world this many points wide at zoom 0. */
const WORLD = 512;
const ZOOM = { town: 12, street: 16 };
const RAD = Math.PI / 180;

const wrap = (lon: number): number => lon - 360 * Math.round(lon / 360);
const northing = (lat: number): number => (Math.asinh(Math.tan(lat * RAD)) / (2 * Math.PI)) * WORLD;

/** Points east and north at zoom 0, the short way round the date line. */
function offset(from: Coordinates, to: Coordinates): { x: number; y: number } {
  return { x: (wrap(to.lon - from.lon) / 360) * WORLD, y: northing(to.lat) - northing(from.lat) };
}

/** The zoom from which two pins no longer overlap. */
function partingZoom(a: Coordinates, b: Coordinates): number {
  const { x, y } = offset(a, b);
  return Math.log2(Math.min(PIN.width / Math.abs(x), PIN.height / Math.abs(y)));
}

/** Shows a place with all its spots, their pins whole. */
export function overview(centre: Coordinates, spots: Coordinates[], size: Size): MapCamera {
  const offsets = [centre, ...spots].map((each) => offset(centre, each));
  const [xs, ys] = [offsets.map(({ x }) => x), offsets.map(({ y }) => y)];
  const [west, east, south, north] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const room = (side: keyof Size): number => Math.max(1, size[side] - PIN[side] - 2 * MARGIN);
  const scale = Math.min(2 ** ZOOM.town, room('width') / (east - west), room('height') / (north - south));
  const y = northing(centre.lat) + (south + north + PIN.height / scale) / 2;
  return {
    lat: Math.atan(Math.sinh((y / WORLD) * 2 * Math.PI)) / RAD,
    lon: wrap(centre.lon + ((west + east) / 2 / WORLD) * 360),
    zoom: Math.log2(scale),
  };
}

/** Centres a spot, close enough for its neighbours to get pins of their own. It never zooms out. */
export function closeUp(spot: Spot, spots: Spot[], zoom: number): MapCamera {
  const needed = spots.filter(({ id }) => id !== spot.id).map((other) => partingZoom(spot, other) + 0.1);
  return { lat: spot.lat, lon: spot.lon, zoom: Math.max(zoom, Math.min(ZOOM.street, Math.max(...needed))) };
}

interface PinGroup {
  spot: Spot;
  /** How many more spots lie under this pin. */
  more: number;
}

/** Pins that never overlap. Each stands on a real spot: the selected one, or else its group's nearest beach. */
export function groupPins(spots: Spot[], zoom: number, selectedId?: string): PinGroup[] {
  const rank = ({ id, kind }: Spot): number => (id === selectedId ? 0 : kind === 'beach' ? 1 : 2);
  const groups: PinGroup[] = [];
  for (const spot of [...spots].sort((a, b) => rank(a) - rank(b) || a.distanceKm - b.distanceKm)) {
    const over = groups.find((group) => zoom < partingZoom(group.spot, spot));
    if (over) over.more += 1;
    else groups.push({ spot, more: 0 });
  }
  return groups;
}
