import type { KnownPattern } from '@/core/catalog/types';
import type { SongTimeSig } from '@/core/music/rhythm';
import { readTimeSig } from '@/core/music/time-signature';
import { clamp } from '@/lib/numbers';

import { accentFit } from './accent-fit';
import { figureOf, toFigure, type Figure } from './figure';
import { weighName } from './named-beats';
import type { SongDescription } from './types';

const METER_MATCH = { sameMeter: 1, tripletKin: 0.85, waltzKin: 0.6, otherMeter: 0 };
const OTHER_SWING = 0.35;
const TRIPLETS_FOR_SWING = 0.5;
const TEMPO_FALLOFF_BPM = 20;

const GROOVE_FLOOR = 0.3;
const GROOVE_ACCENTS = 0.58;
const GROOVE_USE = 0.12;
/** Most beats share a backbeat and score above 0.8, so the top of the scale is stretched. */
const FIT_CONTRAST = 3;
const MOST_LISTED_SONGS = 250;
const TRUST_WITHOUT_SNARE = 0.6;

/** What a drummer plays when the song gives no lead. */
const PLAIN_BARS: Partial<Record<SongTimeSig, readonly [kick: string, snare: string]>> = {
  '4/4': ['9000000090000000', '0000900000009000'],
  '3/4': ['900000000000', '000090009000'],
  '6/8': ['900000000000', '000000900000'],
  '12/8': ['900000000000', '000000900000'],
};

export type MeterKinship = keyof typeof METER_MATCH;

/** What the ranking needs of a song, worked out once for all patterns. */
export interface SongProfile {
  readonly rhythm: SongDescription;
  readonly heard: Figure;
  readonly plain: Figure;
  /** From 0 to 1: how far the heard kick and snare count, against a plain beat. */
  readonly trust: number;
}

export interface Matches {
  readonly kinship: MeterKinship;
  readonly meter: number;
  readonly groove: number;
  readonly feel: number;
  readonly tempo: number;
  /** The fit to the heard accents, or to a plain beat where no drums were heard. Null if not compared. */
  readonly accents: number | null;
}

export function profileSong(rhythm: SongDescription): SongProfile {
  const features = rhythm.features ?? { kickAccents: '', snareAccents: '', drumPresence: 0 };
  const heard = toFigure({ ...rhythm, ...features });
  const [kickAccents, snareAccents] = PLAIN_BARS[rhythm.timeSig] ?? ['9', ''];
  const timeSig = rhythm.timeSig === '12/8' ? '6/8' : rhythm.timeSig;
  const hasHits = heard.kick.hits.length + heard.snare.hits.length > 0;
  // Outside the beats known by name, a missing snare is more often buried in the mix than absent.
  const snareIsBuried = heard.name === null && !/[5-9]/.test(features.snareAccents);
  const presence = clamp((features.drumPresence - 0.2) / 0.5, 0, 1);
  return {
    rhythm,
    heard,
    plain: toFigure({ timeSig, swingUnit: null, kickAccents, snareAccents }),
    trust: hasHits ? presence * (snareIsBuried ? TRUST_WITHOUT_SNARE : 1) : 0,
  };
}

function kinshipOf(song: SongProfile, pattern: KnownPattern): MeterKinship {
  const { family } = readTimeSig(pattern.timeSig);
  const songFamily = song.heard.signature.family;
  if (family === songFamily) return 'sameMeter';
  if (family !== 'compound' && songFamily !== 'compound') return 'otherMeter';
  const [simpleFamily, simple] = family === 'compound' ? [songFamily, song.rhythm] : [family, pattern];
  if (simpleFamily === 'triple') return simple.swingUnit === null ? 'waltzKin' : 'otherMeter';
  return simpleFamily === 'duple' && simple.swingUnit === 'eighth' ? 'tripletKin' : 'otherMeter';
}

function feelMatch(
  { feel, swingUnit }: SongDescription,
  pattern: KnownPattern,
  kinship: MeterKinship,
): number {
  if (feel === pattern.feel) return swingUnit === pattern.swingUnit ? 1 : OTHER_SWING;
  // 12/8 counts as straight, yet suits a shuffle better than a straight 4/4 does.
  return kinship === 'tripletKin' ? TRIPLETS_FOR_SWING : 0;
}

function tempoFit(pedalBpm: number, { bpmMin, bpmMax }: KnownPattern): number {
  return clamp(1 - Math.max(bpmMin - pedalBpm, pedalBpm - bpmMax) / TEMPO_FALLOFF_BPM, 0, 1);
}

function accentsMatch({ heard, plain, trust }: SongProfile, pattern: KnownPattern): number {
  const figure = figureOf(pattern);
  const heardFit = trust > 0 ? weighName(accentFit(heard, figure).fit, heard.name, pattern) : 0;
  const plainFit = trust < 1 ? accentFit(plain, figure).fit : 0;
  return trust * heardFit + (1 - trust) * plainFit;
}

function grooveMatch(accents: number, { listedSongs }: KnownPattern): number {
  const use = Math.min(1, Math.log1p(listedSongs) / Math.log1p(MOST_LISTED_SONGS));
  return GROOVE_FLOOR + GROOVE_ACCENTS * accents ** FIT_CONTRAST + GROOVE_USE * use;
}

/** Comparing the accents is the costly part, so `assumedAccents` can stand in for it to bound a score. */
export function gradeMatches(
  song: SongProfile,
  pattern: KnownPattern,
  pedalBpm: number,
  assumedAccents?: number,
): Matches {
  const tempo = tempoFit(pedalBpm, pattern);
  // A sound check or another song's arrangement is no beat to play along with, in any meter or feel.
  if (pattern.role !== 'groove')
    return { kinship: 'otherMeter', meter: 0, groove: 0, feel: 0, tempo, accents: null };
  const kinship = kinshipOf(song, pattern);
  const sameGroove = pattern.groove === song.rhythm.groove;
  const comparable = sameGroove && (kinship === 'sameMeter' || kinship === 'tripletKin');
  const accents = comparable ? (assumedAccents ?? accentsMatch(song, pattern)) : null;
  return {
    kinship,
    meter: METER_MATCH[kinship],
    groove: sameGroove ? grooveMatch(accents ?? 0, pattern) : 0,
    feel: feelMatch(song.rhythm, pattern, kinship),
    tempo,
    accents,
  };
}

/** Out of 100, to one decimal, so that scores which look the same are the ones that tie. */
export function scoreOf({ meter, groove, feel, tempo }: Matches): number {
  return Math.round(1000 * (0.35 * meter + 0.25 * groove + 0.2 * feel + 0.2 * tempo)) / 10;
}
