import { z } from 'zod';
import { placeSchema } from '../api';
import { planSchema } from '../plan';
import { profileSchema } from '../profile';
import { scoredScanSchema } from '../scan';
import { sessionSchema } from '../session';
import { DAY, instantSchema } from '../time';
import { manualVitDSchema } from '../vitamin-d';

/** Matches an Apricate backup of any `format`, even if its other fields are invalid. */
export const backupHeadSchema = z.object({ app: z.literal('apricate'), format: z.unknown().optional() });

/** Rejects a `startAt` that no time zone maps to `date`, such as one converted to seconds. */
const datedSessionSchema = sessionSchema.refine(
  ({ startAt, date }) => Math.abs(startAt - Date.parse(date)) < 2 * DAY,
  { path: ['startAt'] },
);

/** All that a person would miss on a new phone. Photos, the entitlement and the install id stay out. */
const personalDataSchema = z.object({
  profile: profileSchema.nullable(),
  places: z.array(placeSchema),
  plan: planSchema.nullable(),
  sessions: z.array(datedSessionSchema),
  vitaminD: z.array(manualVitDSchema),
  scans: z.array(scoredScanSchema),
  /** The text of each record that could not be read, by its key. */
  unreadable: z.record(z.string(), z.string()),
});

export const backupSchema = backupHeadSchema.extend({
  format: z.int().positive(),
  exportedAt: instantSchema,
  ...personalDataSchema.shape,
});

export type PersonalData = z.infer<typeof personalDataSchema>;
export type Backup = z.infer<typeof backupSchema>;
