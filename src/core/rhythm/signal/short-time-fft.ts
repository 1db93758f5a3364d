import FFT from 'fft.js';

import { clamp, zeros } from '@/lib/numbers';

import type { Subband } from './bands';

function applyWindow(frame: number[], window: number[], samples: Float32Array, from: number) {
  for (let i = 0, size = frame.length; i < size; i++) frame[i] = window[i] * samples[from + i];
}

/** Gives the band's spectrum around one of the song's samples, as re, im pairs that the next call overwrites. */
export function shortTimeFft({ samples, stride }: Subband, size: number): (centre: number) => number[] {
  const fft = new FFT(size);
  const hann = Array.from(
    { length: size },
    (_, i) => (2 - 2 * Math.cos((2 * Math.PI * i) / size)) / size / stride,
  );
  const frame = zeros(size);
  const spectrum = zeros(2 * size);
  return (centre) => {
    applyWindow(frame, hann, samples, clamp(centre / stride - size / 2, 0, samples.length - size) | 0);
    fft.realTransform(spectrum, frame);
    return spectrum;
  };
}
