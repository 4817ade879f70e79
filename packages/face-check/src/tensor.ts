/** A picture with any number of channels. Each channel is a plane of its own, row after row. */
export interface Tensor {
  width: number;
  height: number;
  planes: Float32Array[];
}

export function cropSquare({ width, planes }: Tensor, left: number, top: number, side: number): Tensor {
  const cropPlane = (plane: Float32Array): Float32Array => {
    const out = new Float32Array(side * side);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) out[y * side + x] = plane[(top + y) * width + left + x];
    }
    return out;
  };
  return { width: side, height: side, planes: planes.map(cropPlane) };
}
