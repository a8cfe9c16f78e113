import { expect, test } from 'vitest';
import { clearChange, MEASURES, RETAKE_NOISE, scanPair, scanSchema } from '.';

const SCAN = {
  id: 'a',
  takenAt: 1000,
  date: '2027-06-15',
  status: 'done',
  tan: 50,
  evenness: 50,
  damage: 50,
  skinAge: 50,
  comment: '',
};

test.each(MEASURES)('%s changes clearly only beyond its retake noise', (measure) => {
  const noise = RETAKE_NOISE[measure];
  const changes = [-noise - 1, -noise, 0, noise, noise + 1].map((by) =>
    clearChange([SCAN, { ...SCAN, [measure]: 50 + by }], measure),
  );
  expect(changes).toEqual([-noise - 1, null, null, null, noise + 1]);
});

test.each([2000, 1000])('a pair is in the same order whichever scan is chosen first (%i)', (takenAt) => {
  const later = { ...SCAN, id: 'b', takenAt };
  expect(scanPair(SCAN, later)).toEqual([SCAN, later]);
  expect(scanPair(later, SCAN)).toEqual([SCAN, later]);
});

test('a failed scan holds no scores', () => {
  expect(scanSchema.parse({ ...SCAN, status: 'failed', failure: 'dark' })).toEqual({
    id: 'a',
    takenAt: 1000,
    date: '2027-06-15',
    status: 'failed',
    failure: 'dark',
  });
});

test('an id cannot name a file outside the photo folder', () => {
  expect(scanSchema.safeParse({ ...SCAN, id: '../a' }).success).toBe(false);
});
