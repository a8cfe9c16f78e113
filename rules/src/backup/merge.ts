import { type Profile, profileSchema } from '../profile';
import type { PersonalData } from './backup.schema';

export type Additions = Omit<PersonalData, 'unreadable'>;

function missingFrom<T>(held: T[], offered: T[], idOf: (item: T) => string): T[] {
  const seen = new Set(held.map(idOf));
  return offered.filter((item) => !seen.has(idOf(item)) && seen.add(idOf(item)));
}

/** The schema puts the fields in one order. */
function asText(profile: Profile | null): string {
  return JSON.stringify(profileSchema.nullable().parse(profile));
}

/**
 * What a backup has that the phone lacks. Where both have a record, the phone's stays. The profile is given
 * when the two differ, for the person to choose between them.
 */
export function additionsFrom(backup: PersonalData, held: PersonalData): Additions {
  const byId = ({ id }: { id: string }): string => id;
  const profile = backup.profile && {
    ...backup.profile,
    disclaimerAcceptedAt: (held.profile ?? backup.profile).disclaimerAcceptedAt,
  };
  return {
    profile: asText(profile) === asText(held.profile) ? null : profile,
    plan: held.plan ? null : backup.plan,
    places: missingFrom(held.places, backup.places, byId),
    sessions: missingFrom(held.sessions, backup.sessions, byId),
    scans: missingFrom(held.scans, backup.scans, byId),
    vitaminD: missingFrom(held.vitaminD, backup.vitaminD, ({ date }) => date),
  };
}
