import type { Passage } from './choose-pulse';
import { placeHits } from './grid';
import { chordChangeAt } from './harmony';
import { indexOfMax, mean } from './numbers';
import { framesPerBeat } from './timebase';
import type { Rhythm, RhythmFeatures, SongTimeSig } from './types';

const BEATS_PER_BAR: Record<SongTimeSig, number> = { '4/4': 4, '3/4': 3, '6/8': 2, '12/8': 4 };
/** A drum heard in fewer bars than this is a fill, or a mistake. */
const RAREST_ACCENT = 0.15;

type Grid = Pick<Rhythm, 'timeSig' | 'swingUnit' | 'swingRatio'>;

/** Where a beat's sixteenths fall within it. */
function slotsOf({ timeSig, swingUnit, swingRatio }: Grid): number[] {
  if (timeSig.endsWith('/8')) return [0, 1, 2, 3, 4, 5].map((slot) => slot / 6);
  if (swingUnit === 'eighth') return [0, swingRatio / 2, swingRatio, (1 + swingRatio) / 2];
  return swingUnit ? [0, swingRatio / 2, 0.5, (1 + swingRatio) / 2] : [0, 0.25, 0.5, 0.75];
}

function toDigits(shares: readonly number[]): string {
  const full = Math.max(0.5, ...shares);
  return shares.map((share) => (share < RAREST_ACCENT ? 0 : Math.round((9 * share) / full))).join('');
}

/** One bar of kick and snare, averaged over a passage and turned to start on the likeliest downbeat. */
export function measureAccents(
  passage: Passage,
  grid: Grid,
): Pick<RhythmFeatures, 'kickAccents' | 'snareAccents'> {
  const { beats, bpm } = passage.reading;
  const beatsPerBar = BEATS_PER_BAR[grid.timeSig];
  const slots = slotsOf(grid);
  const length = beatsPerBar * slots.length;
  const bars = Math.max(1, (beats.length - 1) / beatsPerBar);
  const kick: number[] = Array(length).fill(0);
  const snare: number[] = Array(length).fill(0);
  for (const hit of placeHits(passage)) {
    const nearest = indexOfMax([...slots, 1].map((slot) => -Math.abs(slot - (hit.position % 1))));
    const slot = (Math.floor(hit.position) * slots.length + nearest) % length;
    kick[slot] += hit.kick / bars;
    snare[slot] += hit.snare / bars;
  }

  const changes = beats.map((beat) => chordChangeAt(passage.chroma, beat, 2 * framesPerBeat(bpm)));
  const downbeatScores = Array.from({ length: beatsPerBar }, (_, first) => {
    const at = (drum: number[], beat: number) => drum[((first + beat) % beatsPerBar) * slots.length];
    const chordChange =
      mean(changes.filter((_, beat) => beat % beatsPerBar === first)) / (mean(changes) + 0.05);
    return chordChange + at(kick, 0) - at(snare, 0) + 0.5 * (at(snare, 1) + at(snare, beatsPerBar - 1));
  });
  const start = indexOfMax(downbeatScores) * slots.length;
  const fromDownbeat = (shares: number[]) => toDigits([...shares.slice(start), ...shares.slice(0, start)]);
  return { kickAccents: fromDownbeat(kick), snareAccents: fromDownbeat(snare) };
}
