import { at } from './phone';

export const CONSENTED = { 'scan-consent': at('09:00', '2027-05-01') };
export const FAILED = "Couldn't analyse this photo, use a clear, well-lit face";

/** Records of scans without photos, as a backup restores them. */
export const PAST_SCANS = Object.fromEntries(
  [
    ['2027-04-03', 22, 81, 14, 31],
    ['2027-04-24', 27, 79, 15, 30],
    ['2027-05-22', 41, 74, 17, 32],
    ['2027-06-05', 42, 75, 16, 31],
  ].map(([date, tan, evenness, damage, skinAge]) => [
    `scan/${date}`,
    {
      id: date,
      takenAt: at('09:30', date),
      date,
      status: 'done',
      tan,
      evenness,
      damage,
      skinAge,
      comment: 'Few spots show.',
    },
  ]),
);

/** Taps "Gallery" or "Camera", and answers the browser's file dialog with a JPEG. */
export async function pickPhoto(phone, buffer, source = 'Gallery') {
  const [dialog] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(source)]);
  await dialog.setFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
}

export function photoCount({ page }) {
  return page.evaluate(async () => (await (await caches.open('dev/photos')).keys()).length);
}
