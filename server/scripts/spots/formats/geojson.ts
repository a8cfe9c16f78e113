import type { Readable } from 'node:stream';
import { pointOnFeature } from '@turf/point-on-feature';
import type { Feature, Position } from 'geojson';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { labelIndex, type Row } from './row';

function position(feature: Feature): Position | undefined {
  try {
    const { geometry } = feature;
    return (geometry.type === 'Point' ? geometry : pointOnFeature(geometry).geometry).coordinates;
  } catch {
    return undefined;
  }
}

function property({ properties }: Feature, field: 'name' | 'kind'): string {
  const value: unknown = Object.values(properties ?? {})[labelIndex(Object.keys(properties ?? {}), field)];
  return typeof value === 'string' ? value : '';
}

/** The features of a FeatureCollection. A line or an outline becomes one point on it. */
export async function* readGeoJson(text: Readable): AsyncIterable<Row> {
  const features: AsyncIterable<streamArray.StreamArrayItem<Feature>> = text
    .compose(pick.withParserAsStream({ filter: 'features', streamValues: false }))
    .compose(streamArray.asStream());
  for await (const { key, value: feature } of features) {
    const where = `feature ${key + 1}`;
    const [lon, lat] = position(feature)?.map(String) ?? [];
    yield lon && lat
      ? { where, fields: { name: property(feature, 'name'), kind: property(feature, 'kind'), lat, lon } }
      : { where, fault: 'no usable geometry' };
  }
}
