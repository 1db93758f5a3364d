import { beatsFromDownbeat, loopSeconds, secondsAt } from '@/core/preview/beat-grid';
import { drumLoop } from '@/core/preview/drum-loop';
import { songLoop } from '@/core/preview/song-loop';
import type { Pace } from '@/lib/pacer';

import { FADE_SEC, type Loops } from './mixer';
import type { Plan } from './plan-sound';

export interface Rendered extends Loops {
  readonly plan: Plan;
}

/** The song's loop is the one from `before` wherever that still fits, which is what keeps it going. */
export async function renderPlan(plan: Plan, before: Rendered | null, pace: Pace): Promise<Rendered> {
  const drums = await drumLoop(plan, pace);
  const { excerpt, grid } = plan;
  const songFits = before?.plan.excerpt === excerpt && before.drums.length === drums.length;
  const song = songFits ? before.song : excerpt && (await songLoop(excerpt, loopSeconds(grid), pace));
  return { plan, drums, song };
}

/** Just before the downbeat, except that drums alone take over on the beat that the last had reached. */
export function startSecond({ excerpt, grid }: Plan, before: Plan | undefined, positionSec: number | null) {
  return !excerpt && before && positionSec !== null
    ? secondsAt(grid, beatsFromDownbeat(before.grid, positionSec))
    : secondsAt(grid, grid.downbeat) - FADE_SEC;
}
