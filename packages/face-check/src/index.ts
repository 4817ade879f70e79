import { toByteArray } from 'base64-js';
import { decode } from 'jpeg-js';
import { findFaces, VIEW_PIXELS } from './findFaces';
import { between, runInSlices, type Pacing, type Steps } from './steps';

/** The copy of a photo to check: its longer side, and its JPEG quality. A larger one is only slower. */
export const CHECK_COPY = { pixels: 2 * VIEW_PIXELS, quality: 0.85 } as const;

const DECODING_SHARE = 0.1;

function* count(jpegBase64: string): Steps<number> {
  const picture = decode(toByteArray(jpegBase64), {
    useTArray: true,
    formatAsRGBA: false,
    maxResolutionInMP: 1,
  });
  yield DECODING_SHARE;
  const faces = yield* between(DECODING_SHARE, 1, findFaces(picture));
  return faces.length;
}

/** Counts the faces in an upright JPEG. Rejects what is not a JPEG, or is over a megapixel. */
export function countFaces(jpegBase64: string, pacing: Pacing = {}): Promise<number> {
  return runInSlices(count(jpegBase64), pacing);
}
