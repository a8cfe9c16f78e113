import { tour } from '../support/tour';

tour('settings', async ({ phone, see }) => {
  await phone.open({ uv: 5, path: '/settings' });
  await see('settings', phone.button('Delete all data'));
  await phone.tap(/^Skin and goals/);
  await see('settings-profile', phone.button('Save'));
  await phone.tap('Back', 'Disclaimer');
  await see('disclaimer', phone.text('General information only'));
  await phone.tap('Back', 'What leaves this phone');
  await see('privacy', phone.text('A rounded position'));
  await phone.tap('Back', 'Data credits');
  await see('credits', phone.text('GeoNames'));
  await phone.tap('Back', 'Delete all data');
  await see('delete-all', phone.button('Delete everything'));
});

tour('leaving the profile with unsaved changes', async ({ phone, see }) => {
  await phone.open({ uv: 5, path: '/profile' });
  await phone.choose(/^Type III/);
  await phone.tap('Back');
  await see('leave-unsaved', phone.button('Discard changes'));
});
