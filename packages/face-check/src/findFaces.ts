import { covers, look, type Sighting } from './look';
import { between, type Steps } from './steps';
import type { Picture, View } from './view';

/** The longer side of the whole picture as the network sees it, which is the size that it was trained at. */
export const VIEW_PIXELS = 192;

/** What a face must score, as the mean of the looks at it. */
const FACE_SCORE = 0.6;
/** Above this a second look isn't needed, and below `HINT_SCORE` it would hardly ever lift the mean enough. */
const SURE_SCORE = 0.8;
const HINT_SCORE = 0.25;
/** Bounds the time that a busy picture takes. Each costs a quarter of a square first look. */
const MAX_CLOSE_LOOKS = 4;
const FIRST_LOOK_SHARE = 0.8;

function wholeView({ width, height }: Picture): View {
  const scale = Math.max(width, height) / VIEW_PIXELS;
  const fit = (side: number): number => 32 * Math.max(1, Math.ceil(Math.round(side / scale) / 32));
  return { x: width / 2, y: height / 2, width: fit(width), height: fit(height), scale, angle: 0 };
}

/** Upright, centred and 32 pixels wide: a face scores higher like this, and most other things don't. */
function closeView({ x, y, size, angle }: Sighting): View {
  return { x, y, width: 96, height: 96, scale: size / 32, angle };
}

function* holdsUp(picture: Picture, sighting: Sighting): Steps<boolean> {
  const closer = yield* look(picture, closeView(sighting), 2 * FACE_SCORE - sighting.score);
  return closer.some((again) => covers(sighting, again));
}

/** Looks at the whole picture, and then closely at whatever left it unsure. */
export function* findFaces(picture: Picture): Steps<Sighting[]> {
  const sightings = yield* between(0, FIRST_LOOK_SHARE, look(picture, wholeView(picture), HINT_SCORE));
  const faces = sightings.filter(({ score }) => score >= SURE_SCORE);
  const unsure = sightings.slice(faces.length);
  const closeLooks = Math.min(unsure.length, MAX_CLOSE_LOOKS);
  const shareAfter = (looks: number): number =>
    FIRST_LOOK_SHARE + ((1 - FIRST_LOOK_SHARE) * looks) / closeLooks;
  for (const [index, sighting] of unsure.entries()) {
    if (faces.some((face) => covers(sighting, face))) continue;
    const isFace =
      index < closeLooks
        ? yield* between(shareAfter(index), shareAfter(index + 1), holdsUp(picture, sighting))
        : sighting.score >= FACE_SCORE;
    if (isFace) faces.push(sighting);
  }
  return faces;
}
