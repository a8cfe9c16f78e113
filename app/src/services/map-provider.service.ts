import { z } from 'zod';
import type { MapProvider } from '@/ports';

const sourceSchema = z.object({ attribution: z.string().optional(), url: z.string().optional() });
const styleSchema = z.object({ sources: z.record(z.string(), sourceSchema.extend({ type: z.string() })) });

const ENTITIES: Record<string, string> = { '&copy;': '©', '&amp;': '&', '&nbsp;': ' ' };

async function read<T>(url: string, schema: z.ZodType<T>): Promise<T> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The map provider answered ${response.status}.`);
  return schema.parse(await response.json());
}

/** A style credits its data in HTML, either on each source or in the TileJSON that the source points to. */
export async function readMapProvider(styleUrl: string): Promise<MapProvider> {
  const { sources } = await read(styleUrl, styleSchema);
  const credits = await Promise.all(
    Object.values(sources).map(
      async ({ attribution, url, type }) =>
        attribution ?? (url && type !== 'image' ? (await read(url, sourceSchema)).attribution : undefined),
    ),
  );
  const credit = [...new Set(credits)]
    .filter(Boolean)
    .join(' · ')
    .replace(/<[^>]*>|&\w+;/g, (markup) => ENTITIES[markup] ?? '')
    .trim();
  return { styleUrl, credit };
}
