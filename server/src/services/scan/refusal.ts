import type { ScanRefusal } from '@apricate/rules';

/** Thrown by any step of the analysis that finds the photo unfit to measure. */
export class Refusal extends Error {
  constructor(
    readonly reason: ScanRefusal | 'too-large',
    message: string,
  ) {
    super(message);
  }
}
