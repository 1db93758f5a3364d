// The loops of `lib/numbers` meet every kind of array, and V8 then runs them ten times slower. A curve has
// thousands of frames, so these take nothing else.

export function momentsOf(curve: Float32Array): Readonly<Record<'mean' | 'rms' | 'peak', number>> {
  const count = curve.length;
  let total = 0;
  let squares = 0;
  let peak = -Infinity;
  for (let i = 0; i < count; i++) {
    const value = curve[i];
    total += value;
    squares += value * value;
    if (value > peak) peak = value;
  }
  return { mean: total / (count || 1), rms: Math.sqrt(squares / (count || 1)), peak };
}

export const meanOf = (curve: Float32Array): number => momentsOf(curve).mean;

/** Adds as much of a curve as `sum` has room for. */
export function addScaled(sum: Float32Array, curve: Float32Array, gain: number): void {
  for (let i = 0, count = sum.length; i < count; i++) sum[i] += gain * curve[i];
}

/** As `subarray` within the array's bounds, which on Hermes first allocates as much again. */
export const viewOf = (values: Float32Array, from: number, to: number): Float32Array =>
  new Float32Array(values.buffer, values.byteOffset + from * Float32Array.BYTES_PER_ELEMENT, to - from);
