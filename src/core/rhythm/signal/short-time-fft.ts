import FFT from 'fft.js';

import { clamp, zeros } from '@/lib/numbers';

import type { Subband } from './bands';

function applyWindow(frame: number[], window: number[], samples: Float32Array, from: number) {
  for (let i = 0, size = frame.length; i < size; i += 2, from += 2) {
    frame[i] = window[i] * samples[from];
    frame[i + 1] = window[i + 1] * samples[from + 1];
  }
}

/** Parts the even samples' spectrum from the odd ones', and joins them, for a bin and its mirror image at once. */
function toPowers(paired: number[], turns: number[], powers: number[]) {
  const size = paired.length;
  for (let bin = 1, at = 2, mirror = size - 2; at <= mirror; bin++, at += 2, mirror -= 2) {
    const re = paired[at];
    const im = paired[at + 1];
    const mirrorRe = paired[mirror];
    const mirrorIm = paired[mirror + 1];
    const cos = turns[at];
    const sin = turns[at + 1];
    const evenRe = re + mirrorRe;
    const evenIm = im - mirrorIm;
    const oddRe = cos * (im + mirrorIm) - sin * (re - mirrorRe);
    const oddIm = cos * (mirrorRe - re) - sin * (im + mirrorIm);
    const even = evenRe * evenRe + evenIm * evenIm + oddRe * oddRe + oddIm * oddIm;
    const shared = 2 * (evenRe * oddRe + evenIm * oddIm);
    powers[bin] = even + shared;
    powers[mirror >> 1] = even - shared;
  }
}

/**
 * Gives the power in each bin but the first, around one of the song's samples. The next call overwrites it.
 * Real samples are read as half as many complex ones, which fft.js transforms a third faster.
 */
export function shortTimeFft({ samples, stride }: Subband, size: number): (centre: number) => number[] {
  const fft = new FFT(size / 2);
  const angleAt = (i: number) => (2 * Math.PI * i) / size;
  const hann = zeros(size).map((_, i) => (1 - Math.cos(angleAt(i))) / size / stride);
  const turns = zeros(size).map((_, i) => (i % 2 ? Math.sin : Math.cos)(angleAt(i >> 1)));
  const [frame, paired, powers] = [zeros(size), zeros(size), zeros(size / 2)];
  return (centre) => {
    applyWindow(frame, hann, samples, clamp(centre / stride - size / 2, 0, samples.length - size) | 0);
    fft.transform(paired, frame);
    toPowers(paired, turns, powers);
    return powers;
  };
}
