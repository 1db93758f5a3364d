import { applyCorrection } from './apply-correction';
import { correctionSchema, type Correction } from './correction';
import { beatBpm } from './pedal-tempo';
import type { Rhythm } from './rhythm';
import { readTimeSig } from './time-signature';

/** Under this confidence the other answer is worth offering. */
export const LOW_CONFIDENCE = 60;

const SAME_BPM = 0.06;

/** Adds one change, and keeps only what differs from what the song would be without it. */
export function amendCorrection(
  detected: Rhythm,
  correction: Correction | null,
  change: Correction,
): Correction | null {
  const { timeSig, beatBpm: beat, groove, feel } = { ...correction, ...change };
  let kept: Correction = {};
  const soFar = () => applyCorrection(detected, kept);
  if (timeSig && timeSig !== detected.timeSig) kept = { timeSig };
  if (beat && Math.abs(beat - beatBpm(soFar())) > SAME_BPM) kept = { ...kept, beatBpm: beat };
  if (groove && groove !== soFar().groove) kept = { ...kept, groove };
  if (feel && feel !== soFar().feel) kept = { ...kept, feel };
  return Object.keys(kept).length > 0 ? kept : null;
}

/** The change that multiplies the shown tempo, or null where the pedal could not play it. */
export function scaledTempo(shown: Rhythm, factor: number): Correction | null {
  return correctionSchema.safeParse({ beatBpm: beatBpm(shown) * factor }).data ?? null;
}

/** One change for each answer that the analysis doubts. */
export function likelyAlternatives(shown: Rhythm): Correction[] {
  // Doubt about swing in 6/8 is doubt about the meter.
  const canSwing = readTimeSig(shown.timeSig).family !== 'compound';
  const doubts: [confidence: number, change: Correction | null][] = [
    [
      shown.bpmConfidence,
      shown.alternativeBpm === null ? null : scaledTempo(shown, shown.alternativeBpm / shown.bpm),
    ],
    [shown.meterConfidence, { timeSig: shown.alternativeTimeSig }],
    [shown.grooveConfidence, { groove: shown.groove === 'eighth' ? 'sixteenth' : 'eighth' }],
    [
      shown.feelConfidence,
      shown.feel === 'swing' ? { feel: 'straight' } : canSwing ? { feel: 'swing' } : null,
    ],
  ];
  return doubts.flatMap(([confidence, change]) => (change && confidence < LOW_CONFIDENCE ? [change] : []));
}
