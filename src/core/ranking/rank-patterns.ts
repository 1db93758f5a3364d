import type { Catalog, Pattern } from '@/core/catalog/types';
import { pedalBpm } from '@/core/music/pedal-tempo';
import type { Rhythm } from '@/core/music/rhythm';
import { memoize } from '@/lib/memoize';

import { gradeMatches, profileSong, scoreOf } from './matches';
import { explain, type Reason } from './reasons';

export interface RankItem {
  readonly pattern: Pattern;
  readonly score: number;
  readonly reasons: readonly Reason[];
  /** The tempo to set on the pedal for this pattern. */
  readonly pedalBpm: number;
}

type Standing = Omit<RankItem, 'reasons'>;

function distanceToDefault({ pattern, pedalBpm }: Standing): number {
  return pattern.role === 'unread' ? Number.MAX_SAFE_INTEGER : Math.abs(pedalBpm - pattern.defaultBpm);
}

function compare(a: Standing, b: Standing): number {
  return b.score - a.score || distanceToDefault(a) - distanceToDefault(b);
}

const pedalTempos = (rhythm: Rhythm) => memoize((timeSig: string) => pedalBpm(rhythm, timeSig));

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(rhythm: Rhythm, catalog: Catalog): RankItem[] {
  const song = profileSong(rhythm);
  const tempoIn = pedalTempos(rhythm);
  const items = catalog.patterns.map((pattern): RankItem => {
    if (pattern.role === 'unread')
      return { pattern, score: 0, reasons: ['unread'], pedalBpm: tempoIn(rhythm.timeSig) };
    const tempo = tempoIn(pattern.timeSig);
    const matches = gradeMatches(song, pattern, tempo);
    return {
      pattern,
      score: scoreOf(matches),
      reasons: explain(song, pattern, matches, tempo),
      pedalBpm: tempo,
    };
  });
  return items.sort(compare);
}

/** The first of `rankPatterns`, without grading in full the patterns that could not beat the best so far. */
export function topPattern(rhythm: Rhythm, catalog: Catalog): Pattern {
  const song = profileSong(rhythm);
  const tempoIn = pedalTempos(rhythm);
  let best: Standing | null = null;
  for (const pattern of catalog.patterns) {
    if (pattern.role === 'unread') continue;
    const tempo = tempoIn(pattern.timeSig);
    if (best && scoreOf(gradeMatches(song, pattern, tempo, 1)) < best.score) continue;
    const standing = { pattern, score: scoreOf(gradeMatches(song, pattern, tempo)), pedalBpm: tempo };
    if (!best || compare(standing, best) < 0) best = standing;
  }
  return best?.pattern ?? catalog.patterns[0];
}
