import { coarsen, type Coordinates } from '@apricate/rules';
import { tzOffset } from '@date-fns/tz';
import * as namedZones from 'geo-tz/all';
import * as zonesAlikeToday from 'geo-tz/now';
import { LRUCache } from 'lru-cache';

// By default, every border that has been read stays in memory.
namedZones.setCache({ store: new LRUCache({ max: 50 }) });

const zones = new LRUCache<number, string>({ max: 50_000 });

/** A place's time zone, to the nearest kilometre. One that is newer than Node's own tables goes by a zone that keeps the same time. */
export function timeZoneAt(place: Coordinates): string {
  const key = Math.round(place.lat * 100) * 100_000 + Math.round(place.lon * 100);
  const known = zones.get(key);
  if (known) return known;
  const { lat, lon } = coarsen(place);
  const isUsable = (zone: string): boolean => !Number.isNaN(tzOffset(zone, new Date()));
  const zone =
    namedZones.find(lat, lon).find(isUsable) ?? zonesAlikeToday.find(lat, lon).find(isUsable) ?? 'UTC';
  zones.set(key, zone);
  return zone;
}
