import { stripVTControlCharacters } from 'node:util';
import { plainDigits, spotSchema } from '@apricate/rules';
import { z } from 'zod';

const LONGEST_NAME = 200;
const KINDS = spotSchema.shape.kind.options;

/** Decimal degrees as people write them: `-33.89`, `−33,89`, `(33.89)`, `33.89° S`. Kept to about a metre. */
function degrees(label: string, limit: number, [positive, negative]: string): z.ZodType<number, string> {
  const pattern = new RegExp(`^([+-]?)(\\d*[.,]?\\d+(?:e[+-]?\\d+)?)\\s*°?\\s*([${positive}${negative}]?)$`);
  return z.string().transform((text, context) => {
    const [, sign, digits, side] =
      pattern.exec(plainDigits(text).replace(/^\((.*)\)$|^(.*)-$/, '-$1$2')) ?? [];
    const size = Number(digits?.replace(',', '.'));
    if (!text.trim()) context.addIssue(`no ${label}`);
    else if (!digits) context.addIssue(`${label} is not in decimal degrees`);
    else if (size > limit) context.addIssue(`${label} is beyond ${limit}°, so swapped or not in degrees`);
    return Number((sign === '-' || side === negative ? -size : size).toFixed(5));
  });
}

export const kindSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(KINDS, `kind is not one of ${KINDS.join(', ')}`));

/** Each message is a reason in the import's report. */
export const fieldsSchema = z
  .object({
    name: z
      .string()
      .normalize()
      .overwrite((name) => stripVTControlCharacters(name).replace(/[\s\p{Cc}\u200b]+/gu, ' '))
      .trim()
      .min(1, 'no name')
      .max(LONGEST_NAME, `name is over ${LONGEST_NAME} characters`)
      // The list is itself a CSV, which a spreadsheet would run these from.
      .regex(/^[^=+@-]/, 'name starts like a formula'),
    kind: kindSchema,
    lat: degrees('latitude', 90, 'ns'),
    lon: degrees('longitude', 180, 'ew'),
  })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0, 'position is 0, 0');
