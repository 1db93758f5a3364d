import { patternParts } from '@/core/catalog/parts/pattern-parts';
import { secondsPerLoop } from '@/core/music/drum-part';
import { indexOfMax, sum } from '@/lib/numbers';

import { candidateParts } from './candidate';
import type { Grade } from './grade';
import { partLikenesses } from './likeness';
import type { SongProfile } from './song-profile';
import { timekeeperOf } from './traits';
import type { PartCue } from './types';

/** In likeness. Where the strokes hardly differ, a ride goes to the part with a ride. */
const SAME_TIMEKEEPER = 0.04;
/** In likeness. Where nothing else decides, the song starts on the first part and changes with its drums. */
const USUAL_ORDER = 0.02;

export function partCues(
  { song: { drumPart } }: SongProfile,
  { candidate, pairing: { laid } }: Grade,
): PartCue[] {
  if (!drumPart || sum(secondsPerLoop(drumPart)) === 0 || laid === null || candidate.style === null)
    return [];
  const parts = candidateParts(candidate);
  const timekeepers = patternParts(candidate.pattern).map(timekeeperOf);
  const firstLoop = drumPart.sections.find(({ loop }) => loop !== null)?.loop;
  const partOfLoop = drumPart.loops.map(({ timekeeper }, loop) => {
    const fits = partLikenesses(laid, parts, loop).map(
      (fit, part) =>
        fit +
        SAME_TIMEKEEPER * Number(timekeepers[part] === timekeeper) +
        USUAL_ORDER * Number(part === (loop === firstLoop ? 0 : 1)),
    );
    return parts[indexOfMax(fits)].number;
  });
  return drumPart.sections.map(({ fromSec, toSec, loop }) => ({
    fromSec,
    toSec,
    part: loop === null ? null : partOfLoop[loop],
  }));
}
