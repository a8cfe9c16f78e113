import { at, BEACH } from '../support/phone';
import { tour } from '../support/tour';

tour('a day on Today', async ({ phone, see }) => {
  await phone.open({ time: at('09:20'), weather: { uv: BEACH, cloudPct: 30 } });
  await see('today', phone.button('Start session'));
  await phone.tap('The week ahead', /^Tomorrow/, /^10:00/);
  await see('week', phone.text('Safe minutes from this hour'));
  await phone.tap('Back');
  await phone.set({ offline: true });
  await phone.wait(220);
  await phone.tap('I put sunscreen on');
  await see('today-high-uv-offline', phone.text('You are offline'));
  await phone.wait(600);
  await see('today-night', phone.text('No sun to tan in'));
});

tour('Today without a forecast', async ({ phone, see }) => {
  await phone.open({ world: { fakeServer: { weather: { uv: 5 }, delayMs: 60_000 } } });
  await see('today-loading', phone.page.getByRole('progressbar'));
  await see('today-error', phone.button('Retry'));
});
