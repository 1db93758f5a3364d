import { toChances, toRow, type DrumLoop, type DrumPart, type StepGrid } from './drum-part';
import { beatBpm } from './pedal-tempo';
import { moveLevels, type Recount } from './recount-bar';
import type { Groove, Rhythm } from './rhythm';
import { nearestOctave } from './tempo-levels';
import { isCompound, readTimeSig } from './time-signature';

type StepsPerQuarter = StepGrid['stepsPerQuarter'];
type Rewrite = (row: string) => string;
/** A new grid for a loop, and what becomes of each of its rows. */
type Regrid = (grid: StepGrid) => { readonly grid: StepGrid; readonly rewrite: Rewrite };

/** The step on which each written sixteenth of a quarter is played. A shuffle has no last one. */
const WRITTEN_STEPS = { 3: [0, 1, 2], 4: [0, 1, 2, 3], 6: [0, 2, 3, 5] } as const;

function gridFor({ timeSig, swingUnit }: Rhythm): StepsPerQuarter {
  if (swingUnit === null || isCompound(timeSig)) return 4;
  return swingUnit === 'eighth' ? 3 : 6;
}

const stepCount = ({ bars, stepsPerQuarter }: StepGrid, timeSig: string) =>
  Math.ceil(bars * readTimeSig(timeSig).quarters * stepsPerQuarter);

function stepsOf(grid: StepGrid, timeSig: string) {
  const steps = grid.bars * readTimeSig(timeSig).quarters * grid.stepsPerQuarter;
  return { bars: grid.bars, positions: Array.from({ length: Math.ceil(steps) }, (_, step) => step / steps) };
}

function regridPart(part: DrumPart, regrid: Regrid): DrumPart {
  const loops = part.loops.map((loop) => {
    const { grid, rewrite } = regrid(loop);
    return { ...loop, ...grid, kick: rewrite(loop.kick), snare: rewrite(loop.snare), hat: rewrite(loop.hat) };
  });
  if (!part.accompaniment) return { ...part, loops };
  const { bass, strum } = part.accompaniment;
  const { grid, rewrite } = regrid(part.accompaniment);
  return { ...part, loops, accompaniment: { ...grid, bass: rewrite(bass), strum: rewrite(strum) } };
}

/** The same written notes, straight or swung. */
const swingTo =
  (stepsPerQuarter: StepsPerQuarter, timeSig: string): Regrid =>
  ({ bars, stepsPerQuarter: old }) => {
    const grid = { bars, stepsPerQuarter };
    const rewrite = (row: string) =>
      Array.from({ length: stepCount(grid, timeSig) }, (_, step) => {
        const written = WRITTEN_STEPS[stepsPerQuarter].findIndex((at) => at === step % stepsPerQuarter);
        return row[Math.floor(step / stepsPerQuarter) * old + WRITTEN_STEPS[old][written]] ?? '0';
      }).join('');
    return { grid, rewrite: old === stepsPerQuarter ? (row) => row : rewrite };
  };

/** The same strokes at the same moments, under other beats and bar lines. */
function recountTo(before: Rhythm, after: Rhythm, recount: Recount | null): Regrid {
  const speed = nearestOctave(beatBpm(after) / beatBpm(before));
  const staysSimple = !isCompound(before.timeSig) && !isCompound(after.timeSig);
  return (old) => {
    const inTriplets = speed !== null && speed < 1 ? 6 : 3;
    const ownGrid = speed === 1 || old.stepsPerQuarter === 4 ? old.stepsPerQuarter : inTriplets;
    const newBars = old.bars * (recount?.barsPerOldBar ?? 0);
    const grid = {
      bars: newBars > 1 ? 2 : 1,
      stepsPerQuarter: staysSimple ? ownGrid : gridFor(after),
    } as const;
    const [from, to] = [stepsOf(old, before.timeSig), stepsOf(grid, after.timeSig)];
    const repeats = Math.max(1, newBars / grid.bars);
    const rewrite = (row: string) => {
      const sums = recount ? moveLevels(toChances(row), from, to, recount) : to.positions.map(() => 0);
      return toRow(sums.map((sum) => Math.min(1, sum / repeats)));
    };
    return { grid, rewrite };
  };
}

/**
 * The song's drums in the corrected tempo and meter. Sections keep their times and places. Drums that were heard
 * over the wrong bar are dropped, while a song without drums stays one.
 */
export function recountDrumPart(
  before: Rhythm,
  after: Rhythm,
  recount: Recount | null,
): DrumPart | undefined {
  let part = before.drumPart;
  if (!part || (!recount && part.loops.length > 0)) return undefined;
  const sameBeat = nearestOctave(beatBpm(after) / beatBpm(before)) === 1;
  // Where the beat turns out to split in three, a straight offbeat was its last third.
  if (sameBeat && !isCompound(before.timeSig) && isCompound(after.timeSig))
    part = regridPart(part, swingTo(3, before.timeSig));
  return regridPart(part, recountTo(before, after, recount));
}

function withHatRate(loop: DrumLoop, groove: Groove): DrumLoop {
  const { stepsPerQuarter, hat } = loop;
  const written: readonly number[] = WRITTEN_STEPS[stepsPerQuarter];
  const digits = Array.from(hat, (digit, step) => {
    const place = step % stepsPerQuarter;
    if (groove === 'eighth') return place === 0 || place === written[2] ? digit : '0';
    if (!written.includes(place)) return digit;
    return Math.max(...Array.from(hat.slice(step - place, step - place + stepsPerQuarter), Number));
  });
  return { ...loop, hat: digits.join('') };
}

/** The drums in the groove and feel of `after`, where the player has overruled those of `before`. */
export function restyleDrumPart(before: Rhythm, after: Rhythm): DrumPart | undefined {
  const regrids = gridFor(before) !== gridFor(after);
  if (!before.drumPart || (!regrids && before.groove === after.groove)) return before.drumPart;
  const part = regrids
    ? regridPart(before.drumPart, swingTo(gridFor(after), after.timeSig))
    : before.drumPart;
  return { ...part, loops: part.loops.map((loop) => withHatRate(loop, after.groove)) };
}
