import type { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { EDITED_TABLE, type Fields, labelIndex, type Row } from './row';

const DELIMITERS = [',', ';', '\t', '|'];
const OPTIONS = { ...EDITED_TABLE, relax_quotes: true, ltrim: true };

/** What csv-parse gives with its `info` option. */
interface ParsedLine {
  record: string[];
  info: { lines: number };
}

function isHeader(cells: string[]): boolean {
  return (['name', 'lat', 'lon'] as const).every((field) => labelIndex(cells, field) >= 0);
}

/** The delimiter with which the start of a file holds a header. */
export function findDelimiter(start: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    parseWhole(start, { ...OPTIONS, delimiter, skip_records_with_error: true }).some(isHeader),
  );
}

function rowReader(header: string[]): (line: ParsedLine) => Row {
  const width = header.findLastIndex((label) => label.trim()) + 1;
  const column = (field: keyof Fields): number => labelIndex(header, field);
  const [name, kind, lat, lon] = [column('name'), column('kind'), column('lat'), column('lon')];
  return ({ record, info }) => {
    const where = `line ${info.lines}`;
    // An unquoted 41,38 in a comma-separated file would otherwise be read as latitude 41, longitude 38.
    if (record.slice(width).some((cell) => cell.trim()))
      return { where, fault: 'more cells than the header' };
    const cell = (index: number): string => record[index] ?? '';
    return { where, fields: { name: cell(name), kind: cell(kind), lat: cell(lat), lon: cell(lon) } };
  };
}

/** Whatever stands above the header is a title. */
export async function* readCsv(text: Readable, delimiter: string): AsyncIterable<Row> {
  const lines: AsyncIterable<ParsedLine> = text.compose(parse({ ...OPTIONS, delimiter, info: true }));
  let toRow: ReturnType<typeof rowReader> | undefined;
  for await (const line of lines) {
    if (toRow) yield toRow(line);
    else if (isHeader(line.record)) toRow = rowReader(line.record);
  }
}
