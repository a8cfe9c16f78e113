import { render, screen } from '@testing-library/react-native';
import { LaunchScreen } from '@/screens/launch/Launch.screen';
import { device, systemClock } from '@/services/device.service';
import { createStorage } from '@/services/storage.service';
import { createStores } from '@/stores';
import { StoresContext } from '@/stores/hooks';
import { pinnedForecast } from '../../../dev/stand-ins/fake-server';

const PLACE = { id: 'current', name: 'My location', area: '', lat: 14.69, lon: -17.44, isCurrent: true };

function renderWithCache(readAt) {
  const storage = createStorage();
  const forecast = pinnedForecast({ uv: 6 }, PLACE, readAt);
  storage.set('places', JSON.stringify({ saved: [], current: PLACE, selectedId: PLACE.id }));
  storage.set('forecast/current', JSON.stringify({ ...PLACE, readAt, forecast }));
  const stores = createStores({ storage, device, clock: systemClock, connect: () => ({}) }, {});
  render(
    <StoresContext value={stores}>
      <LaunchScreen />
    </StoresContext>,
  );
}

test('the launch screen renders the cached UV without any UI provider', () => {
  renderWithCache(Date.now());
  expect(screen.getByLabelText('UV index 6.0, High')).toBeOnTheScreen();
});

test('the launch screen renders nothing when the cached forecast has run out', () => {
  renderWithCache(Date.parse('2020-06-15'));
  expect(screen.toJSON()).toBeNull();
});
