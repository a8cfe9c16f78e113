import { z } from 'zod';
import type { Records } from './records';

/** While a batch is being written, this record holds what each of its keys held before. */
const UNDO = 'undo';
const undoSchema = z.array(z.tuple([z.string(), z.unknown()]));

export type Batch = z.infer<typeof undoSchema>;

/** Takes back a batch that did not finish. It runs at each launch, before any store reads. */
export function undoUnfinishedBatch(records: Records): void {
  const undo = records.read(UNDO, undoSchema);
  if (!undo) return;
  for (const [key, before] of undo) {
    if (JSON.stringify(records.read(key, z.unknown())) !== JSON.stringify(before)) records.keep(key, before);
  }
  records.keep(UNDO, null);
}

/** Writes every record or none, even if the app is stopped midway. Throws a SaveError. */
export function writeBatch(records: Records, batch: Batch): void {
  const undo: Batch = batch.map(([key]) => [key, records.read(key, z.unknown())]);
  records.write(UNDO, undo);
  try {
    for (const [key, value] of batch) records.write(key, value);
    records.write(UNDO, null);
  } catch (error) {
    undoUnfinishedBatch(records);
    throw error;
  }
}
