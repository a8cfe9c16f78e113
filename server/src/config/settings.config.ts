import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const count = z.coerce.number().int().positive();
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const PROXY_GROUPS = ['loopback', 'linklocal', 'uniquelocal'];

/** Every setting, by the name of its environment variable. */
const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  FORECAST_URL: webAddress.optional(),
  AIR_QUALITY_URL: webAddress.optional(),
  FORECAST_API_KEY: z.string().optional(),
  FORECAST_CONCURRENCY: count.default(4),
  FORECAST_CACHE_CELLS: count.min(100).default(2000),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  REQUESTS_PER_MINUTE: count.default(120),
  SCANS_PER_HOUR: count.default(20),
  SPOTS_FILE: z.string().optional(),
  SCAN_WORKERS: count.default(1),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) =>
        list.every((each) => PROXY_GROUPS.includes(each) || ipaddr.isValid(each) || ipaddr.isValidCIDR(each)),
      `must list addresses, CIDR ranges or ${PROXY_GROUPS.join(', ')}`,
    )
    .default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, where an empty variable counts as unset. Throws a message that names each fault. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}
