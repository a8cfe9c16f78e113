import type { Coordinates } from '@apricate/rules';
import { tzOffset } from '@date-fns/tz';
import * as namedZones from 'geo-tz/all';
import * as zonesAlikeToday from 'geo-tz/now';
import { LRUCache } from 'lru-cache';

// By default, every border that has been read stays in memory.
namedZones.setCache({ store: new LRUCache({ max: 200 }) });

const zones = new LRUCache<string, string>({ max: 50_000 });

/** A place's time zone. One that is newer than Node's own tables goes by a zone that keeps the same time. */
export function timeZoneAt({ lat, lon }: Coordinates): string {
  const key = `${lat} ${lon}`;
  const known = zones.get(key);
  if (known) return known;
  const isUsable = (zone: string): boolean => !Number.isNaN(tzOffset(zone, new Date()));
  const zone = namedZones.find(lat, lon).find(isUsable) ?? zonesAlikeToday.find(lat, lon).find(isUsable) ?? 'UTC';
  zones.set(key, zone);
  return zone;
}
