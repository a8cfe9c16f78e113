import type { Human } from '@vladmandic/human';
import { toPhoto } from './align';
import { detectFaces } from './detect';
import { eyeDistance, type Mesh } from './landmarks';
import { BACKDROP, edit, type Photo, render } from './photo';
import { Refusal } from './refusal';

const PREVIEW_SIDE = 384;
/** A smaller second face is a passer-by or a picture on the wall. */
const SECOND_FACE_SHARE = 0.5;

/** A rough mesh of the photo's one face. */
export async function locateFace(human: Human, photo: Photo): Promise<Mesh> {
  const preview = await render(
    edit(photo).resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'contain', background: BACKDROP }),
  );
  const [face, ...others] = await detectFaces(human, preview, { iris: false });
  if (!face) throw new Refusal('no-face', 'No face was found in the photo.');
  if (others.some(({ mesh }) => eyeDistance(mesh) > SECOND_FACE_SHARE * eyeDistance(face.mesh))) {
    throw new Refusal('several', 'The photo shows more than one face.');
  }
  const scale = Math.max(photo.width, photo.height) / PREVIEW_SIDE;
  return toPhoto(face.mesh, { middle: [photo.width / 2, photo.height / 2], angle: 0, scale }, PREVIEW_SIDE);
}
