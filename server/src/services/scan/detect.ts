import { tensor3d } from '@tensorflow/tfjs-core';
import type { FaceResult, Human } from '@vladmandic/human';
import { sort } from 'd3-array';
import { eyeDistance, type Mesh } from './landmarks';
import type { Photo } from './photo';

export interface Face {
  mesh: Mesh;
  /** How sure the detector is, from 0 to 1. */
  confidence: number;
  /** Degrees away from facing the camera. */
  yaw: number;
  pitch: number;
}

/** The detector takes animals and patterns for faces; the mesh model seldom agrees. */
const MIN_MESH_SCORE = 0.9;

const degrees = (radians = 0): number => (radians * 180) / Math.PI;

function toFace({ mesh, boxScore, rotation }: FaceResult): Face {
  return {
    // Human truncates coordinates, which loses half a pixel on average.
    mesh: mesh.map(([x, y]) => [x + 0.5, y + 0.5]),
    confidence: boxScore,
    yaw: degrees(rotation?.angle.yaw),
    pitch: degrees(rotation?.angle.pitch),
  };
}

/** The faces in a square picture, largest first. The detector would stretch any other shape. */
export async function detectFaces(human: Human, square: Photo, options: { iris: boolean }): Promise<Face[]> {
  const input = tensor3d(new Float32Array(square.data), [square.height, square.width, 3]);
  try {
    const { face } = await human.detect(input, { face: { iris: { enabled: options.iris } } });
    const faces = face.filter(({ faceScore }) => faceScore >= MIN_MESH_SCORE).map(toFace);
    return sort(faces, ({ mesh }) => -eyeDistance(mesh));
  } finally {
    input.dispose();
  }
}
