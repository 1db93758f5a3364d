import FFT from 'fft.js';

import type { Subband } from './filter-bank';
import { zeros } from './numbers';

/** Gives the band's spectrum around a buffer position, as re, im pairs that the next call overwrites. */
export function shortTimeFft(
  { buffer, offset, stride }: Subband,
  size: number,
): (centre: number) => number[] {
  const fft = new FFT(size);
  const hann = Array.from({ length: size }, (_, i) => (2 - 2 * Math.cos((2 * Math.PI * i) / size)) / size);
  const frame = zeros(size);
  const spectrum = zeros(2 * size);
  return (centre) => {
    const span = size * stride;
    let position =
      offset + Math.max(0, Math.min(centre - span / 2, buffer.length - (buffer.length % stride) - span));
    for (let i = 0; i < size; i++, position += stride) frame[i] = hann[i] * buffer[position];
    fft.realTransform(spectrum, frame);
    return spectrum;
  };
}
