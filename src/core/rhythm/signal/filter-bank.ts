/** Every `stride`-th sample of a shared buffer, from `offset`: one band at its own, lower rate. */
export interface Subband {
  readonly buffer: Float32Array;
  readonly offset: number;
  readonly stride: number;
}

/** A fifth-order Butterworth made of two all-pass sections, which gives both halves at once. */
function filterInPlace(buffer: Float32Array, offset: number, stride: number) {
  const step = 2 * stride;
  const end = buffer.length - stride;
  let lastLate = 0;
  let lastEarly = 0;
  let lateOut = 0;
  let earlyOut = 0;
  for (let i = offset; i < end; i += step) {
    // Digital silence would decay into slow denormal numbers, and one NaN would spoil the rest.
    const early = buffer[i] || 1e-18;
    const late = buffer[i + stride] || 1e-18;
    lateOut = 0.10557281 * (late - lateOut) + lastLate;
    earlyOut = 0.52786405 * (early - earlyOut) + lastEarly;
    lastLate = late;
    lastEarly = early;
    buffer[i] = 0.5 * (lateOut + earlyOut);
    buffer[i + stride] = 0.5 * (lateOut - earlyOut);
  }
}

/** Splits a band into halves at half its rate, in place. The upper half comes out with its spectrum mirrored. */
export function splitBand({ buffer, offset, stride }: Subband): [lower: Subband, upper: Subband] {
  filterInPlace(buffer, offset, stride);
  return [
    { buffer, offset, stride: 2 * stride },
    { buffer, offset: offset + stride, stride: 2 * stride },
  ];
}
