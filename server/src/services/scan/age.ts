import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { reverse, sub, type Tensor, tensor4d, tidy } from '@tensorflow/tfjs-core';
import { sum } from 'd3-array';
import { edit, type Photo, render } from './photo';
import { modelFile, MODELS_URL } from './runtime';

// All that is particular to the age model is in this file. Its weights are published under Apache-2.0, but
// seem to have been trained on photos released for research only: see docs/skin-analysis.md.

/** Apparent age in years, from a face in the standard frame of `cropFace`. */
export type AgeModel = (crop: Photo) => Promise<number>;

const HEAD = { left: 36, top: 25, width: 440, height: 440 };
const INPUT_SIDE = 224;
const TRAINING_MEAN_BGR = [103.939, 116.779, 123.68];

/** Runs Human's `faceres` weights directly, since Human's own wrapper skips the steps they were trained with. */
export async function loadAgeModel(): Promise<AgeModel> {
  const model = await loadGraphModel(modelFile(new URL('faceres.json', MODELS_URL)));

  return async (crop) => {
    const { data } = await render(edit(crop).extract(HEAD).resize(INPUT_SIDE, INPUT_SIDE));
    return tidy(() => {
      const rgb = tensor4d(new Float32Array(data), [1, INPUT_SIDE, INPUT_SIDE, 3]);
      const chances = model.execute(sub(reverse(rgb, 3), TRAINING_MEAN_BGR), 'age_pred/Softmax') as Tensor;
      return sum(chances.dataSync(), (chance, years) => chance * years);
    });
  };
}
