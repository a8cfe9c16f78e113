import { type IncomingMessage, request } from 'node:http';
import type { Worker } from 'node:worker_threads';
import { INSTALL_ID_HEADER, scanResultSchema } from '@apricate/rules';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { MAX_PHOTO_BYTES } from '../src/services/scan/limits';
import { PLACES_PER_WORKER } from '../src/services/scan/scan.service';
import { nonFacePhoto, portraitPhoto } from './photos';
import { startServer } from './start-server';

const workers: Worker[] = [];
process.on('worker', (worker) => workers.push(worker));

const server = await startServer({ env: { SCANS_PER_HOUR: '5' } });
afterAll(() => server.close());
const portrait = await portraitPhoto();

const MULTIPART = { 'Content-Type': 'multipart/form-data; boundary=edge' };
const FILE_START = '--edge\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';
const newInstall = () => ({ [INSTALL_ID_HEADER]: crypto.randomUUID() });

function form(image: Uint8Array | string | null, consent: string | null = 'true', name = 'selfie.jpg') {
  const body = new FormData();
  if (image !== null) body.set('image', new Blob([image]), name);
  if (consent !== null) body.set('consent', consent);
  return body;
}

async function post(body: FormData | string, headers = {}) {
  const response = await server.request('/scan', {
    method: 'POST',
    body,
    headers: { ...newInstall(), ...headers },
  });
  return {
    status: response.status,
    retryAfter: response.headers.get('Retry-After'),
    body: await response.json(),
  };
}

/** An upload that has sent the start of a file and no more. */
function beginUpload(headers = {}) {
  const upload = request(`${server.url}/scan`, {
    method: 'POST',
    headers: { ...MULTIPART, ...newInstall(), ...headers },
  });
  upload.on('error', () => {}).write(FILE_START);
  return { upload, reply: new Promise<IncomingMessage>((resolve) => upload.on('response', resolve)) };
}

test('scores a portrait, loading the models only then and logging nothing about it', async () => {
  expect(workers).toHaveLength(0);
  const { status, body } = await post(form(portrait, 'true', 'IMG_0042.HEIC'));
  expect(status).toBe(200);
  expect(scanResultSchema.parse(body)).toEqual(body);
  expect(workers).toHaveLength(1);
  expect(server.logs.join()).toContain('/scan');
  expect(server.logs.join()).not.toMatch(/IMG_0042|skinAge|JFIF/);
});

test('refuses a photo with no face, with a reason and no scores', async () => {
  const { status, body } = await post(form(await nonFacePhoto()));
  expect([status, body]).toEqual([422, { error: 'No face was found in the photo.', reason: 'no-face' }]);
});

describe('bad input', () => {
  test.each([null, 'false', '', 'maybe'])('consent of %j is a 400', async (consent) => {
    expect(await post(form(portrait, consent))).toMatchObject({ status: 400, body: { field: 'consent' } });
  });

  test('no photo is a 400', async () => {
    expect(await post(form(null))).toMatchObject({ status: 400, body: { field: 'image' } });
  });

  const twoPhotos = form(portrait);
  twoPhotos.append('image', new Blob([portrait]), 'second.jpg');
  test.each([
    ['JSON', '{"consent":true}', { 'Content-Type': 'application/json' }],
    ['a form that stops short', `${FILE_START}abc`, MULTIPART],
    ['an empty body', '', MULTIPART],
    ['a form with two photos', twoPhotos, {}],
  ])('%s is a 400', async (_name, body, headers) => {
    expect(await post(body, headers)).toMatchObject({ status: 400, body: { field: 'body' } });
  });

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="768" height="768">
    <image width="768" height="768" href="data:image/jpeg;base64,${portrait.toString('base64')}"/></svg>`;
  test.each([
    ['an empty file', ''],
    ['text', 'not a photo'],
    ['a JPEG that stops short', portrait.subarray(0, 0.8 * portrait.length)],
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['SVG', svg],
  ])('%s is unreadable', async (_name, file) => {
    expect(await post(form(file))).toMatchObject({ status: 422, body: { reason: 'unreadable' } });
  });
});

describe('limits', () => {
  test('takes 10 MB and not a byte more', async () => {
    const padded = (bytes: number) => form(Buffer.concat([portrait], bytes));
    expect((await post(padded(MAX_PHOTO_BYTES))).status).toBe(200);
    expect((await post(padded(MAX_PHOTO_BYTES + 1))).status).toBe(413);
  });

  test('refuses a declared length over the limit without waiting for the body', async () => {
    const { upload, reply } = beginUpload({ 'Content-Length': 2 * MAX_PHOTO_BYTES });
    expect((await reply).statusCode).toBe(413);
    upload.destroy();
  });

  test('stops an upload of no declared length at the limit', async () => {
    const { upload, reply } = beginUpload();
    upload.write(Buffer.alloc(MAX_PHOTO_BYTES + 100_000));
    expect((await reply).statusCode).toBe(413);
    upload.destroy();
  });

  test('refuses over 50 megapixels from the header alone', async () => {
    // Only the header claims this size, so decoding would find the file unreadable.
    const file = await sharp(portrait).resize(16).jpeg().toBuffer();
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(7100, frame + 5);
    file.writeUInt16BE(7100, frame + 7);
    const { status, body } = await post(form(file));
    expect([status, body]).toEqual([413, { error: 'The photo is over 50 megapixels.' }]);
  });
});

describe('the pool', () => {
  test('a full queue is a 503 before the body is read, and costs no scan', async () => {
    const install = newInstall();
    const uploads = Array.from({ length: PLACES_PER_WORKER + 1 }, () => beginUpload());
    const refused = await Promise.race(uploads.map(({ reply }) => reply));
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([503, '3']);
    expect((await post(form('text'), install)).status).toBe(503);
    expect((await server.request('/forecast?lat=50&lon=0')).status).toBe(200);

    uploads.forEach(({ upload }) => upload.destroy());
    await vi.waitFor(async () => expect((await post(form(null))).status).toBe(400), 10_000);
    const statuses = [];
    while (statuses.length < 6) statuses.push((await post(form('text'), install)).status);
    expect(statuses).toEqual([422, 422, 422, 422, 422, 429]);
  });

  test('a worker that dies fails only its own scan, and is replaced', async () => {
    const before = await post(form(portrait));
    const worker = workers.at(-1)!;
    const running = server.services.scans.analyse(new Uint8Array(portrait)).catch((error) => error);
    const waiting = server.services.scans.analyse(new Uint8Array(portrait));
    await worker.terminate();

    expect(await running).toMatchObject({ status: 503, details: { retryAfterSeconds: 3 } });
    expect(await waiting).toEqual(before.body);
    expect(workers.at(-1)).not.toBe(worker);
  });
});
