import { expect, test } from 'vitest';
import { clockLabel, MINUTE } from '../time';
import { typedTime } from './typed-time';

const read = (text, hour12) => {
  const { data, error } = typedTime(hour12).safeParse(text);
  return error?.issues[0].message ?? clockLabel(data * MINUTE, false, 0);
};

test.each([
  [
    '09:30',
    [
      '9:30',
      '09.30',
      '930',
      '0930',
      ' 9 30 ',
      '9,30',
      '9h30',
      '9:30 AM',
      '930a',
      '9:30:00',
      '٩:٣٠',
      '９：３０',
    ],
  ],
  ['14:00', ['2pm', '2 p.m.', '14', '14h', '1400', '14.00 Uhr', '14:00 pm', '14:00:00']],
  ['14:30', ['14h30', '1430', '2.30pm', '230 PM', '14:30h']],
  ['12:00', ['noon', '12 noon', '12pm', '12']],
  ['00:15', ['12:15am', '0:15', '015']],
  ['01:30', ['130']],
])('%s however it is typed', (time, texts) => {
  expect(texts.map((text) => read(text, false))).toEqual(texts.map(() => time));
});

test.each(['', 'after lunch', '9.5', '9:3', '93', '25:00', '9:60', '13am', '0pm', '12345', '-9', '9-10'])(
  '"%s" gets a message',
  (text) => expect(read(text, false)).toMatch(/^Enter a time such as/),
);

test('a 12-hour phone asks for am or pm only where it could be either', () => {
  for (const text of ['2:30', '230', '12', '11.15']) expect(read(text, true)).toMatch(/am or pm/);
  expect(['14:30', '09.30', '9h30'].map((text) => read(text, true))).toEqual(['14:30', '09:30', '09:30']);
});

test('every time that the app shows reads back', () => {
  for (const hour12 of [true, false]) {
    const field = typedTime(hour12);
    const minutes = Array.from({ length: 24 * 60 }, (_, minute) => minute);
    expect(minutes.map((minute) => field.parse(clockLabel(minute * MINUTE, hour12, 0)))).toEqual(minutes);
  }
});
