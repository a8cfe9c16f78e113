import type { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { EDITED_TABLE, type Row } from './row';

const COLUMNS = 19;
/** Beach and beaches. GeoNames does not say which of its lakes and parks are places to lie in the sun. */
const BEACH_CODES = ['BCH', 'BCHS'];

export function isGeoNames(start: string): boolean {
  return new RegExp(`^\\s*\\d+(\\t[^\\t\\r\\n]*){${COLUMNS - 1}}`).test(start);
}

export async function* readGeoNames(text: Readable): AsyncIterable<Row> {
  const records: AsyncIterable<string[]> = text.compose(
    parse({ ...EDITED_TABLE, delimiter: '\t', quote: false }),
  );
  for await (const record of records) {
    const [id = '', name = '', , , lat = '', lon = '', , code = ''] = record;
    const where = `id ${id.slice(0, 20)}`;
    if (record.length < COLUMNS) yield { where, fault: `fewer than ${COLUMNS} columns` };
    else if (BEACH_CODES.includes(code)) yield { where, fields: { name, kind: 'beach', lat, lon } };
    else yield { where, fault: 'not a beach' };
  }
}
