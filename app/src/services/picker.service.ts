import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoSource, PickOutcome } from '@/ports';

const MAX_SIDE = 1600;
const QUALITY = 0.92;

/** Only the pixels carry over, upright, so the place and the camera's details are left behind. */
async function reencode(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker's own width and height can be 0, so the decoded image is measured.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > MAX_SIDE) {
      context.resize(image.width > image.height ? { width: MAX_SIDE } : { height: MAX_SIDE });
      image = await context.renderAsync();
      held.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } catch (cause) {
    throw new Error('It may be damaged, or your phone may be out of space. Try another one.', { cause });
  } finally {
    held.forEach((each) => each.release());
  }
}

/** Has a selfie taken or chosen, and hands `keep` a temporary JPEG of it that is fit to send. */
export async function pickJpeg(
  source: PhotoSource,
  keep: (uri: string) => Promise<void>,
): Promise<PickOutcome> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  // The system's photo picker needs no permission.
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ cameraType: CameraType.front })
    : launchImageLibraryAsync({ shouldDownloadFromNetwork: true }));
  if (!assets?.[0]) return 'cancelled';
  await keep(await reencode(assets[0].uri));
  return 'picked';
}
