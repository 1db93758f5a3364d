import { patternParts } from '@/core/catalog/parts/pattern-parts';
import type { KnownPattern } from '@/core/catalog/types';
import { speedOfPedalBpm } from '@/core/music/pedal-tempo';
import {
  arrangePreview,
  patternToPlay,
  type Arrangement,
  type PatternToPlay,
} from '@/core/preview/arrange-preview';
import type { Excerpt } from '@/core/preview/excerpt';
import { ratePattern } from '@/core/ranking/rank-patterns';
import type { Song } from '@/data/songs/song';
import { currentRhythm, originalRhythm } from '@/data/songs/song-rhythm';

/** What the player asked to hear. Whatever is left out follows from the song. */
export interface Wish {
  /** Null is the click. */
  readonly pattern: KnownPattern | null;
  /** The player's own pedal tempo. */
  readonly pedalBpm?: number;
  readonly section?: number;
  readonly part?: number;
}

/** What is heard, and what else could be. */
export interface Plan extends Arrangement {
  /** Its place in the drum part's sections. Null when none was asked for and no excerpt plays. */
  readonly section: number | null;
  readonly excerpt: Excerpt | null;
  /** Those with an excerpt, in the song's order. */
  readonly sections: readonly { section: number; fromSec: number }[];
  readonly drums: PatternToPlay | 'click';
  readonly parts: readonly number[];
}

/** Null for the click. */
export const patternOf = ({ drums }: Plan) => (drums === 'click' ? null : drums);

function drumsFor(song: Song, { pattern, pedalBpm, part }: Wish, section: number | null): Plan['drums'] {
  if (!pattern) return 'click';
  const rhythm = currentRhythm(song);
  const speed = pedalBpm === undefined ? undefined : speedOfPedalBpm(rhythm, pattern.timeSig, pedalBpm);
  const suggested = patternToPlay(ratePattern(rhythm, pattern, speed), section)!;
  return { ...suggested, part: part ?? suggested.part, pedalBpm: pedalBpm ?? suggested.pedalBpm };
}

/** A section with no whole bar has no excerpt, and borrows its neighbour's. */
function nearestExcerpt(excerpts: readonly Excerpt[], wanted: number): Excerpt | null {
  const distance = ({ section }: Excerpt) => Math.abs(section - wanted);
  return [...excerpts].sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

export function planSound(song: Song, wish: Wish, excerpts: readonly Excerpt[]): Plan {
  const section = wish.section ?? excerpts.at(0)?.section ?? null;
  const excerpt = nearestExcerpt(excerpts, section ?? 0);
  const drums = drumsFor(song, wish, section);
  const counting = {
    detected: originalRhythm(song),
    corrected: currentRhythm(song),
    downbeatShift: song.correction?.downbeatShift,
  };
  const heardSections = song.analysis?.rhythm.drumPart?.sections;
  return {
    ...arrangePreview(drums, counting, excerpt),
    section,
    excerpt,
    sections: excerpts
      .map((kept) => ({ section: kept.section, fromSec: heardSections?.[kept.section].fromSec ?? 0 }))
      .sort((a, b) => a.section - b.section),
    drums,
    parts: wish.pattern ? patternParts(wish.pattern).map(({ number }) => number) : [],
  };
}
