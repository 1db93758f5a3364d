import FFT from 'fft.js';

import { memoize } from '@/lib/memoize';
import { clamp } from '@/lib/numbers';

import type { Subband } from './bands';
import { viewOf } from './curve';

/**
 * Parts the even samples' spectrum from the odd ones', and joins them, for a bin and its mirror image at once.
 * A Hann window is then twice a bin less its two neighbours, which spares a pass over the samples.
 */
function toPowers(paired: Float64Array, turns: Float64Array, scale: number, powers: Float64Array) {
  const size = paired.length;
  let re = 2 * (paired[0] + paired[1]);
  let im = 0;
  let mirrorRe = 2 * (paired[0] - paired[1]);
  let mirrorIm = 0;
  // How far each stands above the bin before it.
  let riseRe = 0;
  let riseIm = 0;
  let mirrorRiseRe = 0;
  let mirrorRiseIm = 0;
  for (let bin = 0, mirror = size >> 1, at = 2; bin <= mirror; bin++, mirror--, at += 2) {
    const lowRe = paired[at];
    const lowIm = paired[at + 1];
    const highRe = paired[size - at];
    const highIm = paired[size - at + 1];
    const cos = turns[at];
    const sin = turns[at + 1];
    const evenRe = lowRe + highRe;
    const evenIm = lowIm - highIm;
    const sumIm = lowIm + highIm;
    const gapRe = highRe - lowRe;
    const oddRe = cos * sumIm + sin * gapRe;
    const oddIm = cos * gapRe - sin * sumIm;

    let nextRe = evenRe + oddRe;
    let nextIm = evenIm + oddIm;
    let bendRe = riseRe - (riseRe = nextRe - re);
    let bendIm = riseIm - (riseIm = nextIm - im);
    powers[bin] = scale * (bendRe * bendRe + bendIm * bendIm);
    re = nextRe;
    im = nextIm;

    nextRe = evenRe - oddRe;
    nextIm = evenIm - oddIm;
    bendRe = mirrorRiseRe - (mirrorRiseRe = nextRe - mirrorRe);
    bendIm = mirrorRiseIm - (mirrorRiseIm = nextIm - mirrorIm);
    powers[mirror] = scale * (bendRe * bendRe + bendIm * bendIm);
    mirrorRe = nextRe;
    mirrorIm = nextIm;
  }
}

const workspaceOf = memoize((size: number) => ({
  size,
  fft: new FFT(size / 2),
  turns: new Float64Array(size).map((_, i) => (i % 2 ? Math.sin : Math.cos)((2 * Math.PI * (i >> 1)) / size)),
  paired: new Float64Array(size),
  powers: new Float64Array(size / 2 + 1),
}));

function transform(
  { size, fft, turns, paired, powers }: ReturnType<typeof workspaceOf>,
  samples: Float32Array,
  from: number,
  scale: number,
) {
  fft.transform(paired, viewOf(samples, from, from + size));
  toPowers(paired, turns, scale, powers);
  return powers;
}

/**
 * Gives the power in each bin but the first, around one of the song's samples. Any next call overwrites it.
 * Real samples are read in place as half as many complex ones, which fft.js transforms a third faster.
 */
export function shortTimeFft({ samples, stride }: Subband, size: number): (centre: number) => Float64Array {
  const workspace = workspaceOf(size);
  const [scale, latest] = [(2 * size * stride) ** -2, samples.length - size];
  return (centre) => transform(workspace, samples, clamp(centre / stride - size / 2, 0, latest) | 0, scale);
}
