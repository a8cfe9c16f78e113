import type { IncomingMessage } from 'node:http';
import { SECOND } from '@apricate/rules';
import { Busboy, type BusboyInstance } from '@fastify/busboy';
import { ProblemError } from '../../lib/problem';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MB } from './limits';

const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;
const LIMITS = { files: 1, fileSize: MAX_PHOTO_BYTES, parts: 8, fieldSize: 1024 };
/** An upload holds a place in the queue, so one that has stalled must give it up. */
const STALLED_AFTER = 10 * SECOND;

type Form = Record<string, string | Buffer>;

const tooLarge = (): ProblemError => new ProblemError(413, `The photo is over ${MAX_PHOTO_MB} MB.`);
const malformed = (): ProblemError =>
  new ProblemError(400, 'body: must be a complete multipart form with one photo', { field: 'body' });

function createParser(request: IncomingMessage): BusboyInstance {
  try {
    return new Busboy({ headers: { 'content-type': request.headers['content-type'] ?? '' }, limits: LIMITS });
  } catch {
    throw malformed();
  }
}

/**
 * Reads a form into memory a packet at a time. `Request.formData` parses the whole body in one go, which
 * holds up every other request for as long as that takes.
 */
export async function readUpload(request: IncomingMessage): Promise<Form> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw tooLarge();
  const parser = createParser(request);
  const form = new Map<string, Form[string]>();

  await new Promise<void>((resolve, reject) => {
    let bytes = 0;
    const stall = setTimeout(() => finish(new ProblemError(408, 'The upload stalled.')), STALLED_AFTER);
    const refuse = (): void => finish(malformed());

    function count(chunk: Buffer): void {
      stall.refresh();
      bytes += chunk.length;
      if (bytes > MAX_BODY_BYTES) finish(tooLarge());
    }

    function finish(problem?: ProblemError): void {
      clearTimeout(stall);
      request.off('data', count).unpipe(parser);
      if (problem) reject(problem);
      else resolve();
    }

    parser.on('field', (name, value) => form.set(name, value));
    parser.on('file', (name, file) => {
      const chunks: Buffer[] = [];
      file.on('data', (chunk) => chunks.push(chunk));
      file.on('limit', () => finish(tooLarge())).on('error', refuse);
      file.on('end', () => form.set(name, Buffer.concat(chunks)));
    });
    parser.on('filesLimit', refuse).on('partsLimit', refuse).on('error', refuse).on('finish', finish);
    request.on('error', refuse).on('data', count).pipe(parser);
  });
  return Object.fromEntries(form);
}
