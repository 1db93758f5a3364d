import type { KnownPattern } from '@/core/catalog/types';
import { SIXTEENTH_HATS } from '@/core/music/rules';

import { candidateParts } from './candidate';
import type { Grade } from './grade';
import { kickAndSnareLikeness } from './likeness';
import type { Pairing } from './pairing';
import { NAMED_BEATS } from './song/named-beats';
import type { SongProfile } from './song-profile';
import { HOME_STYLES } from './style-costs';
import { traitsOf, type Trait } from './traits';

const MATCHES = [
  ...NAMED_BEATS,
  'gentle',
  'sameAccents',
  'closeAccents',
  'plainBeat',
  'sameMeter',
  'tripletKin',
  'waltzKin',
  'oddKin',
  'eighthHats',
  'sixteenthHats',
  'straight',
  'shuffle',
  'swungSixteenths',
  'inTempo',
] as const;

const MISSES = [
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

export type Reason = Trait | (typeof MATCHES)[number] | (typeof MISSES)[number];

const SAME_ACCENTS = 0.88;
const CLOSE_ACCENTS = 0.72;
const PLAIN_BEAT = 0.62;
const OTHER_ACCENTS = 0.55;

const matches = new Set<Reason>(MATCHES);
const misses = new Set<Reason>(MISSES);

export function kindOfReason(reason: Reason): 'trait' | 'match' | 'miss' {
  if (matches.has(reason)) return 'match';
  return misses.has(reason) ? 'miss' : 'trait';
}

function beatReason({ character }: SongProfile, { candidate, pairing }: Grade): Reason | null {
  const { style } = candidate;
  if (pairing.laid === null || style === null) return null;
  const fit = kickAndSnareLikeness(pairing.laid, candidateParts(candidate));
  const name = NAMED_BEATS.find((beat) => character[beat] > 0.5 && HOME_STYLES[beat].includes(style));
  if (name && (fit >= OTHER_ACCENTS || name === 'jazzTime')) return name;
  if (character.gentle > 0.5 && HOME_STYLES.gentle.includes(style)) return 'gentle';
  if (character.drumsHeard < 0.5) return fit >= PLAIN_BEAT ? 'plainBeat' : null;
  if (fit >= CLOSE_ACCENTS) return fit >= SAME_ACCENTS ? 'sameAccents' : 'closeAccents';
  return fit < OTHER_ACCENTS ? 'otherAccents' : null;
}

/** Sixteenths at half time are the song's eighths. */
function grooveReason({ song }: SongProfile, pattern: KnownPattern, { speed, pace }: Pairing): Reason {
  const hats = pattern.hatsPerQuarter ?? (pattern.groove === 'sixteenth' ? 4 : 2);
  const pacedGroove = hats * pace >= SIXTEENTH_HATS ? 'sixteenth' : 'eighth';
  const groove = speed === 'same' ? pattern.groove : pacedGroove;
  if (groove === song.groove) return groove === 'eighth' ? 'eighthHats' : 'sixteenthHats';
  return groove === 'eighth' ? 'sparserHats' : 'busierHats';
}

function feelReason({ song }: SongProfile, { kinship, feelKinship }: Pairing): Reason | null {
  if (feelKinship !== 'sameFeel') return feelKinship;
  if (kinship === 'tripletKin') return null;
  if (song.swingUnit === null) return 'straight';
  return song.swingUnit === 'eighth' ? 'shuffle' : 'swungSixteenths';
}

function tempoReason({ bpmMin, bpmMax }: KnownPattern, { pedalBpm }: Pairing): Reason {
  if (pedalBpm > bpmMax) return 'songFaster';
  return pedalBpm < bpmMin ? 'songSlower' : 'inTempo';
}

/** What is the pattern's own, then what matched, then what did not. */
export function explain(profile: SongProfile, grade: Grade): Reason[] {
  const { candidate, pairing } = grade;
  const { pattern } = candidate;
  if (pattern.role !== 'groove') return [pattern.role === 'song' ? 'fixedSong' : 'soundCheck'];
  const compared = [
    beatReason(profile, grade),
    pairing.kinship,
    grooveReason(profile, pattern, pairing),
    feelReason(profile, pairing),
    tempoReason(pattern, pairing),
  ].filter((reason) => reason !== null);
  const ofKind = (kind: string) => compared.filter((reason) => kindOfReason(reason) === kind);
  return [...traitsOf(pattern), ...ofKind('match'), ...ofKind('miss')];
}
