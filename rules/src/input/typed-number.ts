import { z } from 'zod';

export interface NumberField {
  min: number;
  max: number;
  /** Shown in messages, and accepted before or after the number. */
  unit: 'IU' | 'min' | 'UV';
  /** Whether a fraction makes sense. Then a comma or a point is a decimal mark. */
  decimals?: boolean;
}

const UNIT_WORDS: Record<NumberField['unit'], RegExp> = {
  IU: /(i\.?u\.?|i\.?e\.?|u\.?i\.?)$/,
  min: /(minutes?|mins?\.?|m)$/,
  UV: /^uvi?( index)?|uvi?$/,
};

/** Digits as an Arabic, Persian, Devanagari or full-width keypad types them, and every kind of minus. */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/[٫٬]/g, ',')
    .replace(/[−‐-―]/g, '-')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .trim()
    .toLowerCase();
}

function read(text: string, { unit, decimals }: NumberField): number | null {
  const [, sign, digits = ''] =
    /^([+-]?)\s*(.*)$/.exec(plainDigits(text).replace(UNIT_WORDS[unit], '').trim()) ?? [];
  const grouped = !decimals && /^[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3})*$/.test(digits);
  if (!grouped && !/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return null;
  const size = Number(grouped ? digits.replace(/\D/g, '') : digits.replace(',', '.'));
  return sign === '-' ? 0 - size : size;
}

/** A form field for a number as people type it: `1 000`, `1,000`, `+400`, `−400`, `400 IU`, `6,5`. */
export function typedNumber(field: NumberField): z.ZodType<number, string> {
  const range = `from ${field.min} to ${field.max}${field.unit === 'UV' ? '' : ` ${field.unit}`}`;
  return z.string().transform((text, context) => {
    const value = read(text, field);
    if (value === null) context.addIssue(`Enter a number ${range}.`);
    else if (!field.decimals && !Number.isInteger(value)) context.addIssue(`Enter a whole number ${range}.`);
    else if (value < field.min || value > field.max) {
      context.addIssue(`That is too ${value < field.min ? 'low' : 'high'}. Enter a number ${range}.`);
    }
    return value ?? z.NEVER;
  });
}
