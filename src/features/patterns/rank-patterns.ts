import type { Rhythm } from '@/features/rhythm/types';

import { toFigure, type Figure } from './figure';
import { gradeMatches, profileSong, scoreOf } from './matches';
import { pedalBpm } from './pedal-tempo';
import { explain, type Reason } from './reasons';
import type { Catalog, KnownPattern, Pattern } from './types';

export interface RankItem {
  readonly pattern: Pattern;
  readonly score: number;
  readonly reasons: readonly Reason[];
  /** The tempo to set on the pedal for this pattern. */
  readonly pedalBpm: number;
}

type Standing = Omit<RankItem, 'reasons'>;

function remember<Key, Value>(
  cache: Pick<Map<Key, Value>, 'get'> & { set(key: Key, value: Value): unknown },
  key: Key,
  make: () => Value,
): Value {
  const known = cache.get(key);
  if (known !== undefined) return known;
  const value = make();
  cache.set(key, value);
  return value;
}

const figures = new WeakMap<KnownPattern, Figure>();
const figureOf = (pattern: KnownPattern) => remember(figures, pattern, () => toFigure(pattern));

function distanceToDefault({ pattern, pedalBpm }: Standing): number {
  return pattern.role === 'unread' ? Number.MAX_SAFE_INTEGER : Math.abs(pedalBpm - pattern.defaultBpm);
}

function compare(a: Standing, b: Standing): number {
  return b.score - a.score || distanceToDefault(a) - distanceToDefault(b);
}

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(rhythm: Rhythm, catalog: Catalog): RankItem[] {
  const song = profileSong(rhythm);
  const tempos = new Map<string, number>();
  const items = catalog.patterns.map((pattern): RankItem => {
    const timeSig = pattern.role === 'unread' ? rhythm.timeSig : pattern.timeSig;
    const tempo = remember(tempos, timeSig, () => pedalBpm(rhythm, timeSig));
    if (pattern.role === 'unread') return { pattern, score: 0, reasons: ['unread'], pedalBpm: tempo };
    const figure = figureOf(pattern);
    const matches = gradeMatches(song, pattern, figure, tempo);
    return {
      pattern,
      score: scoreOf(matches),
      reasons: explain(song, pattern, figure, matches, tempo),
      pedalBpm: tempo,
    };
  });
  return items.sort(compare);
}

export function topPattern(rhythm: Rhythm, catalog: Catalog): Pattern {
  return rankPatterns(rhythm, catalog)[0].pattern;
}
