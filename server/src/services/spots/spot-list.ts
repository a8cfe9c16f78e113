import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { spotSchema } from '@apricate/rules';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

// Found through the package, since this file and the bundle lie at different depths.
const SPOTS_FOLDER = join(
  createRequire(import.meta.url).resolve('@apricate/server/package.json'),
  '../data/spots',
);
const STARTER_FOLDER = join(SPOTS_FOLDER, 'starter');
/** Where an import is written when SPOTS_FILE is unset. Git ignores it. */
export const IMPORTED_FILE = join(SPOTS_FOLDER, 'imported.csv');

const decimal = z.string().trim().min(1).transform(Number);

export const listedSpotSchema = z.object({
  name: z.string().min(1),
  kind: spotSchema.shape.kind,
  lat: decimal.pipe(spotSchema.shape.lat),
  lon: decimal.pipe(spotSchema.shape.lon),
});

export type ListedSpot = z.infer<typeof listedSpotSchema>;

/** npm runs a script in its package's folder. A relative path means the folder where the command was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function starterFiles(): string[] {
  return readdirSync(STARTER_FOLDER)
    .filter((name) => name.endsWith('.csv'))
    .map((name) => join(STARTER_FOLDER, name));
}

export function readListFile<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  try {
    return parse(readFileSync(file), { bom: true, columns: true, skip_empty_lines: true }).map(
      (row, index) => {
        const result = schema.safeParse(row);
        if (result.success) return result.data;
        throw new Error(`row ${index + 2} has no valid ${result.error.issues[0]?.path.join()}`);
      },
    );
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : cause;
    throw new Error(`${file} is not a spot list as "npm run spots:import" writes it: ${reason}`, { cause });
  }
}

export function readStarterList(): ListedSpot[] {
  return starterFiles().flatMap((file) => readListFile(file, listedSpotSchema));
}

/** The list to serve: the file that SPOTS_FILE names, or else the last import, or else the starter list. */
export function readSpotList(spotsFile: string | undefined): ListedSpot[] {
  const file = spotsFile ?? (existsSync(IMPORTED_FILE) ? IMPORTED_FILE : undefined);
  return file ? readListFile(typedPath(file), listedSpotSchema) : readStarterList();
}
