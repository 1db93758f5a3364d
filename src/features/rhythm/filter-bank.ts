/** Every `stride`-th sample of a shared buffer, from `offset`: one band at its own, lower rate. */
export interface Subband {
  readonly buffer: Float32Array;
  readonly offset: number;
  readonly stride: number;
}

/**
 * Splits a band into halves at half its rate, in place, with a fifth-order Butterworth made of two
 * all-pass sections. The upper half comes out with its spectrum mirrored.
 */
export function splitBand({ buffer, offset, stride }: Subband): [lower: Subband, upper: Subband] {
  const step = 2 * stride;
  const end = buffer.length - stride;
  let lastLate = 0;
  let lastEarly = 0;
  let lateOut = 0;
  let earlyOut = 0;
  for (let i = offset; i < end; i += step) {
    // The tiny offset keeps digital silence from decaying into slow denormal numbers.
    const early = buffer[i] + 1e-18;
    const late = buffer[i + stride] + 1e-18;
    lateOut = 0.10557281 * (late - lateOut) + lastLate;
    earlyOut = 0.52786405 * (early - earlyOut) + lastEarly;
    lastLate = late;
    lastEarly = early;
    buffer[i] = 0.5 * (lateOut + earlyOut);
    buffer[i + stride] = 0.5 * (lateOut - earlyOut);
  }
  return [
    { buffer, offset, stride: step },
    { buffer, offset: offset + stride, stride: step },
  ];
}
