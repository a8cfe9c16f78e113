import { expectCoast, MANRESA, openSpots, pin, row } from '../support/spots';
import { tour } from '../support/tour';

tour('spots around Barcelona', async ({ phone, see }) => {
  await openSpots(phone);
  await expectCoast(phone);
  await see('spots-barcelona', pin(phone));
  await phone.tap('Show Platja de la Barceloneta on the map');
  await see('spots-selected', pin(phone, 'Platja del Somorrostro'));
  await row(phone, 'Platja de la Barceloneta').click();
  await see('spot', phone.text('Hour by hour'));
  await phone.tap('Back');
  await phone.set({ offline: true });
  await phone.wait(20);
  await see('spots-offline', phone.text("Couldn't refresh the UV"));
});

tour('spots around Sydney', async ({ phone, see }) => {
  const world = { position: { lat: -33.87, lon: 151.21 } };
  await openSpots(phone, { time: Date.parse('2027-01-12T11:00+11:00'), world });
  await expectCoast(phone);
  await see('spots-sydney', pin(phone));
});

tour('no spots to show', async ({ phone, see }) => {
  await openSpots(phone, { world: { position: MANRESA } });
  await see('spots-empty', phone.text('No spots within 30 km'));
  await phone.set({ offline: true });
  await phone.tap('Look within 100 km');
  await see('spots-error', phone.text("Couldn't load the spots"));
});
