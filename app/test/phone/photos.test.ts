import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { fetch } from 'expo/fetch';
import { createApi } from '@/services/api.service';
import { photos } from '@/services/photos.service';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function cached(folder, text) {
  const file = new File(Paths.cache, folder, 'temporary.jpg');
  file.create({ intermediates: true });
  file.write(text);
  return { uri: file.uri };
}

function filesIn(directory) {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));
}

const allFiles = () => [Paths.cache, Paths.document].flatMap(filesIn);

/** The person picks a photo of this size. Its re-encoded file holds a note of what was done to it. */
function willPick(width, height) {
  const picked = async () => ({ assets: [{ ...cached('ImagePicker', 'GPS'), width: 0, height: 0 }] });
  launchCameraAsync.mockImplementation(picked);
  launchImageLibraryAsync.mockImplementation(picked);
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = {};
    const image = (resized) => ({
      width,
      height,
      release() {},
      saveAsync: async ({ format }) => cached('ImageManipulator', JSON.stringify({ format, ...resized })),
    });
    return { resize: (to) => (size = to), renderAsync: async () => image(size), release() {} };
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await photos.clear();
  willPick(800, 600);
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [1200, 1600, {}],
])('of a %i by %i photo only a JPEG within 1600 pixels is kept', async (width, height, resized) => {
  willPick(width, height);
  expect(await photos.pick('gallery', 'a')).toBe('picked');
  expect(allFiles()).toEqual(['a.jpg']);
  expect(await photos.uri('a')).toBe(`${Paths.document.uri}scans/a.jpg`);
  expect(await (await photos.read('a')).json()).toEqual({ format: 'jpeg', ...resized });
});

test('the front camera opens only once it is allowed', async () => {
  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  expect([await photos.pick('camera', 'a'), await photos.pick('camera', 'b')]).toEqual(['denied', 'picked']);
  expect(launchCameraAsync.mock.calls).toEqual([[{ cameraType: 'front' }]]);
});

test('a cancelled pick and a damaged photo leave no file', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await photos.pick('gallery', 'a')).toBe('cancelled');
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error()),
    release() {},
  });
  await expect(photos.pick('gallery', 'a')).rejects.toThrow('damaged');
  expect(allFiles()).toEqual([]);
});

test('removing takes one photo, and clearing takes the rest and what a crash left behind', async () => {
  await photos.pick('gallery', 'a');
  await photos.pick('gallery', 'b');
  await photos.remove('a');
  await photos.remove('a');
  expect([allFiles(), await photos.uri('a'), await photos.read('a')]).toEqual([['b.jpg'], null, null]);
  cached('ImagePicker', 'GPS');
  await photos.clear();
  expect(allFiles()).toEqual([]);
});

test("a stored photo goes up as multipart through a phone's fetch and FormData", async () => {
  // jest-expo leaves Node's FormData in place of the one that Expo installs on a phone.
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  globalThis.FormData = installFormDataPatch(
    jest.requireActual('react-native/Libraries/Network/FormData').default,
  );
  const { NativeRequest } = globalThis.expo.modules.ExpoFetchModule;
  const start = jest.spyOn(NativeRequest.prototype, 'start').mockRejectedValue(new Error('No network.'));

  await photos.pick('gallery', 'a');
  const api = createApi('https://api.example.com', () => 'install', fetch);
  await expect(api.scan(await photos.read('a'))).rejects.toMatchObject({ fault: 'offline' });

  const [[url, { method, headers }, body]] = start.mock.calls;
  const [type, boundary] = Object.fromEntries(headers)['Content-Type'].split('; boundary=');
  expect([method, url, type]).toEqual(['POST', 'https://api.example.com/scan', 'multipart/form-data']);
  expect(Buffer.from(body).toString().split(`--${boundary}`)).toEqual([
    '',
    '\r\ncontent-disposition: form-data; name="consent"\r\n\r\ntrue\r\n',
    expect.stringMatching(/name="image"; filename="a\.jpg".*\r\n\r\n\{"format":"jpeg"\}\r\n$/s),
    '--\r\n',
  ]);
});
