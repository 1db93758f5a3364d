import {
  DRUMS,
  toRow,
  type Accompaniment,
  type Drum,
  type DrumLoop,
  type DrumPart,
  type Section,
} from '@/core/music/drum-part';
import { mean, roundTo, sum } from '@/lib/numbers';

import type { Figure, HeardBar } from './assign-bars';
import { findFigures, isOneBar, type Form } from './find-figures';
import { snareVoiceIn, timekeeperIn } from './voices';
import { onWrittenGrid, type BarGrid } from '../bars/bar-grid';
import type { Bar } from '../bars/bar-lines';
import type { HeardSteps } from '../part/hear-steps';
import { STROKE } from '../part/hear-strokes';
import { cellOf, columnOf, upTo } from '../part/table';
import { PART } from '../part/use-repeats';
import { meanOf } from '../signal/curve';
import { inSlices } from '../sliced';
import type { Sliced } from '../types';

/** Scales a drum's chances, so that a hi-hat stroke counts half as much as a kick when bars are compared. */
const SCALES: Record<Drum, number> = { kick: 1, snare: 1, hat: Math.SQRT1_2 };
/** With fewer strokes than this in a bar, nothing keeps the time. */
export const FEWEST_TIMEKEEPER_STROKES = 1.5;

export interface HeardSong extends HeardSteps {
  readonly grid: BarGrid;
  readonly bars: readonly Bar[];
  readonly barStarts: readonly number[];
  readonly durationSec: number;
}

function hearBar({ chances, grid }: HeardSong, { firstStep, isWhole }: Bar): HeardBar {
  const { stepsPerBar } = grid;
  const playing = meanOf(columnOf(chances, PART.playing, firstStep, firstStep + stepsPerBar));
  if (!isWhole) return { shape: null, playing };
  const shape = new Float32Array(DRUMS.length * stepsPerBar);
  DRUMS.forEach((drum, index) => {
    const [scale, column] = [SCALES[drum], PART[drum]];
    for (let place = 0; place < stepsPerBar; place++)
      shape[index * stepsPerBar + place] = scale * cellOf(chances, firstStep + place, column);
  });
  return { shape, playing };
}

function writeLoop(song: HeardSong, figure: Figure, bars: readonly Bar[]): DrumLoop {
  const { grid } = song;
  const shapes = isOneBar(figure) ? [figure[0]] : figure;
  const [kick, snare, hat] = DRUMS.map((drum, index) =>
    shapes
      .flatMap((shape) => [...shape.subarray(index * grid.stepsPerBar, (index + 1) * grid.stepsPerBar)])
      .map((value) => value / SCALES[drum]),
  );
  const steps = bars.flatMap(({ firstStep, isWhole }) =>
    isWhole ? upTo(grid.stepsPerBar).map((step) => firstStep + step) : [],
  );
  const keepsTime = sum(hat) / shapes.length >= FEWEST_TIMEKEEPER_STROKES;
  return {
    bars: isOneBar(figure) ? 1 : 2,
    stepsPerQuarter: grid.written.stepsPerQuarter,
    kick: toRow(onWrittenGrid(kick, grid)),
    snare: toRow(onWrittenGrid(snare, grid)),
    hat: toRow(onWrittenGrid(hat, grid)),
    timekeeper: keepsTime ? timekeeperIn(song, steps) : 'none',
    snareVoice: snareVoiceIn(song, steps),
  };
}

function writeSections(
  { barStarts, durationSec }: HeardSong,
  { figures, turns }: Form,
  order: readonly number[],
): Section[] {
  const starts = upTo(turns.length).filter((bar) => {
    const { figure, startsSection } = turns[bar];
    const goesOn = figure === turns[bar - 1]?.figure && (figure === null || isOneBar(figures[figure]));
    return startsSection && !goesOn;
  });
  const times = [...starts.map((bar) => barStarts[bar]), durationSec].map((sec) => roundTo(sec, 1));
  return starts.map((bar, i) => {
    const { figure } = turns[bar];
    return { fromSec: times[i], toSec: times[i + 1], loop: figure === null ? null : order.indexOf(figure) };
  });
}

function writeAccompaniment({ strokes, places, grid }: HeardSong): Accompaniment {
  const steps = upTo(places.length);
  const [bass, strum] = [STROKE.bass, STROKE.strum].map((column) =>
    upTo(grid.stepsPerBar).map((place) =>
      mean(
        steps.filter((step) => places[step] === place).map((step) => cellOf(strokes.chances, step, column)),
      ),
    ),
  );
  return {
    bars: 1,
    stepsPerQuarter: grid.written.stepsPerQuarter,
    bass: toRow(onWrittenGrid(bass, grid)),
    strum: toRow(onWrittenGrid(strum, grid)),
  };
}

/** Boils a song's steps down to the loops and sections that its record keeps. */
export function* writePart(song: HeardSong): Sliced<Omit<DrumPart, 'drive'>> {
  const form = yield* findFigures(
    yield* inSlices('sections', song.bars.length, (bar) => hearBar(song, song.bars[bar])),
  );
  const played = form.figures.map((_, figure) =>
    song.bars.filter((__, bar) => form.turns[bar].figure === figure),
  );
  const order = upTo(played.length)
    .filter((figure) => played[figure].length > 0)
    .sort((a, b) => played[b].length - played[a].length);
  const loops: DrumLoop[] = [];
  for (const figure of order) {
    yield 'sections';
    loops.push(writeLoop(song, form.figures[figure], played[figure]));
  }
  yield 'sections';
  return {
    loops,
    sections: writeSections(song, form, order),
    accompaniment: loops.length > 0 ? null : writeAccompaniment(song),
  };
}
