import type { Section } from '@/core/music/drum-part';
import type { BeatTimes } from '@/core/music/rhythm';
import { indexOfMax } from '@/lib/numbers';

import type { ExcerptBars, TrackedSong } from './excerpt';

const LOOP_BARS = [8, 6, 4, 2, 1];
/** For a section that repeats the beat of a longer one. With these, a long set's songs fit in the cache together. */
const REPEAT_BARS = 4;
const MAX_LOOP_SEC = 24;
const PHRASE_BARS = 4;

const WHOLE_SONG: Section = { fromSec: 0, toSec: Infinity, loop: 0 };

/** From one beat up to another, by their places in the tracked beats. */
interface TrackedBar {
  readonly from: number;
  readonly to: number;
}

export interface ChosenBars extends ExcerptBars {
  readonly fromSec: number;
}

function trackedBars({ beats, barStarts }: BeatTimes): TrackedBar[] {
  const starts = barStarts.map((time) => beats.indexOf(time));
  return starts.slice(1).map((to, bar) => ({ from: starts[bar], to }));
}

/** The bars of the usual length: one that is cut short would make the loop stumble. */
function wholeBars(bars: readonly TrackedBar[]): TrackedBar[] {
  const lengths = bars.map(({ from, to }) => to - from);
  const usual = [...lengths].sort((a, b) => a - b)[lengths.length >> 1];
  return bars.filter((_, bar) => lengths[bar] === usual);
}

function longestRun(bars: readonly TrackedBar[]): TrackedBar[] {
  const runs: TrackedBar[][] = [[]];
  for (const [index, bar] of bars.entries()) {
    if (bar.from !== bars[index - 1]?.to) runs.push([]);
    runs[runs.length - 1].push(bar);
  }
  return runs[indexOfMax(runs.map(({ length }) => length))];
}

/** The phrase nearest to the middle of a run, where the band has settled. */
function middlePhrase(run: readonly TrackedBar[], mostBars: number, barSec: number): TrackedBar[] {
  const fits = (bars: number) => bars <= Math.min(mostBars, run.length, MAX_LOOP_SEC / barSec);
  const count = LOOP_BARS.find(fits) ?? 1;
  const first = PHRASE_BARS * Math.floor((run.length - count) / 2 / PHRASE_BARS);
  return run.slice(first, first + count);
}

/** What to loop of each section. The first is the longest stretch of the song's main beat. */
export function chooseBars({ rhythm, times }: TrackedSong): ChosenBars[] {
  const { beats } = times;
  const allBars = trackedBars(times);
  const bars = wholeBars(allBars);
  const middleOf = ({ from, to }: TrackedBar) => (beats[from] + beats[to]) / 2;
  const stretches = (rhythm.drumPart?.sections ?? [WHOLE_SONG])
    .map(({ fromSec, toSec, loop }, section) => ({
      section,
      loop: loop ?? Number.MAX_SAFE_INTEGER,
      run: longestRun(bars.filter((bar) => middleOf(bar) >= fromSec && middleOf(bar) < toSec)),
    }))
    .filter(({ run }) => run.length > 0)
    .sort((a, b) => a.loop - b.loop || b.run.length - a.run.length);

  return stretches.map(({ section, loop, run }, index) => {
    const mostBars = loop === stretches[index - 1]?.loop ? REPEAT_BARS : Infinity;
    const phrase = middlePhrase(run, mostBars, beats[run[0].to] - beats[run[0].from]);
    const { from } = phrase[0];
    return {
      section,
      bars: phrase.length,
      fromSec: beats[from],
      firstBeat: from - allBars[0].from,
      beats: beats.slice(from, phrase[phrase.length - 1].to + 1).map((time) => time - beats[from]),
    };
  });
}
