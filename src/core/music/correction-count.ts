import { applyCorrection, foldBeat } from './apply-correction';
import type { Correction } from './correction';
import { beatBpm, beatsPerBeat, PEDAL_MIN_BPM, type SongTempo } from './pedal-tempo';
import type { BeatUnit, Rhythm, SongTimeSig } from './rhythm';
import { isCrossLevel, nearestOctave, SAME_LEVEL_IN_THREES } from './tempo-levels';
import { isCompound, QUARTERS_PER_DOTTED_QUARTER, readTimeSig, type MeterFamily } from './time-signature';

/** A tempo and its meter, which are only ever changed together. */
export interface Count {
  readonly beatBpm: number;
  readonly timeSig: SongTimeSig;
  readonly beatUnit?: BeatUnit;
  readonly countedIn: MeterFamily;
}

const familyOf = (timeSig: string) => readTimeSig(timeSig).family;
const isOctave = (ratio: number) => nearestOctave(ratio, SAME_LEVEL_IN_THREES) !== null;
const isSame = (ratio: number) => nearestOctave(ratio, SAME_LEVEL_IN_THREES) === 1;

function countFrom(tempo: SongTempo, countedIn: MeterFamily): Count {
  const { timeSig, beatUnit } = tempo;
  return { beatBpm: beatBpm(tempo), timeSig, countedIn, ...(isCompound(timeSig) && { beatUnit }) };
}

/** The detected tempo in any meter. */
export const detectedCount = (detected: Rhythm, timeSig: SongTimeSig): Count =>
  countFrom(applyCorrection(detected, { timeSig }), familyOf(detected.timeSig));

export function shownCount(detected: Rhythm, correction: Correction | null): Count {
  const shown = applyCorrection(detected, correction);
  const heard = detectedCount(detected, shown.timeSig);
  const inTime = nearestOctave(beatBpm(shown) / heard.beatBpm) !== null;
  return countFrom(shown, correction?.countedIn ?? (inTime ? heard.countedIn : familyOf(shown.timeSig)));
}

/** A tempo that comes with its own meter. */
export function statedCount(detected: SongTempo, tempo: SongTempo): Count {
  const regroups =
    isCompound(detected.timeSig) &&
    !isCompound(tempo.timeSig) &&
    isCrossLevel(beatBpm(tempo) / beatBpm(detected));
  return countFrom(tempo, regroups ? 'triple' : familyOf(tempo.timeSig));
}

export function countInMeter(count: Count, timeSig: SongTimeSig): Count {
  const { countedIn, beatUnit } = count;
  if (isCompound(count.timeSig) && isCompound(timeSig)) return { ...count, timeSig };
  // Quarter notes that the player tapped across a compound beat are the beat of any simple meter.
  if (beatUnit === 'quarter' && countedIn === 'triple')
    return { beatBpm: count.beatBpm * QUARTERS_PER_DOTTED_QUARTER, timeSig, countedIn };
  const factor =
    beatsPerBeat(countedIn, familyOf(timeSig)) / beatsPerBeat(countedIn, familyOf(count.timeSig));
  const beat = count.beatBpm * factor;
  return { beatBpm: factor === 1 && beat >= PEDAL_MIN_BPM ? beat : foldBeat(beat), timeSig, countedIn };
}

function compoundPulse(count: Count, bpm: number): Count | null {
  const ratio = bpm / count.beatBpm;
  if (isOctave(ratio)) return { ...count, beatBpm: bpm, beatUnit: 'dottedQuarter' };
  if (isSame(ratio / 3)) return { ...count, beatBpm: bpm / 3, countedIn: 'triple', beatUnit: undefined };
  if (!isOctave(ratio / 3)) return null;
  return { ...count, beatBpm: bpm / QUARTERS_PER_DOTTED_QUARTER, beatUnit: 'quarter', countedIn: 'triple' };
}

/**
 * A tapped or typed tempo. One may tap the quarters or eighths of a 6/8 song, or the bars of a waltz, so a
 * pulse that the song has is read as that note. Any other replaces the number shown.
 */
export function countFromPulse(detected: Rhythm, correction: Correction | null, bpm: number): Count {
  const shown = applyCorrection(detected, correction);
  const count = shownCount(detected, correction);
  const asShown = { ...count, beatBpm: (count.beatBpm * bpm) / shown.bpm };
  if (nearestOctave(bpm / shown.bpm) !== null) return asShown;

  const family = familyOf(shown.timeSig);
  const heard = detectedCount(detected, shown.timeSig);
  const unrelated = { ...asShown, countedIn: family };
  if (family === 'compound') return compoundPulse(count, bpm) ?? compoundPulse(heard, bpm) ?? unrelated;
  if (isOctave(bpm / heard.beatBpm)) return { ...heard, beatBpm: bpm };
  if (family === 'triple' && [count, heard].some((waltz) => isSame((3 * bpm) / waltz.beatBpm)))
    return { ...count, beatBpm: 3 * bpm, countedIn: 'compound' };
  const tapsTriplets = shown.swingUnit === 'eighth' && isOctave(bpm / (3 * count.beatBpm));
  return tapsTriplets ? { ...asShown, countedIn: 'triple' } : unrelated;
}
