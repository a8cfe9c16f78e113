import type { ScanResult } from '@apricate/rules';
import type { Human } from '@vladmandic/human';
import type { AgeModel } from './age';
import { multiply } from './colour';
import { writeComment } from './comment';
import { lightCorrection, readEyes } from './eyes';
import { decodePhoto } from './photo';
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

export function createAnalyser(human: Human, estimateAge: AgeModel): Analyser {
  async function analyse(file: Uint8Array): Promise<ScanResult> {
    const portrait = await takePortrait(human, await decodePhoto(file));
    const eyes = readEyes(portrait);
    const skin = readSkin(portrait);
    await requireMeasurable(portrait, eyes, skin);

    const correction = lightCorrection(eyes);
    const texture = await readTexture(portrait.crop, skin.points, correction);
    const scores = toScores(multiply(skin.colour, correction), texture, await estimateAge(portrait.crop));
    return { ...scores, comment: writeComment(scores) };
  }

  return async (file) => {
    try {
      return { result: await analyse(file) };
    } catch (error) {
      if (error instanceof Refusal) return { reason: error.reason, message: error.message };
      throw error;
    }
  };
}
