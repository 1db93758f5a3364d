import type { Pace } from '@/lib/pacer';

import type { Arrangement } from './arrange-preview';
import { loopSeconds } from './beat-grid';
import { toSamples } from './excerpt';
import { strokeSound } from './kit/stroke-sound';
import type { KitVoice } from './kit/voices';
import type { PlacedHit } from './place-hits';
import { addToLoop, fadedOut, inBlocks, peakInBlocks, saturate } from './samples';

const HI_HAT: readonly KitVoice[] = ['closedHat', 'openHat', 'pedalHat'];
/** By then a drum's later strokes hide it, and mixing it on would only cost time. */
const STROKES_THAT_HIDE = 4;
/** Strokes nearer than this are played together. */
const TOGETHER_SEC = 0.02;
const DAMPING = toSamples(0.012);
/** How far a drummer's strokes stray from the written loudness. */
const UNEVENNESS = 0.07;
const GOLDEN_RATIO = 0.618034;
/** A softer pattern is raised no further than one with this peak: brushes stay quieter than a rock beat. */
const FAINTEST_PEAK = 0.3;

/** How long a hit may ring. The hi-hat is one instrument, so closing it ends its open sound. */
function ringSeconds(hits: readonly PlacedHit[], index: number, lengthSec: number): number {
  const { voice, atSec } = hits[index];
  const isHiHat = HI_HAT.includes(voice);
  let strokesLeft = isHiHat ? 1 : STROKES_THAT_HIDE;
  for (let later = index + 1; later <= index + hits.length; later++) {
    const next = hits[later % hits.length];
    const gap = next.atSec - atSec + (later < hits.length ? 0 : lengthSec);
    const sameDrum = isHiHat ? HI_HAT.includes(next.voice) : next.voice === voice;
    if (sameDrum && gap > TOGETHER_SEC && --strokesLeft === 0) return gap;
  }
  return Infinity;
}

/** One turn of the loop, within full scale. What rings past its end sounds on at its start. */
export async function drumLoop({ grid, hits }: Arrangement, pace: Pace): Promise<Float32Array> {
  const lengthSec = loopSeconds(grid);
  const loop = new Float32Array(toSamples(lengthSec));
  const played: Partial<Record<KitVoice, number>> = {};
  for (const [index, { voice, velocity, atSec }] of hits.entries()) {
    const count = (played[voice] = (played[voice] ?? 0) + 1);
    const sound = strokeSound(voice, velocity, count);
    const gain = (velocity / 127) ** 1.5 * (1 - 2 * UNEVENNESS * ((count * GOLDEN_RATIO) % 1));
    const at = toSamples(atSec);
    const ring = Math.min(sound.length, toSamples(ringSeconds(hits, index, lengthSec)));
    addToLoop(loop, at, sound.subarray(0, ring), gain);
    addToLoop(loop, at + ring, fadedOut(sound.subarray(ring, ring + DAMPING)), gain);
    await pace();
  }
  const peak = Math.max(FAINTEST_PEAK, await peakInBlocks(loop, pace));
  await inBlocks(loop, pace, (block) => saturate(block, 1 / peak));
  return loop;
}
