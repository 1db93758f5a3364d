import type { Catalog, Pattern } from '@/core/catalog/types';
import { pedalBpm, type Speed } from '@/core/music/pedal-tempo';

import { cardVersions } from './card-versions';
import { gradeMatches, profileSong, scoreOf, type SongProfile } from './matches';
import { explain } from './reasons';
import type { AdviceStrength, RankItem, SongDescription } from './types';

export type { RankItem } from './types';

function distanceToDefault({ pattern, pedalBpm }: RankItem): number {
  return pattern.role === 'unread' ? Number.MAX_SAFE_INTEGER : Math.abs((pedalBpm ?? 0) - pattern.defaultBpm);
}

function rate(song: SongProfile, pattern: Pattern, speed: Speed = 'same'): RankItem {
  if (pattern.role === 'unread')
    return { pattern, score: 0, reasons: ['unread'], pedalBpm: null, speed, partCues: [] };
  const tempo = pedalBpm(song.rhythm, pattern.timeSig, speed);
  const matches = gradeMatches(song, pattern, tempo);
  const sections = song.rhythm.drumPart?.sections ?? [];
  return {
    pattern,
    score: scoreOf(matches),
    reasons: explain(song, pattern, matches, tempo),
    pedalBpm: tempo,
    speed,
    partCues: sections.map(({ fromSec, toSec, loop }) => ({
      fromSec,
      toSec,
      part: loop === null ? null : 1,
    })),
  };
}

/** One pattern against the song, at its best speed unless one is given. */
export function ratePattern(song: SongDescription, pattern: Pattern, speed?: Speed): RankItem {
  return rate(profileSong(song), pattern, speed);
}

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(song: SongDescription, catalog: Catalog): (RankItem & { pedalBpm: number })[] {
  const profile = profileSong(song);
  return catalog.patterns
    .map((pattern) => rate(profile, pattern))
    .map((item) => ({ ...item, pedalBpm: item.pedalBpm ?? pedalBpm(song, song.timeSig) }))
    .sort((a, b) => b.score - a.score || distanceToDefault(a) - distanceToDefault(b));
}

export function topPattern(song: SongDescription, catalog: Catalog): Pattern {
  return rankPatterns(song, catalog)[0].pattern;
}

/** What to play until the player chooses: the card's own version of the song, or else the first of the ranking. */
export function suggestPattern(song: SongDescription, title: string, catalog: Catalog): RankItem {
  return ratePattern(song, cardVersions(title, catalog)[0] ?? topPattern(song, catalog));
}

export function adviceStrength(song: SongDescription, first: RankItem): AdviceStrength {
  if (first.score < 90 || (song.bpmConfidence ?? 100) < 60) return 'nearest';
  return first.score < 97 ? 'usable' : 'close';
}
