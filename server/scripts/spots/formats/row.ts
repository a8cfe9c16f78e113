/** A spot's values as a file has them, not yet checked. */
export type Fields = Record<'name' | 'kind' | 'lat' | 'lon', string>;

/** What every format is read as. `where` is a line or a feature, as the operator would look it up. */
export type Row = { where: string } & ({ fields: Fields } | { fault: string });

/** csv-parse's options for a table that someone may have edited. */
export const EDITED_TABLE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_records_with_empty_values: true,
};

const LABELS: Record<keyof Fields, string[]> = {
  name: ['name', 'spotname', 'beachname', 'sitename', 'title', 'spot', 'beach'],
  kind: ['kind'],
  lat: ['lat', 'latitude', 'y'],
  lon: ['lon', 'lng', 'long', 'longitude', 'x'],
};

/** Which of a header's labels stands for a field, or -1. "Latitude (°)" counts as "latitude". */
export function labelIndex(labels: string[], field: keyof Fields): number {
  const plain = labels.map((label) => label.toLowerCase().replace(/\(.*\)|[^\p{L}\d]/gu, ''));
  return LABELS[field].map((label) => plain.indexOf(label)).find((index) => index >= 0) ?? -1;
}
