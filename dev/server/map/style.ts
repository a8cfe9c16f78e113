import type { SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { MAX_ZOOM, type TileSet } from './tile-set';

const PALETTES = {
  light: { land: '#f6ecd9', water: '#b5dbea', shore: '#93c3d6', label: '#6f6250' },
  dark: { land: '#342f29', water: '#12283a', shore: '#28485f', label: '#b9ad9c' },
};

export function mapStyle(scheme: keyof typeof PALETTES, tiles: string): object {
  const { land, water, shore, label } = PALETTES[scheme];
  const outlines = { source: 'coastline', 'source-layer': 'coastline' };
  const source = (tileSet: TileSet, attribution: string): SourceSpecification => ({
    type: 'vector',
    tiles: [`${tiles}/${tileSet}/{z}/{x}/{y}`],
    maxzoom: MAX_ZOOM,
    attribution,
  });
  return {
    version: 8,
    name: `Apricate coastline (${scheme})`,
    sources: {
      coastline: source('coastline', '© OpenStreetMap contributors'),
      town: source('town', 'GeoNames'),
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
      // The style names no glyphs, so the browser draws these with a font of its own.
      {
        id: 'town-names',
        type: 'symbol',
        source: 'town',
        'source-layer': 'town',
        minzoom: 3,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': ['step', ['get', 'rank'], 14, 1000, 11],
          'text-padding': 14,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1.2 },
      },
    ],
  } satisfies StyleSpecification;
}
