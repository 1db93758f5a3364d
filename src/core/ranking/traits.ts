import { patternParts } from '@/core/catalog/parts/pattern-parts';
import {
  FIRM_VELOCITY,
  STEPS_PER_QUARTER,
  VOICE_LINES,
  type PatternPart,
  type Voice,
} from '@/core/catalog/parts/types';
import type { KnownPattern } from '@/core/catalog/types';
import type { Timekeeper } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';

const SHOWN_TRAITS = 3;
const WIDELY_USED_SONGS = 40;
const TOMS: Voice[] = ['highTom', 'midTom', 'lowTom'];
const HAND_DRUMS: Voice[] = ['handBass', 'handSlap', 'highHandDrum', 'lowHandDrum'];

const hitsByVoice = memoize(({ hits }: PatternPart) => {
  const counts: Partial<Record<Voice, number>> = {};
  hits.forEach(({ voice }) => (counts[voice] = (counts[voice] ?? 0) + 1));
  return counts;
}, new WeakMap());

function perBar(part: PatternPart, ...voices: Voice[]): number {
  const counts = hitsByVoice(part);
  return voices.reduce((total, voice) => total + (counts[voice] ?? 0), 0) / part.bars;
}

/** Where a line plays firmly, in beats from the bar line. A swung "and" counts as a half. */
function beatsOf({ hits, stepsPerBar, swingUnit, timeSig }: PatternPart, line: 'kick' | 'snare'): number[] {
  const stepsPerBeat = STEPS_PER_QUARTER * readTimeSig(timeSig).quartersPerBeat;
  const toBeat = (step: number) => {
    const beat = (step % stepsPerBar) / stepsPerBeat;
    return swingUnit === 'eighth' && beat % 1 > 0.6 ? Math.floor(beat) + 0.5 : beat;
  };
  return hits
    .filter(({ voice, velocity }) => VOICE_LINES[voice] === line && velocity >= FIRM_VELOCITY[line])
    .map(({ step }) => toBeat(step));
}

export function timekeeperOf(part: PatternPart): Timekeeper {
  const hats = perBar(part, 'closedHat', 'openHat');
  const ride = perBar(part, 'ride', 'rideBell');
  const shaker = perBar(part, 'shaker', 'tambourine');
  if (hats + ride + shaker === 0) return 'none';
  if (ride > hats && ride >= shaker) return 'ride';
  return shaker > hats ? 'shaker' : 'hat';
}

function kickTrait(part: PatternPart) {
  const beats = beatsOf(part, 'kick');
  const on = (beat: number) => beats.includes(beat);
  const extra = [...new Set(beats.filter((beat) => beat % 1 !== 0))];
  if (beats.length === 0) return null;
  if (part.timeSig !== '4/4') return extra.length > 0 ? 'pickupKick' : null;
  if (on(1) && on(3) && extra.length === 0) return on(0) ? 'kickEveryBeat' : 'kickOnBackbeat';
  if (extra.length > 3) return 'busyKick';
  if (extra.some((beat) => beat % 0.5 !== 0)) return 'sixteenthKicks';
  if (on(0.5)) return 'kickAfter1';
  if (on(3.5)) return 'kickBefore1';
  if (on(1.5)) return on(2.5) ? 'kickAround3' : on(2) ? 'kickBefore3' : 'earlyKick';
  if (on(2.5)) return on(2) ? 'kickAfter3' : 'lateKick';
  return on(0) && on(2) ? 'plainKick' : null;
}

function snareTrait(part: PatternPart) {
  const beats = beatsOf(part, 'snare');
  const strokes = perBar(part, 'snare');
  if (perBar(part, 'brush') > strokes) return 'brushes';
  if (perBar(part, ...HAND_DRUMS) > strokes) return 'handDrums';
  if (perBar(part, 'rim') > strokes) return 'rimClicks';
  if (perBar(part, 'clap') > 0) return 'claps';
  if (part.timeSig === '4/4' && [0, 1, 2, 3].every((beat) => beats.includes(beat))) return 'snareEveryBeat';
  if (strokes - beats.length / part.bars >= 1) return 'ghostNotes';
  return beats.some((beat) => beat % 1 !== 0) ? 'offbeatSnare' : null;
}

/** What keeps the time, where that is not a closed hi-hat. */
function timeTrait(part: PatternPart) {
  const timekeeper = timekeeperOf(part);
  const { beats } = readTimeSig(part.timeSig);
  if (perBar(part, ...TOMS) >= beats) return 'toms';
  if (timekeeper === 'ride' || timekeeper === 'shaker') return timekeeper;
  if (perBar(part, 'crash') >= beats) return 'crashes';
  if (perBar(part, 'openHat') > perBar(part, 'closedHat')) return 'openHats';
  return timekeeper === 'hat' && part.hatsPerQuarter < 1.25 ? 'quarterHats' : null;
}

function secondPartTrait(first: PatternPart, second: PatternPart | undefined) {
  if (second?.number !== 2) return null;
  const time = timeTrait(second);
  if (time !== null && time !== timeTrait(first)) return `${time}InPart2` as const;
  if (beatsOf(first, 'snare').length === 0 && beatsOf(second, 'snare').length > 0) return 'snareInPart2';
  if (kickTrait(second) === 'kickEveryBeat' && kickTrait(first) !== 'kickEveryBeat')
    return 'kickEveryBeatInPart2';
  if (second.hatsPerQuarter >= first.hatsPerQuarter + 1) return 'busierHatsInPart2';
  const kicks = (part: PatternPart) => beatsOf(part, 'kick').length / part.bars;
  return kicks(second) > kicks(first) ? 'busierKickInPart2' : null;
}

function kitTrait(kit: string | null) {
  if (/dance|drum&bass/i.test(kit ?? '')) return 'electronicKit';
  return /rock|metal/i.test(kit ?? '') ? 'heavyKit' : null;
}

/** What is this pattern's own, whatever the song, the most telling first. */
export function traitsOf(pattern: KnownPattern) {
  const [first, second] = patternParts(pattern);
  const traits = [
    kickTrait(first),
    snareTrait(first),
    timeTrait(first),
    secondPartTrait(first, second),
    kitTrait(pattern.kit),
    perBar(first, 'openHat') > 0 && timeTrait(first) === null ? ('hatLifts' as const) : null,
    pattern.listedSongs >= WIDELY_USED_SONGS ? ('widelyUsed' as const) : null,
    first.bars > 1 ? ('longPhrase' as const) : null,
  ] as const;
  return traits.filter((trait) => trait !== null).slice(0, SHOWN_TRAITS);
}

export type Trait = ReturnType<typeof traitsOf>[number];
