import { depthwise } from './layers/depthwise';
import { enlarge } from './layers/enlarge';
import { patches } from './layers/patches';
import { pointwise } from './layers/pointwise';
import { filtersOf, type Layer, type Model } from './model';
import packed from './model.generated.json';
import { between, type Steps } from './steps';
import type { Tensor } from './tensor';

export const MODEL = packed as Model;

function runLayer(layer: Layer, results: Tensor[]): Steps<Tensor> {
  const input = results[layer.input];
  switch (layer.kind) {
    case 'patches':
      return patches(input);
    case 'depthwise':
      return depthwise(input, filtersOf(layer.matrix), layer.stride);
    case 'pointwise': {
      const shortcut = layer.shortcut === undefined ? undefined : results[layer.shortcut];
      return pointwise(input, filtersOf(layer.matrix), layer.relu, shortcut);
    }
    case 'enlarge':
      return enlarge(input, results[layer.shortcut]);
  }
}

export function* runLayers(layers: Layer[], input: Tensor): Steps<Tensor> {
  const results = [input];
  for (let done = 0; done < layers.length; done++) {
    const steps = runLayer(layers[done], results);
    results.push(yield* between(done / layers.length, (done + 1) / layers.length, steps));
  }
  return results[layers.length];
}
