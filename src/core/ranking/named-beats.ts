import type { KnownPattern } from '@/core/catalog/types';

import { figureOf, type NamedBeat } from './figure';

/** Each named beat's home style, and the share of the fit that its name settles. */
const NAMED_BEATS: Record<NamedBeat, { style: RegExp; weight: number }> = {
  oneDrop: { style: /reggae|\bska\b/i, weight: 0.4 },
  fourOnTheFloor: { style: /techno|disco/i, weight: 0.4 },
  // A jazz drummer's kick and snare follow no pattern, so they say less.
  jazzTime: { style: /jazz/i, weight: 0.6 },
};

/** The home style's other beats are the next best thing. */
const HOME_STYLE = 0.75;

const isAtHome = (beat: NamedBeat, { folder, name }: KnownPattern) =>
  NAMED_BEATS[beat].style.test(`${folder}/${name}`);

export function playsBeat(pattern: KnownPattern, beat: NamedBeat): boolean {
  // Any swung pattern may lack a backbeat, and a jazz one may have one, so there the style decides.
  return beat === 'jazzTime'
    ? pattern.feel === 'swing' && isAtHome(beat, pattern)
    : figureOf(pattern).name === beat;
}

/** Moves a fit toward the patterns that play the song's named beat, and away from the rest. */
export function weighName(fit: number, beat: NamedBeat | null, pattern: KnownPattern): number {
  if (beat === null) return fit;
  const { weight } = NAMED_BEATS[beat];
  const kinship = playsBeat(pattern, beat) ? 1 : isAtHome(beat, pattern) ? HOME_STYLE : 0;
  return (1 - weight) * fit + weight * kinship;
}
