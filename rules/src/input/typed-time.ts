import { z } from 'zod';
import { plainDigits } from './typed-number';

const CLOCK = /^(\d{1,2}?)\s*([:.,h]?)\s*(\d\d)?(?::00)?\s*(?:([ap])\.?\s?(?:m\.?)?|(h|hrs|uhr))?$/;

/** Minutes after midnight, and whether the text itself tells morning from afternoon. */
export function readTime(text: string): { minutes: number; certain: boolean } | null {
  const plain = plainDigits(text)
    .replace(/^(12 ?)?(noon|midday)$/, '12pm')
    .replace(/^midnight$/, '12am');
  const [, digits, mark, past = '0', half, suffix] = CLOCK.exec(plain) ?? [];
  if (digits === undefined) return null;
  const [hour, minute] = [Number(digits), Number(past)];
  if (hour > 23 || minute > 59 || (half === 'a' && hour > 12) || (half === 'p' && hour === 0)) return null;
  if (half) return { minutes: ((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute, certain: true };
  const certain = hour > 12 || digits.startsWith('0') || mark === 'h' || suffix !== undefined;
  return { minutes: hour * 60 + minute, certain };
}

/** A form field for a time as people type it: `9:30`, `09.30`, `930`, `2pm`, `14h30`. It gives minutes after midnight. */
export function typedTime(hour12: boolean): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const time = readTime(text);
    if (!time) context.addIssue(`Enter a time such as ${hour12 ? '9:30 am or 2 pm' : '9:30 or 1430'}.`);
    else if (hour12 && !time.certain) context.addIssue('Morning or afternoon? Choose am or pm.');
    return time?.minutes ?? z.NEVER;
  });
}
