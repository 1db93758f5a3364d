import { patternStrokes } from '@/core/catalog/parts/pattern-parts';
import type { PartStrokes } from '@/core/catalog/parts/types';
import type { KnownPattern, Pattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';

import { hatSpan } from './matches';
import { styleOf, stylesOf, type PatternStyle } from './style';

/** A transition moves on by one part, so a player can hardly use more. */
const PLAYABLE_PARTS = 3;
const MOST_USE = Math.log1p(250);

/** What the ranking needs of a pattern for any song. */
export interface Candidate {
  readonly pattern: KnownPattern;
  /** Patterns with the same key are paired with a song in the same ways. */
  readonly meterKey: string;
  /** Null for a sound check or one song's arrangement. */
  readonly style: PatternStyle | null;
  /** From 0, for the pattern that players list most, to 1. */
  readonly disuse: number;
  readonly defaultOctave: number;
  /** Unpacked when first compared. */
  parts: readonly PartStrokes[] | null;
}

export const toCandidate = (pattern: KnownPattern, style = styleOf(pattern)): Candidate => ({
  pattern,
  meterKey: `${pattern.timeSig} ${pattern.swingUnit} ${hatSpan(pattern)}`,
  style: pattern.role === 'groove' ? style : null,
  disuse: pattern.listedSongs === 0 ? 1 : Math.max(0, 1 - Math.log1p(pattern.listedSongs) / MOST_USE),
  defaultOctave: Math.log2(pattern.defaultBpm),
  parts: null,
});

export const candidatesOf = memoize((patterns: readonly Pattern[]) => {
  const known = patterns.filter((pattern) => pattern.role !== 'unread');
  const styles = stylesOf(known);
  return known.map((pattern, index) => toCandidate(pattern, styles[index]));
}, new WeakMap());

export const candidateParts = (candidate: Candidate): readonly PartStrokes[] =>
  (candidate.parts ??= patternStrokes(candidate.pattern, PLAYABLE_PARTS));
