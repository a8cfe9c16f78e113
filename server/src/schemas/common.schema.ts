import { problemSchema } from '@apricate/rules';
import { z } from '@hono/zod-openapi';

/** A decimal number in a query. Plain coercion would take an empty value for zero. */
export function queryNumber(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a number from ${min} to ${max}`;
  return z
    .string(error)
    .trim()
    .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?$/, error)
    .transform(Number)
    .refine((value) => value >= min && value <= max, error)
    .openapi({ type: 'number', minimum: min, maximum: max });
}

export const coordinatesQuerySchema = z.object({
  lat: queryNumber(-90, 90),
  lon: queryNumber(-180, 180),
});

interface JsonResponse<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function jsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function problemResponse(description: string): JsonResponse<typeof problemSchema> {
  return jsonResponse(problemSchema, description);
}

/** What any route that takes input can answer. */
export const commonProblems = {
  400: problemResponse('Bad input. `field` names it.'),
  429: problemResponse('Over the rate limit. `Retry-After` gives the seconds to wait.'),
};
