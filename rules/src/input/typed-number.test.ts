import { expect, test } from 'vitest';
import { typedNumber } from './typed-number';

const iu = typedNumber({ min: -10_000, max: 10_000, unit: 'IU' });

test.each([
  ...[
    '1000',
    ' 1 000 ',
    '1,000',
    '1.000',
    "1'000",
    '1\u202f000',
    '１０００',
    '١٠٠٠',
    '۱۰۰۰',
    '१०००',
    '1000.0',
  ].map((text) => [text, 1000]),
  ...['+400', '400 IU', '400iu', '+ 400', '0400'].map((text) => [text, 400]),
  ...['−400', '-400', '– 400 IU'].map((text) => [text, -400]),
])('"%s" means %i', (text, value) => {
  expect(iu.parse(text)).toBe(value);
});

test.each([
  ...['', ' ', 'lots', '1e3', '0x10', '1,00,0', '4 00', '400 mcg', '--4'].map((text) => [
    text,
    /^Enter a number/,
  ]),
  ['1,5', /whole number/],
  ['10,001', /too high/],
  ['-20000', /too low/],
])('"%s" gets a message', (text, message) => {
  expect(iu.safeParse(text).error.issues[0].message).toMatch(message);
});

test('a UV takes either decimal mark, and minutes take their unit', () => {
  const uv = typedNumber({ min: 0, max: 20, unit: 'UV', decimals: true });
  expect(['6.5', '6,5', 'UV 6.5'].map((text) => uv.parse(text))).toEqual([6.5, 6.5, 6.5]);
  const minutes = typedNumber({ min: 1, max: 240, unit: 'min' });
  expect(['20', '20m', '20 mins', '20 Minutes'].map((text) => minutes.parse(text))).toEqual([20, 20, 20, 20]);
});
