import { STEPS_PER_QUARTER, VOICE_LINES, type PatternPart } from '@/core/catalog/parts/types';
import { digitPositions } from '@/core/music/bar';
import { toChances, type StepGrid } from '@/core/music/drum-part';
import { patternQuartersPerBeat, type Speed } from '@/core/music/pedal-tempo';
import { readTimeSig } from '@/core/music/time-signature';
import type { SongDescription } from '@/core/ranking/types';

/** More beats than this would leave no room between sixteenths on a phone. */
const MOST_BEATS = 8;
/** Fainter hits are bleed from other instruments or the odd variation, and would only clutter the picture. */
const FAINTEST_HEARD = 0.3;
const LOUDEST_VELOCITY = 127;

export interface DrawnHit {
  /** In the song's beats, from a bar line. */
  readonly beat: number;
  /** From just over 0 to 1. */
  readonly strength: number;
}

type Line = 'time' | 'snare' | 'kick';

export interface Lane {
  readonly line: Line;
  readonly name: 'hat' | 'ride' | 'shaker' | 'snare' | 'rim' | 'brushes' | 'kick' | 'strum' | 'bass';
  readonly song: readonly DrawnHit[];
  readonly pattern: readonly DrawnHit[];
}

/** Whole bars of the song, as on a drum chart: the highest voice first. */
export interface DrumPicture {
  readonly bars: number;
  readonly beatsPerBar: number;
  readonly lanes: readonly Lane[];
}

function heardLane(line: Line, name: Lane['name'], row: string, beatOf: (step: number) => number): Lane {
  const hits = toChances(row).map((strength, step) => ({ beat: beatOf(step), strength }));
  return { line, name, song: hits.filter(({ strength }) => strength >= FAINTEST_HEARD), pattern: [] };
}

/** The section in which the song's most played beat first comes in. */
export const mainSection = ({ drumPart }: SongDescription): number =>
  Math.max(0, drumPart?.sections.findIndex(({ loop }) => loop === 0) ?? 0);

/** What was heard in a section: its drums, or bass and strum, or an older analysis' one bar, or nothing. */
export function songPicture(song: SongDescription, section: number): DrumPicture {
  const { timeSig, swingUnit, features, drumPart } = song;
  const { beats: beatsPerBar, quartersPerBeat } = readTimeSig(timeSig);
  const onGrid = (grid: StepGrid) => (step: number) => step / (grid.stepsPerQuarter * quartersPerBeat);

  const loop = drumPart?.loops[drumPart.sections[section]?.loop ?? -1];
  if (loop) {
    const lanes = [
      heardLane('time', loop.timekeeper === 'none' ? 'hat' : loop.timekeeper, loop.hat, onGrid(loop)),
      heardLane('snare', loop.snareVoice, loop.snare, onGrid(loop)),
      heardLane('kick', 'kick', loop.kick, onGrid(loop)),
    ];
    return { bars: loop.bars, beatsPerBar, lanes };
  }
  const band = drumPart?.accompaniment;
  if (band) {
    const lanes = [
      heardLane('snare', 'strum', band.strum, onGrid(band)),
      heardLane('kick', 'bass', band.bass, onGrid(band)),
    ];
    return { bars: band.bars, beatsPerBar, lanes };
  }
  const accents = drumPart ? undefined : features;
  const positions = digitPositions(timeSig, swingUnit);
  const lanes = (['snare', 'kick'] as const).map((drum) =>
    heardLane(drum, drum, accents?.[`${drum}Accents`] ?? '', (digit) => positions[digit] * beatsPerBar),
  );
  return { bars: 1, beatsPerBar, lanes };
}

/** A loop of `length` beats, played over `span`. */
const looped = (hits: readonly DrawnHit[], length: number, span: number) =>
  Array.from({ length: Math.ceil(span / length) }, (_, turn) =>
    hits.map((hit) => ({ ...hit, beat: hit.beat + turn * length })),
  )
    .flat()
    .filter(({ beat }) => beat < span - 0.01);

/** A pattern's part over the song's picture, as they would sound together from one downbeat. */
export function withPart(
  heard: DrumPicture,
  song: SongDescription,
  part: PatternPart,
  speed: Speed,
): DrumPicture {
  const { beatsPerBar } = heard;
  const stepsPerBeat = STEPS_PER_QUARTER * patternQuartersPerBeat(song, part.timeSig, speed);
  const partBeats = (part.bars * part.stepsPerBar) / stepsPerBeat;
  const partBars = Math.ceil(partBeats / beatsPerBar - 0.01);
  const bars = Math.max(heard.bars, Math.min(partBars, Math.floor(MOST_BEATS / beatsPerBar)));
  const span = bars * beatsPerBar;

  const hasTime = heard.lanes.some(({ line }) => line === 'time');
  const lanes = hasTime ? heard.lanes : [heardLane('time', 'hat', '', Number), ...heard.lanes];
  const played = (line: Line) =>
    part.hits
      .filter(({ voice }) => VOICE_LINES[voice] === line)
      .map(({ step, velocity }) => ({ beat: step / stepsPerBeat, strength: velocity / LOUDEST_VELOCITY }));
  return {
    bars,
    beatsPerBar,
    lanes: lanes.map((lane) => ({
      ...lane,
      song: looped(lane.song, heard.bars * beatsPerBar, span),
      pattern: looped(played(lane.line), partBeats, span),
    })),
  };
}
