import { z } from 'zod';

const score = z.int().min(0).max(100);

export const scanResultSchema = z.object({
  tan: score,
  evenness: score,
  damage: score,
  skinAge: score,
  comment: z.string(),
});

export const scanRefusalSchema = z.enum([
  'no-face',
  'several',
  'dark',
  'blurred',
  'small',
  'turned',
  'eyes-hidden',
  'unreadable',
]);

export type ScanResult = z.infer<typeof scanResultSchema>;
export type ScanRefusal = z.infer<typeof scanRefusalSchema>;
