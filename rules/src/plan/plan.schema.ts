import { z } from 'zod';
import { dateSchema, instantSchema } from '../time';

export const PLAN_DAYS = 14;
/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const TIMES_OF_DAY = ['morning', 'midday', 'afternoon', 'evening'] as const;

export const scheduleSchema = z.object({
  weekdays: z.array(z.literal(WEEKDAYS)).min(1, 'Choose at least one day.').max(WEEKDAYS.length),
  times: z.array(z.enum(TIMES_OF_DAY)).min(1, 'Choose at least one time.').max(TIMES_OF_DAY.length),
});

/** Only what the person chose. The days are derived, so they always follow the forecast, profile and log. */
export const planSchema = scheduleSchema.extend({
  id: z.string(),
  createdAt: instantSchema,
  startDate: dateSchema,
  skipped: z.array(dateSchema).max(PLAN_DAYS),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Weekday = Schedule['weekdays'][number];
export type TimeOfDay = Schedule['times'][number];

/** The hours of the place's clock between which a session starts. */
export const START_HOURS: Record<TimeOfDay, [from: number, to: number]> = {
  morning: [6, 11],
  midday: [11, 14],
  afternoon: [14, 17],
  evening: [17, 20],
};
