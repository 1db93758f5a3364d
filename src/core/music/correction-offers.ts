import { applyCorrection } from './apply-correction';
import type { Correction } from './correction';
import { isPlayable, type CorrectionStep } from './correction-steps';
import { beatBpm, type SongTempo } from './pedal-tempo';
import type { Rhythm } from './rhythm';
import { isCrossLevel, nearestOctave } from './tempo-levels';
import { isCompound } from './time-signature';

/** Under this confidence the other answer is worth offering. */
export const LOW_CONFIDENCE = 60;

/** The first engine gave a bare number. One that cuts across a compound beat counts quarter notes. */
function alternativeOf({ alternative, alternativeBpm, ...heard }: Rhythm): SongTempo | null {
  if (alternative !== undefined || alternativeBpm === null) return alternative ?? null;
  const { beatUnit, timeSig } = heard;
  const inSameMeter = { bpm: alternativeBpm, beatUnit, timeSig };
  if (!isCompound(timeSig) || !isCrossLevel(alternativeBpm / heard.bpm)) return inSameMeter;
  return { bpm: beatBpm(inSameMeter), beatUnit: 'quarter', timeSig: timeSig === '6/8' ? '3/4' : '4/4' };
}

function otherTempo(detected: Rhythm, shown: Rhythm): CorrectionStep | null {
  const tempo = alternativeOf(detected);
  if (tempo === null) return null;
  if (shown.timeSig === detected.timeSig) return { tempo };
  // Once the player has settled the meter, only half or double is still open.
  const scale = tempo.timeSig === detected.timeSig ? nearestOctave(beatBpm(tempo) / beatBpm(detected)) : null;
  return scale !== null && scale !== 1 && isPlayable(shown.bpm * scale) ? { scale } : null;
}

function otherFeel({ feel, groove, timeSig }: Rhythm): CorrectionStep | null {
  if (feel === 'swing') return { swingUnit: null };
  // Doubt about swing in 6/8 is doubt about the meter.
  return isCompound(timeSig) ? null : { swingUnit: groove };
}

/** One step for each answer that the analysis doubts. */
export function likelyAlternatives(detected: Rhythm, correction: Correction | null): CorrectionStep[] {
  const shown = applyCorrection(detected, correction);
  const doubts: [confidence: number, step: CorrectionStep | null][] = [
    [shown.bpmConfidence, otherTempo(detected, shown)],
    [shown.meterConfidence, { timeSig: shown.alternativeTimeSig }],
    [shown.grooveConfidence, { groove: shown.groove === 'eighth' ? 'sixteenth' : 'eighth' }],
    [shown.feelConfidence, otherFeel(shown)],
  ];
  return doubts.flatMap(([confidence, step]) => (step && confidence < LOW_CONFIDENCE ? [step] : []));
}
