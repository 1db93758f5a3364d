import { applyCorrection } from './apply-correction';
import type { Correction } from './correction';
import { detectedCount, shownCount, statedCount } from './correction-count';
import { amendCorrection, countAsCorrection, shiftInBar, tidyCorrection } from './correction-steps';
import { beatBpm, type SongTempo } from './pedal-tempo';
import type { Rhythm } from './rhythm';

/** Two measurements of one tempo lie within this share of each other. */
const SAME_TEMPO = 0.02;

/** The same moment of the recording, counted from the fresh analysis' bar lines. */
function carryShift(shift: number | undefined, before: Rhythm, shown: Rhythm, fresh: Rhythm) {
  const sections = before.drumPart?.sections ?? [];
  const barLine = (sections.find(({ loop }) => loop !== null) ?? sections[0])?.fromSec;
  if (shift === undefined || barLine === undefined || !fresh.drumPart) return undefined;
  const [nearest = 0] = fresh.drumPart.sections
    .map(({ fromSec }) => barLine - fromSec)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  const halfBeats = Math.round((2 * nearest * beatBpm(shown)) / 60);
  return shiftInBar(shift + halfBeats / 2, shown.timeSig) || undefined;
}

/** What the player settled over one analysis, said of another. */
export function carryCorrection(before: Rhythm, correction: Correction, fresh: Rhythm): Correction | null {
  const shown = applyCorrection(before, correction);
  const count = shownCount(before, correction);
  const heard = detectedCount(fresh, count.timeSig);
  // Whoever corrected the meter has accepted the tempo that came with it.
  const keepsTempo = correction.beatBpm || Math.abs(heard.beatBpm / count.beatBpm - 1) > SAME_TEMPO;
  const statesCount = correction.beatBpm || correction.timeSig;
  return tidyCorrection({
    ...(statesCount ? countAsCorrection(fresh, keepsTempo ? count : heard) : {}),
    groove: correction.groove,
    feel: correction.feel,
    swingUnit: correction.swingUnit ?? (correction.feel && shown.swingUnit) ?? undefined,
    downbeatShift: carryShift(correction.downbeatShift, before, shown, fresh),
  });
}

/** What the player stated of a song without a file, as a correction of its first analysis. */
export function correctionToward(
  stated: SongTempo & Pick<Rhythm, 'groove' | 'swingUnit'>,
  fresh: Rhythm,
): Correction | null {
  const counted = countAsCorrection(fresh, statedCount(fresh, stated));
  const grooved = amendCorrection(fresh, counted, { groove: stated.groove });
  return amendCorrection(fresh, grooved, { swingUnit: stated.swingUnit });
}
