import { bundledPatterns } from '@/core/catalog/catalog';
import type { Catalog, Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

import { candidatesOf, toCandidate } from './candidate';
import { cardVersions } from './card-versions';
import { compareGrades, gradeAt, gradeBest } from './grade';
import { GradedItem } from './graded-item';
import { profileSong, type SongProfile } from './song-profile';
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

/** The bundled catalog counts for any card, so that a pattern rated alone scores as it does in the ranking. */
function profileWithLead(song: SongDescription, patterns: readonly Pattern[] = bundledPatterns): SongProfile {
  const profile = profileSong(song);
  const leads = [...new Set([bundledPatterns, patterns])].map(
    (among) => topGrade(profile, among)?.score ?? 0,
  );
  return { ...profile, leadScore: Math.min(...leads) };
}

/** Every pattern of the catalog by falling score, then by distance to its default tempo, then in card order. */
export function rankPatterns(song: SongDescription, { patterns }: Catalog): RankItem[] {
  const profile = profileWithLead(song, patterns);
  return candidatesOf(patterns)
    .map((candidate) => gradeBest(profile, candidate))
    .sort(compareGrades)
    .map((grade): RankItem => new GradedItem(profile, grade))
    .concat(patterns.filter(({ role }) => role === 'unread').map(unreadItem));
}

/** One pattern against the song, at its best speed unless one is given. */
export function ratePattern(song: SongDescription, pattern: Pattern, speed?: Speed): RankItem {
  if (pattern.role === 'unread') return unreadItem(pattern);
  const profile = profileWithLead(song);
  const candidate = toCandidate(pattern);
  return new GradedItem(profile, speed ? gradeAt(profile, candidate, speed) : gradeBest(profile, candidate));
}

/**
 * What to play until the player chooses: the card's own version of the song, or else the first of the ranking.
 */
export function suggestPattern(song: SongDescription, title: string, catalog: Catalog): RankItem {
  const [version] = cardVersions(title, catalog);
  if (version) return ratePattern(song, version);
  const profile = profileSong(song);
  const grade = topGrade(profile, catalog.patterns);
  return grade ? new GradedItem(profile, grade) : unreadItem(catalog.patterns[0]);
}

export function adviceStrength(song: SongDescription, { pattern, speed }: RankItem): AdviceStrength {
  if (pattern.role === 'unread') return 'nearest';
  const profile = profileSong(song);
  return strengthOf(profile, gradeAt(profile, toCandidate(pattern), speed));
}
