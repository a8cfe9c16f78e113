import type { Human } from '@vladmandic/human';
import { polygonContains, polygonHull } from 'd3-polygon';
import { CROP_SIDE, cropFace, frameFace, toPhoto } from '../../src/services/scan/align';
import { detectFaces } from '../../src/services/scan/detect';
import type { Point } from '../../src/services/scan/geometry';
import { EYES, pick } from '../../src/services/scan/landmarks';
import { locateFace } from '../../src/services/scan/locate';
import type { Photo } from '../../src/services/scan/photo';
import { pointsInside } from '../../src/services/scan/pixels';

/** Every pixel of the face but the eyes. */
export async function faceSkin(human: Human, photo: Photo): Promise<Point[]> {
  const rough = await locateFace(human, photo);
  const frame = frameFace(rough);
  const [close] = await detectFaces(human, await cropFace(photo, frame), { iris: true });
  const mesh = close ? toPhoto(close.mesh, frame, CROP_SIDE) : rough;
  const eyes = EYES.map(({ outline }) => pick(mesh, outline));
  return pointsInside(polygonHull(mesh) ?? []).filter(
    (point) => !eyes.some((eye) => polygonContains(eye, point)),
  );
}
