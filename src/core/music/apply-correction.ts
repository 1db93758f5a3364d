import { songBar } from './bar';
import type { Correction } from './correction';
import { beatBpm, beatsPerBeat, foldTempo, PEDAL_MIN_BPM } from './pedal-tempo';
import { nearestOctave, recountBar } from './recount-bar';
import type { Feel, Groove, Rhythm, SongTimeSig, SwingUnit } from './rhythm';
import { MAX_BPM, MIN_BPM, SIXTEENTH_HATS } from './rules';
import { readTimeSig } from './time-signature';

const CERTAIN = 100;
const HATS_PER_QUARTER = { eighth: 2, sixteenth: 4 };
const USUAL_RATIO = { straight: 0.5, swing: 0.67 };

// One decimal more than is shown, so that Half and then Double return to the same tempo.
const toHundredths = (value: number) => Math.round(value * 100) / 100;

function withSwing(rhythm: Rhythm, swingUnit: SwingUnit | null): Rhythm {
  const feel = swingUnit === null ? 'straight' : 'swing';
  return {
    ...rhythm,
    feel,
    swingUnit,
    swingRatio: feel === rhythm.feel ? rhythm.swingRatio : USUAL_RATIO[feel],
  };
}

/** Moves the accents of `before` onto the bar of `after`, or blanks them where they no longer hold. */
function carryAccents(before: Rhythm, after: Rhythm): Rhythm {
  const { timeSig, swingUnit, features } = after;
  const bar = recountBar(songBar(before), { timeSig, swingUnit }, beatBpm(after) / beatBpm(before));
  const blank = '0'.repeat(readTimeSig(timeSig).sixteenths);
  return {
    ...after,
    features: {
      ...features,
      kickAccents: bar?.kickAccents ?? blank,
      snareAccents: bar?.snareAccents ?? blank,
    },
  };
}

/** A slow compound beat stays in quarter notes only where it was found so; otherwise the shown number holds. */
function withBeat(rhythm: Rhythm, timeSig: SongTimeSig, beat: number): Rhythm {
  const { family, quartersPerBeat } = readTimeSig(timeSig);
  const wasInQuarters = rhythm.bpm > beatBpm(rhythm);
  const dotted = family === 'compound' && !(wasInQuarters && beat < MIN_BPM);
  const bpm = toHundredths(dotted ? beat : beat * quartersPerBeat);
  const scaled = (value: number) => toHundredths((value * bpm) / rhythm.bpm);
  const { alternativeBpm, tempoDrift } = rhythm;
  return {
    ...rhythm,
    timeSig,
    meter: family === 'duple' ? 'binary' : 'ternary',
    bpm,
    beatUnit: dotted ? 'dottedQuarter' : 'quarter',
    alternativeBpm: alternativeBpm && scaled(alternativeBpm),
    tempoDrift: tempoDrift && { minBpm: scaled(tempoDrift.minBpm), maxBpm: scaled(tempoDrift.maxBpm) },
  };
}

function withTimeSig(rhythm: Rhythm, timeSig: SongTimeSig): Rhythm {
  const from = readTimeSig(rhythm.timeSig).family;
  const to = readTimeSig(timeSig).family;
  const beat = foldTempo(beatBpm(rhythm) * beatsPerBeat(from, to), PEDAL_MIN_BPM + 0.5, MAX_BPM);
  const recounted = { ...withBeat(rhythm, timeSig, beat), meterConfidence: CERTAIN };
  // Triplets are written as straight eighths in 12/8, and as a shuffle in 4/4.
  if (from === 'compound' && to === 'duple') return withSwing(recounted, 'eighth');
  return from !== 'compound' && to === 'compound' ? withSwing(recounted, null) : recounted;
}

function withTempo(rhythm: Rhythm, beat: number): Rhythm {
  const retimed = { ...withBeat(rhythm, rhythm.timeSig, beat), bpmConfidence: CERTAIN, alternativeBpm: null };
  const speed = nearestOctave(beat / beatBpm(rhythm)) ?? 1;
  if (speed === 1) return retimed;
  // The drummer's strokes stay where they were: eighths at 160 are sixteenths at 80.
  const hatsPerQuarter = rhythm.features.hatsPerQuarter / speed;
  return {
    ...retimed,
    groove: hatsPerQuarter >= SIXTEENTH_HATS ? 'sixteenth' : 'eighth',
    swingUnit: rhythm.swingUnit && (speed < 1 ? 'sixteenth' : 'eighth'),
    features: { ...rhythm.features, hatsPerQuarter },
  };
}

function withGroove(rhythm: Rhythm, groove: Groove): Rhythm {
  const hatsPerQuarter = groove === rhythm.groove ? rhythm.features.hatsPerQuarter : HATS_PER_QUARTER[groove];
  return { ...rhythm, groove, grooveConfidence: CERTAIN, features: { ...rhythm.features, hatsPerQuarter } };
}

function withFeel(rhythm: Rhythm, feel: Feel): Rhythm {
  // A compound beat's eighths are triplets already, so only its sixteenths can swing.
  const swungNotes = readTimeSig(rhythm.timeSig).family === 'compound' ? 'sixteenth' : rhythm.groove;
  const swingUnit = feel === 'straight' ? null : (rhythm.swingUnit ?? swungNotes);
  return { ...withSwing(rhythm, swingUnit), feelConfidence: CERTAIN };
}

/** The song as the player says it is. What follows from a corrected value changes with it. */
export function applyCorrection(detected: Rhythm, correction: Correction | null): Rhythm {
  if (correction === null) return detected;
  let rhythm = detected;
  if (correction.timeSig) rhythm = withTimeSig(rhythm, correction.timeSig);
  if (correction.beatBpm) rhythm = withTempo(rhythm, correction.beatBpm);
  if (rhythm !== detected) rhythm = carryAccents(detected, rhythm);
  if (correction.groove) rhythm = withGroove(rhythm, correction.groove);
  if (correction.feel) rhythm = withFeel(rhythm, correction.feel);
  return rhythm;
}
