import { Socket } from 'node:net';
import { RETAKE_NOISE } from '@apricate/rules';
import { memory } from '@tensorflow/tfjs-core';
import { cross, range } from 'd3-array';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { expose, relight, tan } from '../scripts/eval-scan/edits';
import { faceSkin } from '../scripts/eval-scan/face-skin';
import { loadAgeModel } from '../src/services/scan/age';
import { createAnalyser } from '../src/services/scan/analyser';
import { writeComment } from '../src/services/scan/comment';
import { edit } from '../src/services/scan/photo';
import { loadHuman } from '../src/services/scan/runtime';
import { portraitPhoto, portraitPixels, PUPILS, tannedPortraitPhoto } from './photos';

const offline = () => {
  throw new Error('The analyser used the network');
};
const fetched = vi.spyOn(globalThis, 'fetch').mockImplementation(offline);
const connected = vi.spyOn(Socket.prototype, 'connect').mockImplementation(offline);

const human = await loadHuman();
const analyse = createAnalyser(human, await loadAgeModel());
const pixels = await portraitPixels();
const portrait = await portraitPhoto();

async function scores(image: Sharp) {
  const outcome = await analyse(await image.toBuffer());
  if ('result' in outcome) return outcome.result;
  throw new Error(outcome.message);
}

function drawnOn(shapes: string[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="768" height="768">${shapes.join('')}</svg>`;
  return sharp(portrait).composite([{ input: Buffer.from(svg) }]);
}

const lenses = (fill: string) =>
  drawnOn(PUPILS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="90" fill="${fill}"/>`));

/** Dots over both cheeks and the forehead. */
function dotted(radius: number, gap: number, fill: string) {
  const rows = [...range(100, 200, gap), ...range(360, 500, gap)];
  return drawnOn(
    cross(range(170, 620, gap), rows, (x, y) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`),
  );
}

/** The picture wrapped around a cylinder and turned, as a head turns. */
function turnedAside(radians: number) {
  const data = Buffer.from(pixels.data);
  for (const [x, y] of cross(range(-270, 270), range(768))) {
    const from = Math.round(270 * Math.sin(Math.max(-Math.PI / 2, Math.asin(x / 270) - radians)));
    const offset = (column: number) => (y * 768 + 390 + column) * 3;
    pixels.data.copy(data, offset(x), offset(from), offset(from + 1));
  }
  return edit({ ...pixels, data }).jpeg();
}

const plain = await scores(sharp(portrait));

describe('what it measures', () => {
  test('a tan raises the tan score and leaves the spots alone', async () => {
    const tanned = await scores(sharp(await tannedPortraitPhoto()));
    expect(tanned.tan - plain.tan).toBeGreaterThan(RETAKE_NOISE.tan);
    expect(Math.abs(tanned.damage - plain.damage)).toBeLessThanOrEqual(2);
  });

  test('dark skin is scored, shows a tan, and is not read as damage', async () => {
    const skin = await faceSkin(human, pixels);
    const dark = await scores(edit(tan(pixels, skin, 7)).jpeg({ quality: 92 }));
    const darker = await scores(edit(tan(pixels, skin, 8)).jpeg({ quality: 92 }));
    expect(darker.tan).toBeGreaterThan(dark.tan);
    expect(dark.damage).toBeLessThanOrEqual(1.25 * plain.damage);
  });

  test('freckles raise the spot score', async () => {
    expect((await scores(dotted(5, 36, '#5a321940'))).damage).toBeGreaterThan(plain.damage + 15);
  });

  test('blotches lower evenness', async () => {
    expect((await scores(dotted(14, 44, '#b0303038'))).evenness).toBeLessThan(plain.evenness - 15);
  });

  test('a fringe is not a tan', async () => {
    const fringed = await scores(drawnOn(['<path d="M150 0H620V165H150z" fill="#2a1c14"/>']));
    expect(Math.abs(fringed.tan - plain.tan)).toBeLessThanOrEqual(RETAKE_NOISE.tan);
  });
});

test.each([
  ['half a stop brighter', () => edit(expose(pixels, 0.5)).jpeg()],
  ['half a stop darker', () => edit(expose(pixels, -0.5)).jpeg()],
  ['under a warm lamp', () => edit(relight(pixels, [1.12, 1, 0.8])).jpeg()],
  ['turned by EXIF', () => sharp(portrait).rotate(270).withMetadata({ orientation: 6 })],
  ['on its side', () => sharp(portrait).rotate(90)],
  ['upside down', () => sharp(portrait).rotate(180)],
  ['as a 16-bit PNG with alpha', () => sharp(portrait).ensureAlpha().toColourspace('rgb16').png()],
  ['as WebP', () => sharp(portrait).webp({ quality: 90 })],
  ['in CMYK', () => sharp(portrait).toColourspace('cmyk').withIccProfile('cmyk')],
  ['in Display P3', () => sharp(portrait).withIccProfile('p3')],
])('the same face %s scores the same', async (_name, image) => {
  const result = await scores(image());
  for (const score of ['tan', 'evenness', 'damage', 'skinAge'] as const) {
    expect(Math.abs(result[score] - plain[score]), score).toBeLessThanOrEqual(4);
  }
});

test.each([
  ['two people', 'several', () => sharp(portrait).extend({ right: 768, extendWith: 'mirror' })],
  ['a dim room', 'dark', () => edit(expose(pixels, -2.5)).jpeg()],
  ['glare', 'dark', () => edit(expose(pixels, 1.6)).jpeg()],
  ['a missed focus', 'blurred', () => sharp(portrait).blur(6)],
  ['a distant face', 'small', () => sharp(portrait).resize(180).extend(150)],
  [
    'a missing forehead',
    'no-face',
    () => sharp(portrait).extract({ left: 0, top: 200, width: 768, height: 568 }),
  ],
  ['a head turned aside', 'turned', () => turnedAside(-0.7)],
  ['sunglasses', 'eyes-hidden', () => lenses('#000d')],
  ['opaque sunglasses', 'eyes-hidden', () => lenses('#111')],
  ['tinted lenses', 'eyes-hidden', () => lenses('#03a5')],
  ['black and white', 'unreadable', () => sharp(portrait).toColourspace('b-w')],
])('refuses %s as %s', async (_name, reason, image) => {
  expect(await analyse(await image().toBuffer())).toEqual({ reason, message: expect.any(String) });
});

test('the comment follows the scores', () => {
  expect(writeComment({ tan: 20, evenness: 85, damage: 10, skinAge: 25 })).toMatch(
    /light and even\. Few spots/,
  );
  expect(writeComment({ tan: 75, evenness: 50, damage: 55, skinAge: 60 })).toMatch(/deep, with some.*doctor/);
});

test('one scan leaves nothing behind for the next', async () => {
  const { numTensors } = memory();
  expect(await scores(sharp(portrait))).toEqual(plain);
  expect(memory().numTensors).toBe(numTensors);
});

test('neither loading nor scanning uses the network', () => {
  expect(fetched).not.toHaveBeenCalled();
  expect(connected).not.toHaveBeenCalled();
});
