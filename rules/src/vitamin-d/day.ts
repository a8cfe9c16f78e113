import { z } from 'zod';
import { dateSchema } from '../time';

/** The most that one adjustment adds or subtracts: a prescribed weekly dose. */
export const ADJUST_MAX_IU = 50_000;

/** All that is stored of a day's vitamin D. The sun's part is derived from the sessions. */
export const manualVitDSchema = z.object({ date: dateSchema, manualIu: z.int() });

export type ManualVitD = z.infer<typeof manualVitDSchema>;

export interface VitDDay extends ManualVitD {
  sessionIu: number;
  totalIu: number;
}

export function vitDDay(date: string, sessionIu: number, manualIu: number): VitDDay {
  return { date, sessionIu, manualIu, totalIu: Math.max(0, sessionIu + manualIu) };
}
