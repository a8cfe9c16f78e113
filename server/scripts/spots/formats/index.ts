import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { findDelimiter, readCsv } from './csv';
import { readGeoJson } from './geojson';
import { isGeoNames, readGeoNames } from './geonames';
import type { Row } from './row';

function decode(bytes: Readable, encoding: string): Readable {
  return Readable.from(Readable.toWeb(bytes).pipeThrough(new TextDecoderStream(encoding, { fatal: true })));
}

function readerFor(start: string): (text: Readable) => AsyncIterable<Row> {
  if (start.trimStart().startsWith('{')) return readGeoJson;
  if (isGeoNames(start)) return readGeoNames;
  const delimiter = findDelimiter(start);
  if (delimiter) return (text) => readCsv(text, delimiter);
  throw new Error(
    'it is not a GeoNames dump, a GeoJSON FeatureCollection, or a CSV with name, lat and lon columns',
  );
}

/** Streams a file's rows. `progress` is the share of it read so far. */
export async function openRows(
  file: string,
  encoding: string,
): Promise<{ rows: AsyncIterable<Row>; progress(): number }> {
  if (/^\.(zip|gz)$/i.test(extname(file))) throw new Error('unpack it first');
  if (/^\.(xlsx?|ods|numbers)$/i.test(extname(file))) throw new Error('save it as CSV first');
  const { size } = await stat(file);
  const [start = '']: string[] = await decode(createReadStream(file), encoding).take(1).toArray();
  const read = readerFor(start);
  const bytes = createReadStream(file);
  return { rows: read(decode(bytes, encoding)), progress: () => bytes.bytesRead / size };
}
