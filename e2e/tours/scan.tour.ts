import { nonFacePhoto, portraitPhoto } from '../../server/test/photos';
import { expire, PREMIUM } from '../support/premium';
import { CONSENTED, FAILED, PAST_SCANS, pickPhoto } from '../support/scan';
import { tour } from '../support/tour';

const weather = { uv: 5 };

tour('a first scan that fails', async ({ phone, see }) => {
  await phone.open({ weather, dev: { ...PREMIUM.dev, camera: { refused: true } }, path: '/scan' });
  await see('scan-consent', phone.button('I agree'));
  await phone.tap('I agree');
  await see('scan-guide', phone.button('Camera'));
  await phone.tap('Camera');
  await see('scan-camera-refused', phone.button('Open settings'));
  await phone.set({ fakeServer: { weather, refusing: true } });
  await pickPhoto(phone, await nonFacePhoto());
  await see('scan-failed', phone.text(FAILED));
  await phone.set({ fakeServer: { weather, delayMs: 60_000 } });
  await phone.tap('Try another photo');
  await pickPhoto(phone, await portraitPhoto());
  await see('scan-analysing', phone.text('Analysing your photo'));
});

tour('a rescan and the history', async ({ phone, see }) => {
  await phone.open({ ...PREMIUM, records: { ...CONSENTED, ...PAST_SCANS }, path: '/scan' });
  await phone.tap('New scan');
  await pickPhoto(phone, await portraitPhoto());
  await phone.button('Compare').waitFor({ timeout: 40_000 });
  await see('scan-result', phone.button('Compare'));
  await phone.tap('Compare');
  await see('scan-compare', phone.button(/^Earlier scan/));
  await phone.tap(/^Earlier scan/);
  await see('scan-compare-choose', phone.text('Choose a scan'));
  await phone.tap('Close', 'Back', 'Back');
  await expire(phone);
  await see('scan-history', phone.text('New scans need Premium'));
});
