import type { Human } from '@vladmandic/human';
import { CROP_SIDE, cropFace, frameFace, toPhoto } from './align';
import { detectFaces, type Face } from './detect';
import type { Point } from './geometry';
import { CHEEKS, eyeDistance, FOREHEAD, type Mesh, MOUTH, pick } from './landmarks';
import { locateFace } from './locate';
import { BACKDROP, edit, type Photo, render } from './photo';
import { Refusal } from './refusal';

const MIN_EYE_DISTANCE = 70;
/** As Human reports it, which is about half the true turn. Posed portraits reach 12. */
const MAX_YAW = 13;
const MAX_PITCH = 25;
/** In radians. The rough mesh of a tilted head is off by more than this, so it is cropped again. */
const MAX_TILT = 0.06;
// The models also fit an upright face to one that is upside down. With this much margin around it, the
// detector is 0.86 sure or more of a true face, and 0.78 or less of such a misfit.
const CLOSE_UP_SIDE = 384;
const MARGIN = 96;
const MIN_CONFIDENCE = 0.82;

/** A face cropped to the standard frame, with its mesh found twice: as it is and in a mirror. */
export interface Portrait {
  crop: Photo;
  mesh: Mesh;
  /** Flipped back to the crop's coordinates, so each left landmark stands where the right one does. */
  mirrorMesh: Mesh;
}

function requireInView(photo: Photo, mesh: Mesh): void {
  if (eyeDistance(mesh) < MIN_EYE_DISTANCE) throw new Refusal('small', 'The face is too small to measure.');
  const needed = pick(mesh, [...FOREHEAD, ...CHEEKS.flat(), MOUTH]);
  if (needed.some(([x, y]) => x < 0 || y < 0 || x > photo.width || y > photo.height)) {
    throw new Refusal('no-face', 'Part of the face is outside the photo.');
  }
}

const unclear = (): Refusal => new Refusal('no-face', 'No clear face was found in the photo.');

async function closeUp(human: Human, crop: Photo): Promise<Face> {
  const margins = { left: MARGIN, top: MARGIN, right: MARGIN, bottom: MARGIN, background: BACKDROP };
  const view = await render(edit(crop).resize(CLOSE_UP_SIDE).extend(margins));
  const [face] = await detectFaces(human, view, { iris: true });
  if (!face) throw unclear();
  const middle: Point = [CROP_SIDE / 2, CROP_SIDE / 2];
  return {
    ...face,
    mesh: toPhoto(face.mesh, { middle, angle: 0, scale: CROP_SIDE / CLOSE_UP_SIDE }, view.width),
  };
}

export async function takePortrait(human: Human, photo: Photo): Promise<Portrait> {
  async function frame(rough: Mesh): Promise<{ crop: Photo; face: Face }> {
    requireInView(photo, rough);
    const crop = await cropFace(photo, frameFace(rough));
    return { crop, face: await closeUp(human, crop) };
  }

  const rough = await locateFace(human, photo);
  const first = await frame(rough);
  const level = Math.abs(frameFace(first.face.mesh).angle) <= MAX_TILT;
  const { crop, face } = level ? first : await frame(toPhoto(first.face.mesh, frameFace(rough), CROP_SIDE));

  const mirror = await closeUp(human, await render(edit(crop).flop()));
  if ((face.confidence + mirror.confidence) / 2 < MIN_CONFIDENCE) throw unclear();
  if (Math.abs(face.yaw - mirror.yaw) / 2 > MAX_YAW || Math.abs(face.pitch + mirror.pitch) / 2 > MAX_PITCH) {
    throw new Refusal('turned', 'The face is turned away from the camera.');
  }
  return { crop, mesh: face.mesh, mirrorMesh: mirror.mesh.map(([x, y]) => [CROP_SIDE - x, y]) };
}
