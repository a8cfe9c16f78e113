import type { Spot } from '@apricate/rules';
import { useMemo, useState } from 'react';
import type { MapCamera } from '@/ports';
import { closeUp, overview, type Size } from '../components/map-layout';
import type { Found } from './useSpots';

export interface MapFocus {
  camera: MapCamera;
  /** The map's own zoom, which the person can change. */
  zoom: number;
  onZoom: (zoom: number) => void;
  selectedId: string | undefined;
  select: (spot: Spot) => void;
  showAll: () => void;
}

/** What the map looks at. A new search shows all its spots, and new UV figures leave the view alone. */
export function useMapFocus({ place, radiusKm, spots }: Found, size: Size): MapFocus {
  const fit = overview(place, spots, size);
  const all = useMemo(() => ({ lat: fit.lat, lon: fit.lon, zoom: fit.zoom }), [fit.lat, fit.lon, fit.zoom]);
  const search = `${place.lat} ${place.lon} ${radiusKm}`;
  const [chosen, choose] = useState<{ search: string; camera?: MapCamera; id?: string }>({ search });
  if (chosen.search !== search) choose({ search });
  const camera = chosen.camera ?? all;
  const [zoom = camera.zoom, onZoom] = useState<number>();
  return {
    camera,
    zoom,
    onZoom,
    selectedId: chosen.id,
    select: (spot) => choose({ search, id: spot.id, camera: closeUp(spot, spots, zoom) }),
    showAll: () => choose({ search, camera: fit }),
  };
}
