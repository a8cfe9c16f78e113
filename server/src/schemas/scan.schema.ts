import { z } from '@hono/zod-openapi';
import { MAX_MEGAPIXELS, MAX_PHOTO_MB } from '../services/scan/limits';

export const scanFormSchema = z.object({
  consent: z
    .stringbool({ truthy: ['true'], falsy: [], error: 'must be true for the photo to be analysed' })
    .openapi({ type: 'string', enum: ['true'] }),
  image: z.instanceof(Uint8Array, { error: 'must be a photo file' }).openapi({
    type: 'string',
    format: 'binary',
    description: `JPEG, PNG or WebP, up to ${MAX_PHOTO_MB} MB and ${MAX_MEGAPIXELS} megapixels.`,
  }),
});
