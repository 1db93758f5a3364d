import { songBar } from './bar';
import type { Correction } from './correction';
import { beatBpm, beatsPerBeat, foldTempo, PEDAL_MIN_BPM } from './pedal-tempo';
import { planRecount, recountBar } from './recount-bar';
import { recountDrumPart, restyleDrumPart } from './recount-drum-part';
import type { BeatUnit, Feel, Groove, Rhythm, SongTimeSig, SwingUnit } from './rhythm';
import { MAX_BPM, MIN_BPM, SIXTEENTH_HATS } from './rules';
import { isCrossLevel, nearestOctave } from './tempo-levels';
import { isCompound, meterOf, readTimeSig } from './time-signature';

const CERTAIN = 100;
const HATS_PER_QUARTER = { eighth: 2, sixteenth: 4 };
const USUAL_RATIO = { straight: 0.5, swing: 0.67 };

// One decimal more than is shown, so that Half and then Double return to the same tempo.
const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** Into the range in which one would tap it. */
export const foldBeat = (beat: number) => foldTempo(beat, PEDAL_MIN_BPM + 0.5, MAX_BPM);

function withSwing(rhythm: Rhythm, swingUnit: SwingUnit | null): Rhythm {
  const feel = swingUnit === null ? 'straight' : 'swing';
  const swingRatio = feel === rhythm.feel ? rhythm.swingRatio : USUAL_RATIO[feel];
  return { ...rhythm, feel, swingUnit, swingRatio };
}

const withHats = (rhythm: Rhythm, hatsPerQuarter: number): Rhythm => ({
  ...rhythm,
  groove: hatsPerQuarter >= SIXTEENTH_HATS ? 'sixteenth' : 'eighth',
  features: { ...rhythm.features, hatsPerQuarter },
});

/** Unless a unit is given, a slow compound beat stays in quarter notes only where it was found so. */
function withBeat(rhythm: Rhythm, timeSig: SongTimeSig, beat: number, unit?: BeatUnit): Rhythm {
  const inQuarters = unit ? unit === 'quarter' : rhythm.bpm > beatBpm(rhythm) && beat < MIN_BPM;
  const dotted = isCompound(timeSig) && !inQuarters;
  const bpm = toHundredths(dotted ? beat : beat * readTimeSig(timeSig).quartersPerBeat);
  const scaled = (value: number) => toHundredths((value * bpm) / rhythm.bpm);
  const drift = rhythm.tempoDrift;
  return {
    ...rhythm,
    timeSig,
    meter: meterOf(timeSig),
    bpm,
    beatUnit: dotted ? 'dottedQuarter' : 'quarter',
    alternativeBpm: null,
    alternative: null,
    tempoDrift: drift && { ...drift, minBpm: scaled(drift.minBpm), maxBpm: scaled(drift.maxBpm) },
  };
}

function withTimeSig(rhythm: Rhythm, timeSig: SongTimeSig): Rhythm {
  const from = readTimeSig(rhythm.timeSig).family;
  const to = readTimeSig(timeSig).family;
  const beat = foldBeat(beatBpm(rhythm) * beatsPerBeat(from, to));
  const recounted = { ...withBeat(rhythm, timeSig, beat), meterConfidence: CERTAIN };
  // Triplets are written as straight eighths in 12/8, and as a shuffle in 4/4.
  if (from === 'compound' && (to === 'duple' || to === 'odd')) return withSwing(recounted, 'eighth');
  return from !== 'compound' && to === 'compound' ? withSwing(recounted, null) : recounted;
}

function withTempo(rhythm: Rhythm, beat: number, unit?: BeatUnit): Rhythm {
  const retimed = { ...withBeat(rhythm, rhythm.timeSig, beat, unit), bpmConfidence: CERTAIN };
  const speed = nearestOctave(beat / beatBpm(rhythm)) ?? 1;
  if (speed === 1) return retimed;
  // The drummer's strokes stay where they were: eighths at 160 are sixteenths at 80.
  const swingUnit = rhythm.swingUnit && (speed < 1 ? 'sixteenth' : 'eighth');
  return withHats({ ...retimed, swingUnit }, rhythm.features.hatsPerQuarter / speed);
}

const quarterBpm = (rhythm: Rhythm) => beatBpm(rhythm) * readTimeSig(rhythm.timeSig).quartersPerBeat;

/** Even notes that are grouped in twos rather than threes, or the reverse, keep their speed and do not swing. */
function regrouped(before: Rhythm, after: Rhythm): Rhythm {
  const changesGroups = isCompound(before.timeSig) !== isCompound(after.timeSig);
  if (!changesGroups || !isCrossLevel(beatBpm(after) / beatBpm(before))) return after;
  const hatsPerQuarter = (before.features.hatsPerQuarter * quarterBpm(before)) / quarterBpm(after);
  return withHats(withSwing(after, null), toHundredths(hatsPerQuarter));
}

/** Moves the drums of `before` onto the bars of `after`. */
function carryDrums(before: Rhythm, after: Rhythm, downbeatShift: number): Rhythm {
  const speed = beatBpm(after) / beatBpm(before);
  const recount = planRecount(before.timeSig, after.timeSig, speed, downbeatShift);
  return {
    ...after,
    features: { ...after.features, ...recountBar(songBar(before), after, recount) },
    drumPart: recountDrumPart(before, after, recount),
  };
}

function withGroove(rhythm: Rhythm, groove: Groove): Rhythm {
  const stated = groove === rhythm.groove ? rhythm : withHats(rhythm, HATS_PER_QUARTER[groove]);
  return { ...stated, grooveConfidence: CERTAIN };
}

function withFeel(rhythm: Rhythm, feel: Feel, statedUnit?: SwingUnit): Rhythm {
  const compound = isCompound(rhythm.timeSig);
  const unit = statedUnit ?? rhythm.swingUnit ?? (compound ? 'sixteenth' : rhythm.groove);
  // A compound beat's eighths are triplets already, so only its sixteenths can swing.
  const straight = feel === 'straight' || (compound && statedUnit === 'eighth');
  return { ...withSwing(rhythm, straight ? null : unit), feelConfidence: CERTAIN };
}

function withCount(detected: Rhythm, correction: Correction): Rhythm {
  const { timeSig, beatBpm: beat, beatUnit, countedIn, downbeatShift = 0 } = correction;
  let rhythm = detected;
  if (timeSig && timeSig !== detected.timeSig) rhythm = withTimeSig(rhythm, timeSig);
  if (beat) rhythm = withTempo(rhythm, beat, beatUnit);
  // Not for a correction of format 1, which must give the groove and feel that it gave.
  if (countedIn || detected.drumPart) rhythm = regrouped(detected, rhythm);
  return rhythm === detected && downbeatShift === 0 ? detected : carryDrums(detected, rhythm, downbeatShift);
}

/** The song as the player says it is. What follows from a corrected value changes with it. */
export function applyCorrection(detected: Rhythm, correction: Correction | null): Rhythm {
  if (correction === null) return detected;
  const counted = withCount(detected, correction);
  let rhythm = counted;
  if (correction.groove) rhythm = withGroove(rhythm, correction.groove);
  if (correction.feel) rhythm = withFeel(rhythm, correction.feel, correction.swingUnit);
  return rhythm === counted ? counted : { ...rhythm, drumPart: restyleDrumPart(counted, rhythm) };
}
