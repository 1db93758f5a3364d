import type { KnownPattern } from '@/core/catalog/types';

import type { Matches, SongProfile } from './matches';
import { playsBeat } from './named-beats';

export const MATCH_REASONS = [
  'oneDrop',
  'fourOnTheFloor',
  'jazzTime',
  'sameAccents',
  'closeAccents',
  'plainBeat',
  'sameMeter',
  'tripletKin',
  'waltzKin',
  'eighthHats',
  'sixteenthHats',
  'straight',
  'shuffle',
  'swungSixteenths',
  'inTempo',
  'widelyUsed',
] as const;

export const MISS_REASONS = [
  'otherMeter',
  'busierHats',
  'sparserHats',
  'patternSwings',
  'patternStraight',
  'otherSwing',
  'songFaster',
  'songSlower',
  'otherAccents',
  'soundCheck',
  'fixedSong',
  'unread',
] as const;

export type Reason = (typeof MATCH_REASONS)[number] | (typeof MISS_REASONS)[number];

const SAME_ACCENTS = 0.93;
const CLOSE_ACCENTS = 0.78;
const OTHER_ACCENTS = 0.6;
const WIDELY_USED_SONGS = 40;

const misses = new Set<Reason>(MISS_REASONS);

export function isMiss(reason: Reason): boolean {
  return misses.has(reason);
}

function accentReason(
  { heard, trust }: SongProfile,
  pattern: KnownPattern,
  { accents }: Matches,
): Reason | null {
  if (accents === null) return null;
  if (trust < 0.5) return accents >= CLOSE_ACCENTS ? 'plainBeat' : null;
  if (heard.name !== null && playsBeat(pattern, heard.name)) return heard.name;
  if (accents >= CLOSE_ACCENTS) return accents >= SAME_ACCENTS ? 'sameAccents' : 'closeAccents';
  return accents < OTHER_ACCENTS ? 'otherAccents' : null;
}

function grooveReason({ rhythm }: SongProfile, { groove }: KnownPattern): Reason {
  if (groove === rhythm.groove) return groove === 'eighth' ? 'eighthHats' : 'sixteenthHats';
  return groove === 'eighth' ? 'sparserHats' : 'busierHats';
}

function feelReason(
  { rhythm }: SongProfile,
  { feel, swingUnit }: KnownPattern,
  { kinship }: Matches,
): Reason | null {
  if (kinship === 'tripletKin') return null;
  if (feel !== rhythm.feel) return feel === 'swing' ? 'patternSwings' : 'patternStraight';
  if (feel === 'straight') return 'straight';
  if (swingUnit !== rhythm.swingUnit) return 'otherSwing';
  return swingUnit === 'eighth' ? 'shuffle' : 'swungSixteenths';
}

function tempoReason(pedalBpm: number, { bpmMin, bpmMax }: KnownPattern): Reason {
  if (pedalBpm > bpmMax) return 'songFaster';
  return pedalBpm < bpmMin ? 'songSlower' : 'inTempo';
}

/** What matched, the most telling first, and then what did not. */
export function explain(
  song: SongProfile,
  pattern: KnownPattern,
  matches: Matches,
  pedalBpm: number,
): Reason[] {
  if (pattern.role !== 'groove') return [pattern.role === 'song' ? 'fixedSong' : 'soundCheck'];
  const matched: Reason[] = [];
  const missed: Reason[] = [];
  const add = (reason: Reason | null) => reason && (isMiss(reason) ? missed : matched).push(reason);
  add(accentReason(song, pattern, matches));
  add(matches.kinship);
  add(grooveReason(song, pattern));
  add(feelReason(song, pattern, matches));
  add(tempoReason(pedalBpm, pattern));
  if (missed.length === 0 && pattern.listedSongs >= WIDELY_USED_SONGS) add('widelyUsed');
  return matched.concat(missed);
}
