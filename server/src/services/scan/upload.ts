import type { IncomingMessage } from 'node:http';
import { Transform } from 'node:stream';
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

/** Passes on one chunk per event loop iteration, so that a fast upload does not delay other requests. */
function createYieldingStream(): Transform {
  return new Transform({
    transform(chunk, _encoding, callback) {
      setImmediate(() => callback(null, chunk));
    },
  });
}

/**
 * Reads a form into memory a packet at a time. `Request.formData` parses the whole body in one go, which
 * holds up every other request for as long as that takes.
 */
export async function readUpload(request: IncomingMessage): Promise<Form> {
  const bodySizeLimit = Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
  if (bodySizeLimit > MAX_BODY_BYTES) throw tooLarge();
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
      request.off('data', count).unpipe();
      if (problem) reject(problem);
      else resolve();
    }

    parser.on('field', (name, value) => form.set(name, value));
    parser.on('file', (name, file) => {
      // Filled chunk by chunk, because one copy of the whole file would block the event loop.
      const fileBuffer = Buffer.alloc(bodySizeLimit);
      let fileSize = 0;
      file.on('data', (chunk: Buffer) => {
        fileSize += chunk.copy(fileBuffer, fileSize);
      });
      file.on('limit', () => finish(tooLarge())).on('error', refuse);
      file.on('end', () => form.set(name, fileBuffer.subarray(0, fileSize)));
    });
    parser.on('filesLimit', refuse).on('partsLimit', refuse).on('error', refuse).on('finish', finish);
    request.on('error', refuse).on('data', count).pipe(createYieldingStream()).pipe(parser);
  });
  return Object.fromEntries(form);
}
