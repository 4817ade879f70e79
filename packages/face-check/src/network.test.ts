import { expect, test } from 'vitest';
import { MODEL, runLayers } from './network';
import { runInSlices } from './steps';

/** What TensorFlow.js 4.22 answers for the same waves with the published model. */
const REFERENCE = [
  { cell: 0, corner: 0, logit: -10.5392, width: 8.4787 },
  { cell: 23, corner: 1, logit: -9.9589, width: 20.3085 },
  { cell: 179, corner: 2, logit: -4.3114, width: 16.7164 },
  { cell: 575, corner: 3, logit: -35.8123, width: 33.2395 },
];

test('the packed model answers as the published one does', async () => {
  const planes = [29, 30, 31].map((period) =>
    Float32Array.from({ length: 192 * 192 }, (_, i) => Math.sin(i / period)),
  );
  const features = await runInSlices(runLayers(MODEL.features, { width: 192, height: 192, planes }), {});
  const scores = await runInSlices(runLayers(MODEL.scores, features), {});
  const shapes = await runInSlices(runLayers(MODEL.shapes, features), {});

  for (const { cell, corner, logit, width } of REFERENCE) {
    expect(scores.planes[corner][cell]).toBeCloseTo(logit, 3);
    expect(shapes.planes[corner * 16 + 2][cell]).toBeCloseTo(width, 3);
  }
});
