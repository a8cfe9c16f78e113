import type { ScanResult } from '@apricate/rules';
import type { Human } from '@vladmandic/human';
import type { AgeModel } from './age';
import { multiply } from './colour';
import { writeComment } from './comment';
import { lightCorrection, readEyes } from './eyes';
import { decodePhoto, edit, type Photo, render } from './photo';
import { takePortrait } from './portrait';
import { requireMeasurable } from './quality';
import { Refusal } from './refusal';
import { toScores } from './scores';
import { readSkin } from './skin';
import { readTexture } from './texture';

/** Plain data, so that it can cross between threads. */
export type Outcome = { result: ScanResult } | Pick<Refusal, 'reason' | 'message'>;

/** Takes one photo at a time: the face models keep state between their steps. */
type Analyser = (file: Uint8Array) => Promise<Outcome>;

function toOutcome(error: unknown): Outcome {
  if (error instanceof Refusal) return { reason: error.reason, message: error.message };
  throw error;
}

export function createAnalyser(human: Human, estimateAge: AgeModel): Analyser {
  async function score(photo: Photo): Promise<Outcome> {
    const portrait = await takePortrait(human, photo);
    const eyes = readEyes(portrait);
    const skin = readSkin(portrait);
    requireMeasurable(portrait, eyes, skin);

    const correction = lightCorrection(eyes);
    const texture = await readTexture(portrait.crop, skin, correction);
    const scores = toScores(multiply(skin.colour, correction), texture, await estimateAge(portrait.crop));
    return { result: { ...scores, comment: writeComment(scores) } };
  }

  /** A selfie taken lying down is often saved on its side, with nothing in the file to say so. */
  async function scoreAnyWayUp(photo: Photo): Promise<Outcome> {
    const upright = await score(photo).catch(toOutcome);
    if ('result' in upright || upright.reason === 'several') return upright;
    for (const degrees of [90, 270, 180]) {
      const turned = await score(await render(edit(photo).rotate(degrees))).catch(toOutcome);
      if ('result' in turned || turned.reason === 'several') return turned;
    }
    return upright;
  }

  return (file) => decodePhoto(file).then(scoreAnyWayUp, toOutcome);
}
