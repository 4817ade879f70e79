import { MODEL, runLayers } from './network';
import { between, type Steps } from './steps';
import { cropSquare, type Tensor } from './tensor';
import { render, toPicture, type Picture, type Point, type View } from './view';

/** Something that may be a face, by its centre in the picture. */
export interface Sighting extends Point {
  size: number;
  /** The slope of the line between the eyes, clockwise, in radians. */
  angle: number;
  /** How sure the network is, from 0 to 1. */
  score: number;
}

/** The network answers on a grid of cells, each with an anchor in its four corners. */
interface Anchor extends Point {
  column: number;
  row: number;
  corner: number;
  score: number;
}

const ANCHOR_SPACING = 4;
const NUMBERS_PER_SHAPE = 16;

function likelyAnchors({ width, planes }: Tensor, least: number): Anchor[] {
  const anchors: Anchor[] = [];
  planes.forEach((plane, corner) =>
    plane.forEach((logit, cell) => {
      const score = 1 / (1 + Math.exp(-logit));
      if (score < least) return;
      const column = cell % width;
      const row = Math.floor(cell / width);
      const x = (2 * column + (corner % 2) + 0.5) * ANCHOR_SPACING;
      const y = (2 * row + (corner >> 1) + 0.5) * ANCHOR_SPACING;
      anchors.push({ x, y, column, row, corner, score });
    }),
  );
  return anchors.sort((a, b) => b.score - a.score);
}

/** Works out one anchor's shape from the 4×4 features around it, which spares the other thousands. */
function* sightingAt(anchor: Anchor, features: Tensor, view: View): Steps<Sighting> {
  const left = Math.max(anchor.column - 1, 0);
  const top = Math.max(anchor.row - 1, 0);
  const shapes = yield* runLayers(MODEL.shapes, cropSquare(features, 2 * left, 2 * top, 4));
  const [dx, dy, width, height, rightEyeX, rightEyeY, leftEyeX, leftEyeY] = shapes.planes
    .slice(anchor.corner * NUMBERS_PER_SHAPE)
    .map((plane) => plane[(anchor.row - top) * shapes.width + anchor.column - left]);
  return {
    ...toPicture(view, anchor.x + dx, anchor.y + dy),
    size: Math.max(width, height) * view.scale,
    angle: view.angle + Math.atan2(leftEyeY - rightEyeY, leftEyeX - rightEyeX),
    score: anchor.score,
  };
}

export function covers(face: Sighting, { x, y }: Point): boolean {
  return Math.hypot(face.x - x, face.y - y) < face.size / 2;
}

/** Runs the network over a view. Gives each thing that scores at least `least` once, the surest first. */
export function* look(picture: Picture, view: View, least: number): Steps<Sighting[]> {
  const features = yield* runLayers(MODEL.features, render(picture, view));
  const scores = yield* between(1, 1, runLayers(MODEL.scores, features));
  const sightings: Sighting[] = [];
  const isNew = (point: Point): boolean => !sightings.some((surer) => covers(surer, point));
  for (const anchor of likelyAnchors(scores, least)) {
    if (!isNew(toPicture(view, anchor.x, anchor.y))) continue;
    const sighting = yield* between(1, 1, sightingAt(anchor, features, view));
    if (isNew(sighting)) sightings.push(sighting);
  }
  return sightings;
}
