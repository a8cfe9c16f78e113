import sharp from 'sharp';
import { nonFacePhoto, portraitPhoto, tannedPortraitPhoto } from '../server/test/photos';
import { expect, test } from './support/phone';
import { BUY, buy, expire, PREMIUM } from './support/premium';
import { CONSENTED, FAILED, PAST_SCANS, photoCount, pickPhoto } from './support/scan';

const READY = { ...PREMIUM, records: CONSENTED, path: '/scan' };
/** The analyser's first scan also loads its models. */
const ANALYSED = { timeout: 40_000 };

async function storedScans(phone) {
  return Object.entries(await phone.stored())
    .flatMap(([key, value]) => (key.startsWith('scan/') ? JSON.parse(value) : []))
    .sort((a, b) => a.takenAt - b.takenAt);
}

test('acceptance 10: a photo with no face is marked failed, with the message and no scores', async ({
  phone,
}) => {
  await phone.open(READY);
  await pickPhoto(phone, await nonFacePhoto());
  await expect(phone.text(FAILED)).toBeVisible(ANALYSED);
  await expect(phone.text('We could not find a whole face')).toBeVisible();
  await expect(phone.reading(/^(Tan level|Evenness|Sun damage|Skin age)/)).toHaveCount(0);
  const [scan] = await storedScans(phone);
  expect(scan).toMatchObject({ status: 'failed', failure: 'no-face' });
  expect(scan).not.toHaveProperty('tan');
  await phone.tap('Try another photo');
  await expect(phone.button('Camera')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('Today, 10:00: Failed, no scores')).toBeVisible();
});

test('scan, rescan, compare and delete, through the real analyser', async ({ phone, page }) => {
  await phone.open({ path: '/scan' });
  await buy(phone);
  await phone.tap('I agree');
  await pickPhoto(phone, await portraitPhoto(), 'Camera');
  await expect(phone.reading(/^Tan level: \d+$/)).toBeVisible(ANALYSED);
  const [first] = await storedScans(phone);
  for (const score of [
    `Tan level: ${first.tan}`,
    `Evenness: ${first.evenness}`,
    `Sun damage: ${first.damage}`,
    `Skin age: ${first.skinAge} years`,
  ])
    await expect(phone.reading(score)).toBeVisible();
  await expect(phone.text(first.comment)).toBeVisible();
  await expect(phone.text('Not medical advice')).toBeVisible();

  await phone.wait(24 * 60);
  await phone.tap('Back', 'New scan');
  await pickPhoto(phone, await tannedPortraitPhoto());
  await expect(phone.button('Compare')).toBeVisible(ANALYSED);
  await page.reload();
  await phone.tap('Compare');
  const [, { tan }] = await storedScans(phone);
  await expect(phone.reading(`Tan level: ${first.tan}, then ${tan}. Up ${tan - first.tan}`)).toBeVisible();
  await expect(phone.button(/^(Earlier|Later) scan/).locator('img[src^="blob:"]')).toHaveCount(2);

  await phone.tap('Back', 'Delete scan', 'Delete');
  await expect.poll(() => storedScans(phone)).toEqual([first]);
  expect(await photoCount(phone)).toBe(1);
});

test('the upload is upright, at most 1600 pixels a side, and carries no EXIF', async ({ phone, page }) => {
  const picked = await sharp(await nonFacePhoto())
    .resize(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'SecretCamera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 23/1 2400/100', GPSMapDatum: 'SecretDatum' },
    })
    .toBuffer();
  expect(picked.toString('latin1')).toMatch(/Exif.*SecretCamera.*SecretDatum/s);

  // Chromium does not report the file parts of a request, so the body is read as it is handed to `fetch`.
  await page.addInitScript(() => {
    const send = window.fetch;
    window.fetch = async (url, init) => {
      if (init?.body instanceof FormData) {
        const form = await new Request(url, init).formData();
        window.sent = {
          ...Object.fromEntries(form),
          image: [...new Uint8Array(await form.get('image').arrayBuffer())],
        };
      }
      return send(url, init);
    };
  });
  await phone.open(READY);
  await pickPhoto(phone, picked);
  const { image, ...fields } = await (await page.waitForFunction(() => window.sent)).jsonValue();
  const sent = Buffer.from(image);
  expect(fields).toEqual({ consent: 'true' });
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(sent.toString('latin1')).not.toMatch(/Exif|Secret/);
});

test('a damaged file makes no scan, one taken offline can be retried, and deleting all data takes its photo', async ({
  phone,
}) => {
  await phone.open({ ...READY, uv: 5 });
  await pickPhoto(phone, Buffer.from('not a photo'));
  await expect(phone.text('It may be damaged')).toBeVisible();
  expect(await storedScans(phone)).toEqual([]);

  await phone.set({ offline: true });
  await phone.page.reload();
  await pickPhoto(phone, await portraitPhoto());
  await expect(phone.text(FAILED)).toBeVisible();
  await expect(phone.text('You seem to be offline')).toBeVisible();
  await phone.set({ offline: false });
  await phone.tap('Retry');
  await expect(phone.reading('Tan level: 40')).toBeVisible();
  expect(await photoCount(phone)).toBe(1);

  await phone.tap('Back', 'Back');
  await phone.tab('Settings');
  await phone.tap('Delete all data', 'Delete everything');
  await expect(phone.button('I accept')).toBeVisible();
  expect([await storedScans(phone), await photoCount(phone)]).toEqual([[], 0]);
});

test('after Premium ends, scans can be seen, compared and deleted and consent withdrawn, but none taken or retried', async ({
  phone,
}) => {
  const failed = { id: 'f', takenAt: Date.parse('2027-06-14T08:00Z'), date: '2027-06-14', status: 'pending' };
  await phone.open({ ...READY, uv: 5, records: { ...CONSENTED, ...PAST_SCANS, 'scan/f': failed } });
  await phone.tap(/^Yesterday.*Failed/);
  await expect(phone.text('The app was closed before the result came back')).toBeVisible();
  await expect(phone.button('Retry')).toBeVisible();
  await expire(phone);
  await phone.tap('Try another photo');
  await expect(phone.button(BUY)).toBeVisible();
  await phone.tap('Back', 'New scan');
  await expect(phone.button(BUY)).toBeVisible();

  await phone.tap('Back', 'Compare two scans');
  await expect(phone.reading('Tan level: 41, then 42. No clear change')).toBeVisible();
  await phone.tap(/^Later scan/, /^Sat 3 Apr/);
  await expect(phone.reading('Tan level: 22, then 41. Up 19')).toBeVisible();

  await phone.tap('Back', /^Sat 24 Apr/, 'Delete scan', 'Delete', 'Withdraw consent', 'Withdraw');
  await expect(phone.button('Withdraw consent')).toBeHidden();
  expect(await phone.stored()).not.toHaveProperty('scan-consent');
  expect((await storedScans(phone)).map(({ id }) => id)).toEqual([
    '2027-04-03',
    '2027-05-22',
    '2027-06-05',
    'f',
  ]);
});
