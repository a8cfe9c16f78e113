import { z } from 'zod';
import { scanRefusalSchema, scanResultSchema } from '../api';
import { dateSchema, instantSchema } from '../time';

const scanBase = z.object({
  /** Also names the photo's file. A record holds no path, and a scan from a backup has no photo. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  takenAt: instantSchema,
  /** The phone's date when it was taken. It stays, wherever the phone travels. */
  date: dateSchema,
});

const failureSchema = z.enum([
  ...scanRefusalSchema.options,
  'refused',
  'offline',
  'timeout',
  'busy',
  'failed',
  'interrupted',
]);

export const scoredScanSchema = scanBase.extend({ status: z.literal('done'), ...scanResultSchema.shape });

export const scanSchema = z.discriminatedUnion('status', [
  scanBase.extend({ status: z.literal('pending') }),
  scanBase.extend({ status: z.literal('failed'), failure: failureSchema }),
  scoredScanSchema,
]);

export type Scan = z.infer<typeof scanSchema>;
export type ScoredScan = z.infer<typeof scoredScanSchema>;
export type ScanFailure = z.infer<typeof failureSchema>;
