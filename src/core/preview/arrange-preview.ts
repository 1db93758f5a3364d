import { patternParts } from '@/core/catalog/parts/pattern-parts';
import type { KnownPattern } from '@/core/catalog/types';
import { beatBpm, patternQuartersPerBeat, type Speed } from '@/core/music/pedal-tempo';
import { readTimeSig } from '@/core/music/time-signature';
import type { RankItem } from '@/core/ranking/types';

import { excerptGrid, steadyGrid, type BeatGrid, type Counting } from './beat-grid';
import type { ExcerptBars } from './excerpt';
import { clickFigure, partFigure, placeHits, type Figure, type PlacedHit } from './place-hits';

/** With no song, the loop still spans what a drawing shows, and its strokes need not repeat every bar. */
const FEWEST_STEADY_BARS = 2;

export interface PatternToPlay {
  readonly pattern: KnownPattern;
  /** As the pedal counts, from 1. */
  readonly part: number;
  readonly speed: Speed;
  readonly pedalBpm: number;
}

export interface Arrangement {
  readonly grid: BeatGrid;
  readonly hits: readonly PlacedHit[];
}

/** With the part that the ranking suggests for a section. Null for a pattern whose file could not be read. */
export function patternToPlay(match: RankItem, section: number | null): PatternToPlay | null {
  const { pattern, speed, pedalBpm, partCues } = match;
  if (pattern.role === 'unread' || pedalBpm === null) return null;
  const cued = section === null ? null : partCues[section]?.part;
  return { pattern, speed, pedalBpm, part: cued ?? patternParts(pattern)[0].number };
}

function figureAndTempo(drums: PatternToPlay | 'click', { corrected }: Counting): [Figure, number] {
  if (drums === 'click') return [clickFigure(corrected.timeSig), beatBpm(corrected)];
  const parts = patternParts(drums.pattern);
  const part = parts.find(({ number }) => number === drums.part) ?? parts[0];
  const quartersPerBeat = patternQuartersPerBeat(corrected, drums.pattern.timeSig, drums.speed);
  return [partFigure(part, quartersPerBeat), drums.pedalBpm / quartersPerBeat];
}

function steadyBeats(figure: Figure, timeSig: string): number {
  const doublings = Math.ceil(Math.log2((FEWEST_STEADY_BARS * readTimeSig(timeSig).beats) / figure.beats));
  return figure.beats * 2 ** Math.max(0, doublings);
}

/** When each drum sounds: on the excerpt's beats, or with no excerpt at a steady tempo, the pedal's for a pattern. */
export function arrangePreview(
  drums: PatternToPlay | 'click',
  counting: Counting,
  excerpt: ExcerptBars | null,
): Arrangement {
  const [figure, bpm] = figureAndTempo(drums, counting);
  const grid = excerpt
    ? excerptGrid(excerpt, counting)
    : steadyGrid(bpm, steadyBeats(figure, counting.corrected.timeSig));
  return { grid, hits: placeHits(figure, grid) };
}
