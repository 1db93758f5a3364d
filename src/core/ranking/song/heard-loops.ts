import { secondsPerLoop, toChances, type DrumPart, type StepGrid } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { clamp, sum } from '@/lib/numbers';

import { GRADING } from '../grading';
import type { SongDescription } from '../types';
import { at } from './named-beats';
import { mapDrums, type WrittenBar, type WrittenLoop } from './written-loop';

/** Which steps of a quarter note are its four written sixteenths. A shuffle leaves the last empty. */
const WRITTEN_STEPS: Record<StepGrid['stepsPerQuarter'], readonly number[]> = {
  3: [0, 1, 2, Infinity],
  4: [0, 1, 2, 3],
  6: [0, 2, 3, 5],
};
const STATED_HATS = { eighth: [0.9, 0.03, 0.9, 0.03], sixteenth: [0.9, 0.9, 0.9, 0.9] };
/** The first engine's `drumPresence` from where its accents begin to count, and to where they count in full. */
const FAINT_DRUMS = 0.2;
const CLEAR_DRUMS = 0.7;
/** By how much strokes in the wrong places must lead, for the typical bars to be asked about the bar line. */
const SURER = { kicks: 0.3, besideBackbeat: 0.4, onOneAndThree: 0.6 };

/** What is known of a song's drums, and how far it counts against what drummers usually play. */
export interface HeardLoops {
  readonly loops: readonly WrittenLoop[];
  /** From 0, where the row says nothing, to 1. */
  readonly trust: Readonly<Record<keyof WrittenBar, number>>;
  readonly knowsDownbeat: boolean;
}

const slotsOf = <Value>({ timeSig }: SongDescription, valueAt: (slot: number) => Value) =>
  Array.from({ length: readTimeSig(timeSig).sixteenths }, (_, slot) => valueAt(slot));

const statedHats = (song: SongDescription) => slotsOf(song, (slot) => STATED_HATS[song.groove][slot % 4]);

function writtenBars(song: SongDescription, grid: StepGrid, row: string): number[][] {
  const chances = toChances(row);
  const steps = WRITTEN_STEPS[grid.stepsPerQuarter];
  return Array.from({ length: grid.bars }, (_, bar) =>
    slotsOf(song, (slot) => {
      const step = (slot >> 2) * grid.stepsPerQuarter + steps[slot & 3];
      return chances[(bar * chances.length) / grid.bars + step] ?? 0;
    }),
  );
}

/** A two-beat's snare or a syncopated kick was taken for the beat: the kicks fall between beats, or the backbeat beside its own. */
export const seemsOffTheBeat = ({ kick, snare }: WrittenBar): boolean =>
  at(kick, 2, 6, 10, 14) - at(kick, 0, 4, 8, 12) > SURER.kicks ||
  Math.max(at(snare, 3, 11), at(snare, 5, 13)) - at(snare, 4, 12) > SURER.besideBackbeat;

const seemsTurned = (bar: WrittenBar) =>
  seemsOffTheBeat(bar) || at(bar.snare, 0, 8) - at(bar.snare, 4, 12) > SURER.onOneAndThree;

function fromDrumPart(song: SongDescription, part: DrumPart): HeardLoops {
  const seconds = secondsPerLoop(part);
  const loops = part.loops.map((loop, index) => {
    const rows = mapDrums((drum) => writtenBars(song, loop, loop[drum]));
    return {
      share: seconds[index] / sum(seconds),
      bars: rows.kick.map((_, bar) => mapDrums((drum) => rows[drum][bar])),
    };
  });
  const isTurned = song.timeSig === '4/4' && loops[0].bars.every(seemsTurned);
  return { loops, trust: mapDrums(() => 1), knowsDownbeat: !isTurned };
}

/** The first engine's one bar of loudnesses. A tapped song has none, and says only how the hats go. */
function fromAccents(song: SongDescription): HeardLoops {
  const { kickAccents = '', snareAccents = '', drumPresence = 0 } = song.features ?? {};
  const presence = clamp((drumPresence - FAINT_DRUMS) / (CLEAR_DRUMS - FAINT_DRUMS), 0, 1);
  const toRow = (accents: string) => slotsOf(song, (slot) => (toChances(accents)[slot] ?? 0) ** 2);
  const bar = { kick: toRow(kickAccents), snare: toRow(snareAccents), hat: statedHats(song) };
  const trust = sum(bar.kick) + sum(bar.snare) > 0 ? presence * GRADING.accentTrust : 0;
  return {
    loops: [{ share: 1, bars: [bar] }],
    trust: { kick: trust, snare: trust, hat: 1 },
    knowsDownbeat: trust === 0,
  };
}

/** A drummer's kick follows the bass, loosely. The backbeat is the drummer's own. */
function fromAccompaniment(song: SongDescription, { accompaniment }: DrumPart): HeardLoops {
  const silence = slotsOf(song, () => 0);
  const kicks = accompaniment ? writtenBars(song, accompaniment, accompaniment.bass) : [silence];
  return {
    loops: [{ share: 1, bars: kicks.map((kick) => ({ kick, snare: silence, hat: statedHats(song) })) }],
    trust: { kick: sum(kicks.flat()) > 0 ? GRADING.bassTrust : 0, snare: 0, hat: 1 },
    knowsDownbeat: true,
  };
}

export function heardLoops(song: SongDescription): HeardLoops {
  const { drumPart } = song;
  if (!drumPart) return fromAccents(song);
  return sum(secondsPerLoop(drumPart)) > 0 ? fromDrumPart(song, drumPart) : fromAccompaniment(song, drumPart);
}
