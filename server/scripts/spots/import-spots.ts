import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import writeFileAtomic from 'write-file-atomic';
import { listedSpotSchema, readSpotList, readStarterList } from '../../src/services/spots/spot-list';
import { withoutDuplicates } from './duplicates';
import { type ReadOptions, readSource, type Source } from './read-source';
import { countByCountry, looksSwapped } from './whereabouts';

interface ImportOptions extends ReadOptions {
  /** The list to add to. Until it exists, the starter list stands for it. */
  target: string;
  /** Starts again from the starter list. */
  replace: boolean;
  dryRun: boolean;
  /** Imports a file even though it looks swapped. */
  force: boolean;
  print(line: string): void;
}

function describe({ rows, spots, skipped }: Source): string[] {
  return [
    `Rows read: ${rows}`,
    `Skipped: ${rows - spots.length}`,
    ...[...skipped].map(
      ([reason, { count, examples }]) =>
        `  ${reason}: ${count} (${examples.join(', ')}${count > examples.length ? ', …' : ''})`,
    ),
    `Usable: ${spots.length}`,
    ...countByCountry(spots).map(([country, count]) => `  ${country}: ${count}`),
  ];
}

/** Adds a file's spots to a list. The list is replaced in one step at the end, or not at all. */
export async function importSpots(file: string, options: ImportOptions): Promise<void> {
  const { target, print } = options;
  const old = existsSync(target) && !options.replace ? readSpotList(target) : readStarterList();
  const source = await readSource(file, options);
  for (const line of describe(source)) print(line);
  if (source.spots.length === 0) throw new Error('it holds no usable spot');
  if (!options.force && looksSwapped(source.spots)) {
    throw new Error(
      `latitude and longitude look swapped. ${options.swap ? 'Leave out' : 'Add'} --swap to exchange them, or add --force to keep them`,
    );
  }

  const distinct = new Set(withoutDuplicates([...old, ...source.spots]));
  const added = source.spots.filter((spot) => distinct.has(spot));
  const list = [...old, ...added];
  print(`Duplicates merged: ${source.spots.length - added.length}`);
  print(`New spots: ${added.length}`);
  if (options.dryRun) return print(`The list would hold ${list.length} spots. Nothing was written.`);

  await mkdir(dirname(target), { recursive: true });
  await writeFileAtomic(
    target,
    stringify(list, { header: true, columns: Object.keys(listedSpotSchema.shape) }),
  );
  print(`${target} now holds ${list.length} spots. The server reads it when it next starts.`);
}
