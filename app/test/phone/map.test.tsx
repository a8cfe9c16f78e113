import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, TurboModuleRegistry, View } from 'react-native';
import { createMap } from '@/services/map.service';

// The library's own JavaScript runs here, on stand-ins for its native modules.
jest.unmock('@maplibre/maplibre-react-native');
const subscribe = () => ({ remove() {} });
const native = {
  setStop: jest.fn(),
  clearAmbientCache: jest.fn(),
  getPacks: async () => [],
  onLog: subscribe,
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? native : getEnforcing(name)));
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const BONDI = { lat: -33.891, lon: 151.277, name: 'Bondi Beach' };
const STYLE = 'https://maps.example.com/style.json';
const host = (pattern) => screen.root.find(({ type }) => typeof type === 'string' && pattern.test(type));

test('the native map gets the style, the camera and pins that can be pressed', () => {
  const map = createMap(STYLE);
  const [onPress, onZoom] = [jest.fn(), jest.fn()];
  const markers = [{ ...BONDI, id: 'bondi', label: BONDI.name, anchor: 'bottom', view: <View />, onPress }];
  const at = (zoom) => <map.View mapStyle={STYLE} camera={{ ...BONDI, zoom }} {...{ markers, onZoom }} />;
  render(at(9));
  fireEvent(screen.root, 'layout');
  expect(host(/MapView$/).props.mapStyle).toBe(STYLE);
  expect(host(/Camera$/).props.initialViewState).toEqual({ center: [151.277, -33.891], zoom: 9 });

  const pin = host(/MarkerView$|PointAnnotation$/);
  expect(pin.props).toMatchObject({ lngLat: [151.277, -33.891], anchor: { x: 0.5, y: 1 } });
  fireEvent.press(pin);
  fireEvent(screen.getByRole('button', { name: BONDI.name }), 'accessibilityAction');
  expect(onPress).toHaveBeenCalledTimes(2);

  screen.rerender(at(13));
  expect(native.setStop.mock.lastCall[1]).toMatchObject({ center: [151.277, -33.891], zoom: 13 });
  fireEvent(host(/MapView$/), 'regionDidChange', { nativeEvent: { zoom: 13 } });
  expect(onZoom).toHaveBeenCalledWith(13);
});

test('without a style address there is no provider', async () => {
  expect(await createMap(undefined).provider('light')).toBeNull();
  expect(await createMap('').provider('light')).toBeNull();
});

test("directions open the phone's maps app, and say so when there is none", async () => {
  await createMap(STYLE).openDirections(BONDI);
  expect(Linking.openURL.mock.lastCall[0]).toMatch(Platform.OS === 'ios' ? /^maps:/ : /^geo:/);
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await expect(createMap(STYLE).openDirections(BONDI)).rejects.toThrow('Install a maps app');
});

test('clearing empties the tile cache', async () => {
  await createMap(STYLE).clear();
  expect(native.clearAmbientCache).toHaveBeenCalled();
});
