import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ScanResult } from '@apricate/rules';
import { loadAgeModel } from '../../src/services/scan/age';
import { createAnalyser } from '../../src/services/scan/analyser';
import { BACKDROP, decodePhoto, edit, type Photo, render } from '../../src/services/scan/photo';
import { loadHuman } from '../../src/services/scan/runtime';
import { expose, relight, tan, toJpeg } from './edits';
import { faceSkin } from './face-skin';

export interface Scan {
  file: string;
  result?: ScanResult;
  refusal?: string;
}

/** One face scored twice. `after` is missing where the second photo was refused. */
export interface Pair {
  before: ScanResult;
  after?: ScanResult;
}

export const TANNED = 'tanned';

const human = await loadHuman();
const analyse = createAnalyser(human, await loadAgeModel());

const tilt = (degrees: number) => async (photo: Photo) =>
  toJpeg(await render(edit(photo).rotate(degrees, { background: BACKDROP })));

/** All but the last leave the skin as it is. */
const EDITS: Record<string, (photo: Photo) => Promise<Buffer>> = {
  '+0.5 EV': (photo) => toJpeg(expose(photo, 0.5)),
  '−0.5 EV': (photo) => toJpeg(expose(photo, -0.5)),
  'warm light': (photo) => toJpeg(relight(photo, [1.12, 1, 0.8])),
  'cool light': (photo) => toJpeg(relight(photo, [0.89, 1, 1.25])),
  'JPEG 50': (photo) => toJpeg(photo, 50),
  mirror: async (photo) => toJpeg(await render(edit(photo).flop())),
  '+8°': tilt(8),
  '−8°': tilt(-8),
  [TANNED]: async (photo) => toJpeg(tan(photo, await faceSkin(human, photo))),
};

async function scan(bytes: Buffer): Promise<Omit<Scan, 'file'>> {
  const outcome = await analyse(bytes);
  return 'result' in outcome ? outcome : { refusal: outcome.message };
}

export async function scanFolder(root: string, folder: string): Promise<Scan[]> {
  const names = existsSync(join(root, folder)) ? await readdir(join(root, folder)) : [];
  const scans: Scan[] = [];
  for (const name of names.filter((each) => /\.(jpe?g|png|webp)$/i.test(each)).sort()) {
    const file = `${folder}/${name}`;
    scans.push({ file, ...(await scan(await readFile(join(root, file)))) });
  }
  return scans;
}

/** Scans each scored portrait again after each edit. */
export async function scanEdits(root: string, portraits: Scan[]): Promise<(Pair & { edit: string })[]> {
  const pairs = [];
  for (const { file, result: before } of portraits) {
    if (!before) continue;
    const photo = await decodePhoto(await readFile(join(root, file)));
    for (const [name, apply] of Object.entries(EDITS)) {
      pairs.push({ edit: name, before, after: (await scan(await apply(photo))).result });
    }
  }
  return pairs;
}
