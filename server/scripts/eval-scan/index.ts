import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { groups } from 'd3-array';
import { ageError, darkestOverLightest, drift, retakePairs, share, tanResponse, thirds } from './figures';
import { scanEdits, scanFolder, TANNED } from './trials';

const USAGE = `Usage: npm run eval:scan -- DIR
DIR holds face/ and, optionally, group/, nonface/, retake/ and ages.csv. See docs/skin-analysis.md.`;

function readAges(file: string): Map<string, number> {
  const rows = existsSync(file)
    ? parse(readFileSync(file), { from: 2, trim: true, skip_empty_lines: true })
    : [];
  return new Map(rows.map(([photo = '', age = '']) => [photo, parseFloat(age)]));
}

function print(label: string, figure: string): void {
  console.log(`${label.padEnd(40)} ${figure}`);
}

const [folder] = process.argv.slice(2);
// npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD.
const root = resolve(process.env.INIT_CWD ?? '', folder ?? '');
if (!folder || !existsSync(join(root, 'face'))) {
  console.error(folder ? `There is no ${join(root, 'face')}.\n${USAGE}` : USAGE);
  process.exit(1);
}

const portraits = await scanFolder(root, 'face');
print(
  'Portraits scored',
  share(portraits, ({ result }) => result),
);
for (const { file, refusal } of portraits) if (refusal) print(`  ${file}`, refusal);

for (const [label, name] of Object.entries({ 'Non-faces refused': 'nonface', 'Groups refused': 'group' })) {
  print(
    label,
    share(await scanFolder(root, name), ({ refusal }) => refusal),
  );
}
print('Mean age error', ageError(portraits, readAges(join(root, 'ages.csv'))));

const retakes = await scanFolder(root, 'retake');
print(
  'Retakes scored',
  share(retakes, ({ result }) => result),
);
for (const score of ['tan', 'evenness', 'damage', 'skinAge'] as const) {
  print(`  noise in ${score}`, drift(retakePairs(retakes), score));
}

const edited = await scanEdits(root, portraits);
const unchanged = edited.filter(({ edit }) => edit !== TANNED);
print('Tan drift', drift(unchanged, 'tan'));
for (const [name, pairs] of groups(unchanged, ({ edit }) => edit)) print(`  ${name}`, drift(pairs, 'tan'));

const tanned = edited.filter(({ edit }) => edit === TANNED);
print('Simulated tan', tanResponse(tanned));
print('  darkest third', tanResponse(thirds(tanned).darkest));
print('Spots, darkest over lightest third', darkestOverLightest(tanned, 'damage'));
print('Evenness, darkest over lightest third', darkestOverLightest(tanned, 'evenness'));
