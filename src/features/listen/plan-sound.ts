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
  readonly excerpt: Excerpt | null;
  /** Those with an excerpt, in the song's order. */
  readonly sections: readonly { section: number; fromSec: number }[];
  readonly drums: PatternToPlay | 'click';
  readonly parts: readonly number[];
}

function drumsFor(song: Song, { pattern, pedalBpm, part }: Wish, section: number | null): Plan['drums'] {
  if (!pattern) return 'click';
  const rhythm = currentRhythm(song);
  const speed = pedalBpm === undefined ? undefined : speedOfPedalBpm(rhythm, pattern.timeSig, pedalBpm);
  const suggested = patternToPlay(ratePattern(rhythm, pattern, speed), section)!;
  return { ...suggested, part: part ?? suggested.part, pedalBpm: pedalBpm ?? suggested.pedalBpm };
}

export function planSound(song: Song, wish: Wish, excerpts: readonly Excerpt[]): Plan {
  const excerpt = excerpts.find(({ section }) => section === wish.section) ?? excerpts.at(0) ?? null;
  const drums = drumsFor(song, wish, excerpt?.section ?? null);
  const counting = {
    detected: originalRhythm(song),
    corrected: currentRhythm(song),
    downbeatShift: song.correction?.downbeatShift,
  };
  const heardSections = song.analysis?.rhythm.drumPart?.sections;
  return {
    ...arrangePreview(drums, counting, excerpt),
    excerpt,
    sections: excerpts
      .map(({ section }) => ({ section, fromSec: heardSections?.[section].fromSec ?? 0 }))
      .sort((a, b) => a.section - b.section),
    drums,
    parts: wish.pattern ? patternParts(wish.pattern).map(({ number }) => number) : [],
  };
}
