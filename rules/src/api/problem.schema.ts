import { z } from 'zod';
import { scanRefusalSchema } from './scan.schema';

export const INSTALL_ID_HEADER = 'X-Install-Id';

/** The body of every reply that is not a success. */
export const problemSchema = z.object({
  error: z.string(),
  /** With a 400: the input at fault. */
  field: z.string().optional(),
  /** With a 422 from the scan. */
  reason: scanRefusalSchema.optional(),
});

export type Problem = z.infer<typeof problemSchema>;
