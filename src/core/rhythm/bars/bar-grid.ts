import type { StepGrid } from '@/core/music/drum-part';
import type { Rhythm } from '@/core/music/rhythm';
import { sixteenthPlaces } from '@/core/music/rules';
import { isCompound, readTimeSig } from '@/core/music/time-signature';

import { upTo } from '../part/table';

export type Counting = Pick<Rhythm, 'timeSig' | 'swingUnit' | 'swingRatio'>;

/** The places in a bar where a drum may be struck. */
export interface BarGrid {
  /** Where each step falls in its beat, from 0 to 1. */
  readonly places: readonly number[];
  readonly stepsPerBar: number;
  /** The beat's main offbeat, in steps: the eighth that follows it, or the one that leads to the next. */
  readonly offbeat: number;
  /** The even grid that the steps are written on, and each step's place on it within its beat. */
  readonly written: {
    readonly stepsPerQuarter: StepGrid['stepsPerQuarter'];
    readonly slots: readonly number[];
    readonly slotsPerBeat: number;
  };
}

function beatOf({ timeSig, swingUnit, swingRatio }: Counting): Omit<BarGrid, 'stepsPerBar'> {
  if (isCompound(timeSig)) {
    const slots = upTo(6);
    return {
      places: slots.map((step) => step / 6),
      offbeat: 4,
      written: { stepsPerQuarter: 4, slots, slotsPerBeat: 6 },
    };
  }
  // Half a beat cannot hold triplets, so the eighths of 7/8 are never swung.
  const unit = swingUnit === 'eighth' && !Number.isInteger(readTimeSig(timeSig).beats) ? null : swingUnit;
  const places = sixteenthPlaces(unit, swingRatio);
  if (unit === 'eighth') {
    return {
      places: places.slice(0, 3),
      offbeat: 2,
      written: { stepsPerQuarter: 3, slots: upTo(3), slotsPerBeat: 3 },
    };
  }
  return unit === 'sixteenth'
    ? { places, offbeat: 2, written: { stepsPerQuarter: 6, slots: [0, 2, 3, 5], slotsPerBeat: 6 } }
    : { places, offbeat: 2, written: { stepsPerQuarter: 4, slots: upTo(4), slotsPerBeat: 4 } };
}

export function barGridOf(counting: Counting): BarGrid {
  const beat = beatOf(counting);
  return { ...beat, stepsPerBar: readTimeSig(counting.timeSig).beats * beat.places.length };
}

/** Beats a bar as the networks are told it: 2, 3 or 4, and 5 for any odd meter. */
export function meterInput({ stepsPerBar, places }: BarGrid): number {
  const beats = stepsPerBar / places.length;
  return Number.isInteger(beats) ? Math.min(5, beats) : 5;
}

/** Lays the values of whole bars' steps on the written grid, with zeros between them. */
export function onWrittenGrid(values: readonly number[], { places, written }: BarGrid): number[] {
  const row = Array<number>((values.length / places.length) * written.slotsPerBeat).fill(0);
  values.forEach((value, step) => {
    row[Math.floor(step / places.length) * written.slotsPerBeat + written.slots[step % places.length]] =
      value;
  });
  return row;
}
