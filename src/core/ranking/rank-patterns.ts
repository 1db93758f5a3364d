import type { Catalog, Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

import { candidatesOf, toCandidate } from './candidate';
import { cardVersions } from './card-versions';
import { gradeOf } from './grade';
import { gradedItem } from './graded-item';
import { orderGrades } from './order-grades';
import { profileSong } from './song-profile';
import { strengthOf } from './strength';
import { topGrade } from './top-grade';
import type { AdviceStrength, RankItem, SongDescription } from './types';

const unreadItem = (pattern: Pattern): RankItem => ({
  pattern,
  score: 0,
  pedalBpm: null,
  speed: 'same',
  reasons: ['unread'],
  partCues: [],
});

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(song: SongDescription, { patterns }: Catalog): RankItem[] {
  const profile = profileSong(song);
  const grades = candidatesOf(patterns).map((candidate) => gradeOf(profile, candidate));
  return orderGrades(profile, grades)
    .map((grade) => gradedItem(profile, grade))
    .concat(patterns.filter(({ role }) => role === 'unread').map(unreadItem));
}

/** One pattern against the song, at its best speed unless one is given, and scored as if it were to lead. */
export function ratePattern(song: SongDescription, pattern: Pattern, speed?: Speed): RankItem {
  if (pattern.role === 'unread') return unreadItem(pattern);
  const profile = profileSong(song);
  return gradedItem(profile, gradeOf(profile, toCandidate(pattern), speed));
}

/**
 * What to play until the player chooses: the card's own version of the song, or else the first of the ranking.
 */
export function suggestPattern(song: SongDescription, title: string, catalog: Catalog): RankItem {
  const [version] = cardVersions(title, catalog);
  if (version) return ratePattern(song, version);
  const profile = profileSong(song);
  const grade = topGrade(profile, catalog.patterns);
  return grade ? gradedItem(profile, grade) : unreadItem(catalog.patterns[0]);
}

export function adviceStrength(song: SongDescription, { pattern, speed }: RankItem): AdviceStrength {
  if (pattern.role === 'unread') return 'nearest';
  const profile = profileSong(song);
  return strengthOf(profile, gradeOf(profile, toCandidate(pattern), speed));
}
