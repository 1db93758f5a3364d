import type { BeatTimes } from '@/core/music/rhythm';
import { roundTo } from '@/lib/numbers';

import type { BarGrid } from './bar-grid';
import type { Bar } from './bar-lines';
import type { Steps } from './track-steps';

/** An onset this sharp is a note. Hiss and a chord's dying ring stay under it. */
const AUDIBLE_ONSET = 1.5;

export const firstAudibleStep = ({ strengths }: Steps): number =>
  Math.max(
    0,
    strengths.findIndex((strength) => strength > AUDIBLE_ONSET),
  );

/** Leaves out the bars of silence before and after the music. */
export function audibleBars(bars: readonly Bar[], { strengths }: Steps): Bar[] {
  const audible = bars.map(({ firstStep }, bar) =>
    strengths.slice(firstStep, bars[bar + 1]?.firstStep).some((strength) => strength > AUDIBLE_ONSET),
  );
  return audible.includes(true)
    ? bars.slice(audible.indexOf(true), audible.lastIndexOf(true) + 1)
    : [...bars];
}

export function beatTimesOf(
  { due }: Steps,
  places: readonly number[],
  bars: readonly Bar[],
  grid: BarGrid,
): BeatTimes {
  const stepsPerBeat = grid.stepsPerBar % grid.places.length === 0 ? grid.places.length : grid.offbeat;
  const toMilliseconds = (sec: number) => roundTo(sec, 3);
  return {
    beats: due.filter((_, step) => places[step] % stepsPerBeat === 0).map(toMilliseconds),
    barStarts: bars.map(({ firstStep }) => toMilliseconds(due[firstStep])),
  };
}
