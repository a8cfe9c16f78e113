import type { Destination } from '@/ports';

/** Opens the phone's own maps app on a named pin, from which it offers the way there. */
export function directionsUrl({ lat, lon, name }: Destination, system: string): string {
  // Android puts the name in brackets, and encodeURIComponent leaves brackets as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return system === 'ios'
    ? `maps://?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
