import { z } from '@hono/zod-openapi';

const error = 'must be a place name of 1 to 100 characters';

export const placesQuerySchema = z.object({
  q: z.string(error).trim().min(1, error).max(100, error).openapi({ example: 'Portland, OR' }),
});
