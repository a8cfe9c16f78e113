import type { Human } from '@vladmandic/human';
import { toPhoto } from './align';
import { detectFaces, type Face } from './detect';
import type { Point } from './geometry';
import { eyeDistance, type Mesh } from './landmarks';
import { BACKDROP, edit, type Photo, render } from './photo';
import { Refusal } from './refusal';

const PREVIEW_SIDE = 384;
/** The detector also fits a face to one that is upside down, but is less sure of it than this. */
const SURELY_UPRIGHT = 0.85;
/** A smaller second face is a passer-by or a picture on the wall. */
const SECOND_FACE_SHARE = 0.5;

interface Sighting {
  /** Degrees that the preview was turned clockwise. */
  turn: number;
  face: Face;
  others: Face[];
}

async function bestSighting(human: Human, preview: Photo): Promise<Sighting | undefined> {
  let best: Sighting | undefined;
  for (const turn of [0, 180, 90, 270]) {
    const turned = turn ? await render(edit(preview).rotate(turn)) : preview;
    const [face, ...others] = await detectFaces(human, turned, { iris: false });
    if (!face || (best && face.confidence <= best.face.confidence)) continue;
    best = { turn, face, others };
    if (face.confidence >= SURELY_UPRIGHT) break;
  }
  return best;
}

/** A rough mesh of the photo's one face, whichever way up it is. */
export async function locateFace(human: Human, photo: Photo): Promise<Mesh> {
  const preview = await render(
    edit(photo).resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'contain', background: BACKDROP }),
  );
  const sighting = await bestSighting(human, preview);
  if (!sighting) throw new Refusal('no-face', 'No face was found in the photo.');

  const { turn, face, others } = sighting;
  if (others.some(({ mesh }) => eyeDistance(mesh) > SECOND_FACE_SHARE * eyeDistance(face.mesh))) {
    throw new Refusal('several', 'The photo shows more than one face.');
  }
  const whole = {
    middle: [photo.width / 2, photo.height / 2] satisfies Point,
    angle: (-turn * Math.PI) / 180,
    scale: Math.max(photo.width, photo.height) / PREVIEW_SIDE,
  };
  return toPhoto(face.mesh, whole, PREVIEW_SIDE);
}
