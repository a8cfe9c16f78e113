import type { StyleSpecification } from 'maplibre-gl';
import { MAX_ZOOM, SHORE_LAYER } from './tile-set';

const PALETTES = {
  light: { land: '#f6ecd9', water: '#b5dbea', shore: '#93c3d6' },
  dark: { land: '#342f29', water: '#12283a', shore: '#28485f' },
};

export function mapStyle(scheme: keyof typeof PALETTES, tiles: string): object {
  const { land, water, shore } = PALETTES[scheme];
  const outlines = { source: 'coastline', 'source-layer': SHORE_LAYER };
  return {
    version: 8,
    name: `Apricate coastline (${scheme})`,
    sources: {
      coastline: {
        type: 'vector',
        tiles: [tiles],
        maxzoom: MAX_ZOOM,
        attribution: '© OpenStreetMap contributors',
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      {
        id: 'land-and-lakes',
        type: 'fill',
        ...outlines,
        paint: { 'fill-color': ['case', ['get', 'isWater'], water, land], 'fill-antialias': false },
      },
      {
        id: 'shore',
        type: 'line',
        ...outlines,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': shore, 'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.4, 12, 1.2] },
      },
    ],
  } satisfies StyleSpecification;
}
