import FFT from 'fft.js';

import { clamp, zeros } from '@/lib/numbers';

import type { Subband } from './filter-bank';

function applyWindow(frame: number[], window: number[], buffer: Float32Array, from: number, stride: number) {
  for (let i = 0, size = frame.length; i < size; i++, from += stride) frame[i] = window[i] * buffer[from];
}

/** Gives the band's spectrum around a buffer position, as re, im pairs that the next call overwrites. */
export function shortTimeFft(
  { buffer, offset, stride }: Subband,
  size: number,
): (centre: number) => number[] {
  const fft = new FFT(size);
  const hann = Array.from({ length: size }, (_, i) => (2 - 2 * Math.cos((2 * Math.PI * i) / size)) / size);
  const frame = zeros(size);
  const spectrum = zeros(2 * size);
  const span = size * stride;
  const lastStart = buffer.length - (buffer.length % stride) - span;
  return (centre) => {
    applyWindow(frame, hann, buffer, (offset + clamp(centre - span / 2, 0, lastStart)) | 0, stride);
    fft.realTransform(spectrum, frame);
    return spectrum;
  };
}
