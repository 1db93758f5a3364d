import { STEPS_PER_QUARTER } from '@/core/catalog/parts/types';
import { DRUMS, type Drum } from '@/core/music/drum-part';
import { indexOfMax, sum } from '@/lib/numbers';

import { candidateParts } from './candidate';
import type { Grade } from './grade';
import { GRADING } from './grading';
import { POINTS_PER_LIKENESS } from './groove-points';
import { DRUM_WEIGHTS, partLikenesses } from './likeness';
import type { SongProfile } from './song-profile';

const RUNNERS_UP = 2;
const COMPARED_STEPS = 8 * STEPS_PER_QUARTER;

type Strokes = Record<Drum, ReadonlySet<number>>;

/** Where the part for the song's main beat plays, in the song's steps. */
function mainStrokes({ candidate, pairing: { laid, pace } }: Grade): Strokes {
  const parts = candidateParts(candidate);
  const { steps, length, snareAt, timeAt, end } =
    parts[laid ? indexOfMax(partLikenesses(laid, parts, 0)) : 0];
  const played = (from: number, to: number) => {
    const songSteps = new Set<number>();
    for (let start = 0; start < COMPARED_STEPS * pace; start += length) {
      for (let stroke = from; stroke < to; stroke++) {
        const step = Math.round((start + steps[stroke]) / pace);
        if (step < COMPARED_STEPS) songSteps.add(step);
      }
    }
    return songSteps;
  };
  return { kick: played(0, snareAt), snare: played(snareAt, timeAt), hat: played(timeAt, end) };
}

function rowUnlikeness(a: ReadonlySet<number>, b: ReadonlySet<number>): number {
  let unshared = a.size + b.size;
  a.forEach((step) => (unshared -= 2 * Number(b.has(step))));
  return unshared / (a.size + b.size || 1);
}

const unlikeness = (a: Strokes, b: Strokes) =>
  sum(DRUMS.map((drum) => DRUM_WEIGHTS[drum] * rowUnlikeness(a[drum], b[drum])));

/**
 * The second and third rows. Where the song was misheard, a twin of the first pattern is no help, so other beats are
 * favoured, and the third is chosen as if the song's style had been mistaken too.
 */
export function chooseRunnersUp(
  { styleCosts, character }: SongProfile,
  [lead, ...others]: readonly Grade[],
): Grade[] {
  const rows = others.map((grade) => {
    const { style } = grade.candidate;
    const styleCost = style === null ? 0 : styleCosts[style];
    return {
      grade,
      merit: grade.score / POINTS_PER_LIKENESS - GRADING.followerShare * Math.max(0, styleCost),
      homeBonus: character.drumsHeard * Math.max(0, -styleCost),
      strokes: mainStrokes(grade),
      unlike: GRADING.mostUnlikeness,
    };
  });
  const chosen: Grade[] = [];
  let above = mainStrokes(lead);
  while (chosen.length < RUNNERS_UP && rows.length > 0) {
    for (const row of rows) row.unlike = Math.min(row.unlike, unlikeness(row.strokes, above));
    const worths = rows.map(
      ({ merit, unlike, homeBonus }) => merit + GRADING.varietyShare * unlike - chosen.length * homeBonus,
    );
    const [best] = rows.splice(indexOfMax(worths), 1);
    chosen.push(best.grade);
    above = best.strokes;
  }
  return chosen;
}
