import { BEACH } from '../support/phone';
import { tour } from '../support/tour';

tour('onboarding, with location refused', async ({ phone, see }) => {
  await phone.open({ profile: null, uv: BEACH, world: { locationAnswer: 'denied' } });
  await see('onboarding-welcome', phone.button('I accept'));
  await phone.tap("When the numbers don't apply");
  await see('limits', phone.text('No tan is risk-free'));
  await phone.tap('Back', 'I accept');
  await phone.choose(/^Type III /);
  await see('onboarding-skin', phone.text('Your skin'));
  await phone.tap('Continue');
  await see('onboarding-goals', phone.text('Your goals'));
  await phone.tap('Continue');
  await see('onboarding-location', phone.button('Allow location'));
  await phone.tap('Allow location');
  await see('onboarding-alerts', phone.button('Allow notifications'));
  await phone.tap('Allow notifications');
  await see('today-location-off', phone.text('Location is off'));
  await phone.tap('Search for a place');
  await phone.field('Search for a place').fill('b');
  await see('places-results', phone.button(/^Brisbane/));
  await phone.tap(/^Brisbane/);
  await see('today-other-zone', phone.text('In Brisbane time'));
  await phone.tap(/Change place/);
  await see('places-saved', phone.text('Saved places'));
});
