import { centre, distance, type Point, step } from './geometry';
import { eyeCentres, type Mesh } from './landmarks';
import { BACKDROP, edit, type Photo, render } from './photo';

/** Every face is measured at this size, where a pixel is about 0.45 mm of skin. */
const EYE_DISTANCE = 140;
export const CROP_SIDE = 512;
/** How far above the middle of the crop the eyes sit. */
const EYES_RAISED = 50;

/** Where a crop lies in the photo: its middle, its tilt in radians, and photo pixels per crop pixel. */
interface Frame {
  middle: Point;
  angle: number;
  scale: number;
}

export function frameFace(mesh: Mesh): Frame {
  const [left, right] = eyeCentres(mesh);
  const angle = Math.atan2(right[1] - left[1], right[0] - left[0]);
  const scale = distance(left, right) / EYE_DISTANCE;
  return { middle: step(centre([left, right]), [0, EYES_RAISED * scale], angle), angle, scale };
}

/** Takes a mesh found in a framed square of `side` pixels back to the photo's own coordinates. */
export function toPhoto(mesh: Mesh, { middle, angle, scale }: Frame, side: number): Mesh {
  return mesh.map(([x, y]) => step(middle, [(x - side / 2) * scale, (y - side / 2) * scale], angle));
}

function cutSquare(photo: Photo, [x, y]: Point, side: number): Promise<Photo> {
  const [left, top] = [Math.round(x - side / 2), Math.round(y - side / 2)];
  const overhang = {
    left: Math.max(0, -left),
    top: Math.max(0, -top),
    right: Math.max(0, left + side - photo.width),
    bottom: Math.max(0, top + side - photo.height),
  };
  return render(
    edit(photo)
      .extract({
        left: left + overhang.left,
        top: top + overhang.top,
        width: side - overhang.left - overhang.right,
        height: side - overhang.top - overhang.bottom,
      })
      .extend({ ...overhang, background: BACKDROP }),
  );
}

/** The face with its eyes level and always in the same place. The frame's middle must be in the photo. */
export async function cropFace(photo: Photo, { middle, angle, scale }: Frame): Promise<Photo> {
  const growth = Math.abs(Math.cos(angle)) + Math.abs(Math.sin(angle));
  const side = Math.ceil(CROP_SIDE * growth) + 2;
  const square = await cutSquare(photo, middle, Math.round(side * scale));
  const scaled = await render(edit(square).resize(side, side));
  const margin = Math.floor((side * growth - CROP_SIDE) / 2);
  return render(
    edit(scaled)
      .rotate((-angle * 180) / Math.PI, { background: BACKDROP })
      .extract({ left: margin, top: margin, width: CROP_SIDE, height: CROP_SIDE }),
  );
}
