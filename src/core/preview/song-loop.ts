import type { Pace } from '@/lib/pacer';

import { FULL_SCALE, LEAD_IN, toSamples, type Excerpt } from './excerpt';
import { inBlocks, writeScaled } from './samples';

/** A dense master is turned down to this, so that the drums are heard over every song alike. */
const LOUDEST_RMS = 0.16;

/** The excerpt's first `lengthSec`, ending in what led up to its start, so that it loops without a click. */
export async function songLoop({ pcm, rms }: Excerpt, lengthSec: number, pace: Pace): Promise<Float32Array> {
  const loop = new Float32Array(toSamples(lengthSec));
  const gain = Math.min(1, LOUDEST_RMS / rms) / FULL_SCALE;
  await inBlocks(loop, pace, (block, at) => writeScaled(block, 0, pcm.subarray(LEAD_IN + at), gain));
  for (let i = 0, at = loop.length - LEAD_IN; i < LEAD_IN; i++, at++) {
    loop[at] += ((pcm[i] * gain - loop[at]) * (i + 1)) / LEAD_IN;
  }
  return loop;
}
