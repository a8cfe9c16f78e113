import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { readSpotList, readStarterList } from '../../src/services/spots/spot-list';
import { importSpots } from './import-spots';

const STARTERS = readStarterList().length;
const CLEAN = 'name,lat,lon\n"Anse d\'Été, nord",47.5,-3.1\nGull Sands,-34.5,150.9\n';
const SPOTS = [
  { name: "Anse d'Été, nord", kind: 'beach', lat: 47.5, lon: -3.1 },
  { name: 'Gull Sands', kind: 'beach', lat: -34.5, lon: 150.9 },
];
const SWAPPED = 'name,lat,lon\nNordufer,13.2,52.6\nSüdufer,13.6,52.4';

const dumpLine = ({ name, lat, lon }: (typeof SPOTS)[0], code = 'BCH') =>
  [7, name, '', 'the "old" one', lat, lon, 'T', code, ...Array(10).fill(''), '2020-01-01\n'].join('\t');
const feature = (name: unknown, geometry: unknown) => ({
  type: 'Feature',
  id: 1,
  properties: { Name: name },
  geometry,
});
const collection = (features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });
const GEOJSON = collection(
  SPOTS.map(({ name, lat, lon }) => feature(name, { type: 'Point', coordinates: [lon, lat] })),
);

let folder: string;
let target: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'spots-'));
  target = join(folder, 'list.csv');
  return () => rmSync(folder, { recursive: true });
});

const imported = () => readSpotList(target).slice(STARTERS);

async function run(content: string | Buffer, options: Partial<Parameters<typeof importSpots>[1]> = {}) {
  const lines: string[] = [];
  writeFileSync(join(folder, 'source'), content);
  await importSpots(join(folder, 'source'), {
    ...{ target, encoding: 'utf-8', kind: 'beach', swap: false, replace: false, dryRun: false, force: false },
    print: (line) => lines.push(line.trim()),
    onProgress: () => {},
    ...options,
  });
  return lines;
}

test.each([
  ['a clean CSV', CLEAN],
  [
    "a spreadsheet's CSV",
    "\ufeffOur beaches, 2027;;;\r\n;;;\r\nLongitude (°);NAME; Latitude;\r\n−3,1;Anse d'Été, nord;47,5;\r\n;;;\r\n\r\n150,9; Gull\u00a0 Sands ;(34,5);\r\n",
  ],
  [
    'tabs and compass points',
    "name\tlat\tlng\nAnse d'Été, nord\t47.5° N\t3.1°W\nGull Sands\t34.5 S\t150.9E".normalize('NFD'),
  ],
  ['GeoJSON whose ids repeat', GEOJSON],
  [
    'a GeoNames dump',
    dumpLine({ ...SPOTS[0]!, name: 'Hill' }, 'HLL') + dumpLine(SPOTS[0]!) + dumpLine(SPOTS[1]!, 'BCHS'),
  ],
])('reads %s', async (_, content) => {
  expect(await run(content)).toEqual(expect.arrayContaining(['Australia: 1', 'France: 1']));
  expect(imported()).toEqual(SPOTS);
});

test('reads another encoding when it is named', async () => {
  await run(Buffer.from(CLEAN, 'latin1'), { encoding: 'windows-1252' });
  expect(imported()).toEqual(SPOTS);
});

test('reports each skipped row with its reason', async () => {
  const bad = [',47,-3', 'A,,-3', 'B,47°30′,-3', 'C,47,5,-3,1', 'D,0,0', '=1+1,47,-3', 'E,150,-34'];
  expect((await run(CLEAN + bad.join('\n'))).slice(0, 9)).toEqual([
    'Rows read: 9',
    'Skipped: 7',
    'no name: 1 (line 4)',
    'no latitude: 1 (line 5)',
    'latitude is not in decimal degrees: 1 (line 6)',
    'more cells than the header: 1 (line 7)',
    'position is 0, 0: 1 (line 8)',
    'name starts like a formula: 1 (line 9)',
    'latitude is beyond 90°, so swapped or not in degrees: 1 (line 10)',
  ]);
  expect(imported()).toEqual(SPOTS);
});

test('puts a point on an outline, and skips a feature with no geometry', async () => {
  const ring = [
    [10, 50],
    [10.2, 50],
    [10.2, 50.2],
    [10, 50.2],
    [10, 50],
  ];
  const features = [feature('Weiher', { type: 'Polygon', coordinates: [ring] }), feature('Lost', null), null];
  expect(await run(collection(features), { kind: 'lake' })).toContain(
    'no usable geometry: 2 (feature 2, feature 3)',
  );
  expect(imported()).toEqual([{ name: 'Weiher', kind: 'lake', lat: 50.1, lon: 10.1 }]);
});

test('merges namesakes that lie close together, and keeps distant ones and neighbours', async () => {
  await run(CLEAN);
  const rows = [
    'GULL SANDS BEACH,-34.51,150.9',
    'Barceloneta,41.379,2.193',
    'Gull Sands,-34.6,150.9',
    'Gull Sands North,-34.5,150.9',
  ];
  expect(await run(CLEAN + rows.join('\n'))).toContain('Duplicates merged: 4');
  expect(imported().map(({ name }) => name)).toEqual([
    ...SPOTS.map(({ name }) => name),
    'Gull Sands',
    'Gull Sands North',
  ]);
});

test.each([
  ['an empty file', '', 'name, lat and lon columns'],
  ['a missing column', 'name,lat\nA,47', 'name, lat and lon columns'],
  ['a header alone', 'name,lat,lon', 'no usable spot'],
  ['an unclosed quote', `${CLEAN}"Cove,47,-3\n`, 'Quote Not Closed'],
  ['GeoJSON that is cut off', GEOJSON.slice(0, -20), /Parser/],
  ['bytes that are not UTF-8', Buffer.from(CLEAN, 'latin1'), 'not valid for encoding'],
  [
    'such bytes far into the file',
    Buffer.from(`name,lat,lon\n${'Cove,47,-3\n'.repeat(7000)}É,47,-3`, 'latin1'),
    'not valid for encoding',
  ],
  ['swapped columns', SWAPPED, 'look swapped'],
])('leaves the old list whole on %s', async (_, content, message) => {
  await run(CLEAN);
  const before = readFileSync(target, 'utf8');
  await expect(run(content, { replace: true })).rejects.toThrow(message);
  expect(readFileSync(target, 'utf8')).toBe(before);
});

test('exchanges columns, drops earlier imports and holds back, each when asked', async () => {
  expect(await run(SWAPPED, { dryRun: true, force: true })).toContain('Yemen: 2');
  expect(existsSync(target)).toBe(false);
  await run(CLEAN);
  expect(await run(SWAPPED, { swap: true, replace: true })).toContain('Germany: 2');
  expect(imported().map(({ lat }) => lat)).toEqual([52.6, 52.4]);
});

test('the command takes relative paths from the folder where it is typed', async () => {
  writeFileSync(join(folder, 'mine.csv'), CLEAN);
  const root = join(import.meta.dirname, '../../..');
  await promisify(execFile)('npm', ['--prefix', root, 'run', 'spots:import', '--', 'mine.csv'], {
    cwd: folder,
    env: { ...process.env, SPOTS_FILE: 'list.csv' },
  });
  expect(imported()).toEqual(SPOTS);
});
