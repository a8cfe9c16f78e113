import { clockLabel, type Session, type SessionType } from '@apricate/rules';
import type { LucideIcon } from 'lucide-react-native';
import BedSingle from 'lucide-react-native/icons/bed-single';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';

export const SESSION_ICONS: Record<SessionType, LucideIcon> = {
  sun: Sun,
  sunbed: BedSingle,
  outside: Footprints,
};

/** "10:00–10:20". */
export function timesLabel({ startAt, endAt }: Session, hour12: boolean): string {
  return `${clockLabel(startAt, hour12)}–${clockLabel(endAt, hour12)}`;
}
