import { parseArgs } from 'node:util';
import { readSettings } from '../../src/config/settings.config';
import { IMPORTED_FILE, typedPath } from '../../src/services/spots/spot-list';
import { kindSchema } from './fields.schema';
import { importSpots } from './import-spots';

const USAGE = `Usage: npm run spots:import -- FILE [options]

FILE is a GeoNames dump, a GeoJSON FeatureCollection, or a CSV with name, lat and lon columns.

  --dry-run        Report, and write nothing
  --replace        Drop earlier imports first
  --kind KIND      For rows that give none: beach (the default), lake, lido or park
  --swap           Exchange latitude and longitude
  --force          Import a file that looks swapped as it stands
  --encoding NAME  For a file that is not UTF-8, such as windows-1252 or utf-16le`;

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return 'code' in error && error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
    ? `${error.message}. Save the file as UTF-8, or name its encoding, such as --encoding windows-1252`
    : error.message;
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      replace: { type: 'boolean', default: false },
      kind: { type: 'string', default: 'beach' },
      swap: { type: 'boolean', default: false },
      force: { type: 'boolean', default: false },
      encoding: { type: 'string', default: 'utf-8' },
      help: { type: 'boolean' },
    },
  });
  const [file, ...others] = positionals;
  const kind = kindSchema.safeParse(values.kind);
  if (values.help) console.log(USAGE);
  else if (!file || others.length > 0) throw new Error(`name one file.\n\n${USAGE}`);
  else if (!kind.success) throw new Error(kind.error.issues[0]?.message);
  else {
    await importSpots(typedPath(file), {
      ...values,
      dryRun: values['dry-run'],
      kind: kind.data,
      target: typedPath(readSettings(process.env).SPOTS_FILE ?? IMPORTED_FILE),
      print: console.log,
      onProgress: (rows, share) => console.error(`${Math.floor(share * 100)}% read, ${rows} rows`),
    });
  }
} catch (error) {
  console.error(`Nothing was imported: ${explain(error)}`);
  process.exitCode = 1;
}
