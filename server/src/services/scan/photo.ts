import sharp, { type Sharp } from 'sharp';
import { MAX_MEGAPIXELS } from './limits';
import { Refusal } from './refusal';

/** Eight-bit sRGB pixels, row by row. */
export interface Photo {
  data: Buffer;
  width: number;
  height: number;
}

export const BACKDROP = '#808080';
/** At most a third of a 12 MP photo's long side, the ratio from which sharp decodes a JPEG at half size. */
const WORKING_SIDE = 1320;

export function edit({ data, width, height }: Photo): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function render(image: Sharp): Promise<Photo> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function blur(photo: Photo, sigma: number): Promise<Photo> {
  return render(edit(photo).blur({ sigma, minAmplitude: 0.05 }));
}

function unreadable(): never {
  throw new Refusal('unreadable', 'The file is not a complete JPEG, PNG or WebP photo.');
}

/** Decodes a file to upright sRGB at working size, once its header shows that it is within the limit. */
export async function decodePhoto(file: Uint8Array): Promise<Photo> {
  if (file.length === 0) unreadable();
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too-large', `The photo is over ${MAX_MEGAPIXELS} megapixels.`);
  }
  return render(
    image
      .flatten({ background: BACKDROP })
      .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true }),
  ).catch(unreadable);
}
