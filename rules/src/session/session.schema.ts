import { z } from 'zod';
import { placeSchema } from '../api';
import { shadeSchema, skinTypeSchema, spfSchema } from '../profile';
import { dateSchema, instantSchema } from '../time';
import { curvePointSchema } from '../uv';

export const NOTE_MAX_CHARS = 500;
export const EXTRA_MAX_MIN = 240;

export const noteSchema = z.string().refine((note) => [...note].length <= NOTE_MAX_CHARS, {
  error: `Keep the note to ${NOTE_MAX_CHARS} characters.`,
});

const amount = z.number().min(0);
const gainSchema = z.object({ doseJm2: amount, vitDIu: z.int().min(0) });

const sessionBase = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  /** `outside` is time outdoors that is not for tanning: it has no countdown and no turns. */
  type: z.enum(['sun', 'sunbed', 'outside']),
  startAt: instantSchema,
  /** The phone's date at the start. It stays, wherever the phone travels. */
  date: dateSchema,
  spf: spfSchema,
  /** The countdown as it was set. Null when there was none. */
  safeMin: z.int().min(0).nullable(),
  turnIntervalMin: z.int().positive().nullable(),
  reappliedAt: z.array(instantSchema),
  note: noteSchema,
  shade: shadeSchema.nullable(),
});

/** The session under way, or ended and not yet saved. All else about it is derived from these instants. */
export const liveSessionSchema = sessionBase.extend({
  skinType: skinTypeSchema,
  place: placeSchema.nullable(),
  /** Its own UV curve: fixed behind the present, replaced ahead of it by each re-read. */
  curve: z.array(curvePointSchema),
  /** The day's dose from other sessions. */
  priorDoseJm2: amount,
  midnightAt: instantSchema,
  /** The countdown's whole length now. It only ever shrinks. */
  limitMs: amount.nullable(),
  waterIntervalMin: z.int().positive().nullable(),
  pauses: z.array(z.object({ from: instantSchema, to: instantSchema })),
  pausedAt: instantSchema.nullable(),
  end: z.object({ at: instantSchema, by: z.enum(['person', 'countdown', 'pause', 'sunset']) }).nullable(),
  /** The latest instant it has seen. A clock that reads earlier was set back. */
  seenAt: instantSchema,
  /** Whether the summary was opened, which shows that the person knows it has ended. */
  reviewed: z.boolean(),
  extraMin: z.int().min(0).max(EXTRA_MAX_MIN),
  sunCameOut: z.boolean(),
});

/** A session in the log. */
export const sessionSchema = sessionBase.extend(gainSchema.shape).extend({
  endAt: instantSchema,
  pausedMs: amount,
  placeName: z.string().nullable(),
  uvSamples: z.array(z.object({ t: instantSchema, uv: amount })),
  /** The day's burn risk when it ended. */
  riskPct: z.int().min(0),
  /** The part of its dose and vitamin D that belongs to the day after `date`. */
  afterMidnight: gainSchema.nullable(),
});

export type Gain = z.infer<typeof gainSchema>;
export type LiveSession = z.infer<typeof liveSessionSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionType = Session['type'];
