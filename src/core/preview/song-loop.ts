import { FULL_SCALE, LEAD_IN, toSamples, type Excerpt } from './excerpt';
import { writeScaled } from './samples';

/** A dense master is turned down to this, so that the drums are heard over every song alike. */
const LOUDEST_RMS = 0.16;

/** The excerpt's first `lengthSec`, ending in what led up to its start, so that it loops without a click. */
export function songLoop({ pcm, rms }: Excerpt, lengthSec: number): Float32Array {
  const loop = new Float32Array(toSamples(lengthSec));
  const gain = Math.min(1, LOUDEST_RMS / rms) / FULL_SCALE;
  writeScaled(loop, 0, pcm.subarray(LEAD_IN), gain);
  for (let i = 0, at = loop.length - LEAD_IN; i < LEAD_IN; i++, at++) {
    loop[at] += ((pcm[i] * gain - loop[at]) * (i + 1)) / LEAD_IN;
  }
  return loop;
}
