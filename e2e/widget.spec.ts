import { at, BEACH, expect, test } from './support/phone';

test.use({ viewport: { width: 1200, height: 900 } });

test('the widgets follow the day with the app closed, and ask for it when the forecast runs out', async ({
  phone,
}) => {
  await phone.open({ time: at('08:00'), uv: BEACH });
  await expect(phone.reading(/^Small widget. My location: UV index 1.5, Low/)).toBeVisible();

  await phone.set({ app: 'closed' });
  await phone.wait(5 * 60);
  await expect(
    phone.reading('Medium widget. My location: UV index 10.0, Very high. Peak 10.0 at 13:00, updated 08:00.'),
  ).toBeVisible();

  await phone.wait(7 * 24 * 60);
  await expect(phone.reading(/^Small widget/)).toHaveText(/^Open Apricate\D*$/);
});
