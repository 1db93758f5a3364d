import type { KnownPattern } from '@/core/catalog/types';
import { toChances } from '@/core/music/drum-part';
import { readTimeSig } from '@/core/music/time-signature';
import { memoize } from '@/lib/memoize';
import { clamp } from '@/lib/numbers';

import fitted from './typical-bars.json';

/** No bar is ever played exactly, which leaves room for a beat that the fitted songs lacked. */
const LEAST_CHANCE = 0.04;

/** Kick and snare go together. The hats of one beat are played over any other. */
export const DRUM_GROUPS = { kickAndSnare: ['kick', 'snare'], hats: ['hat'] } as const;

export type DrumGroup = keyof typeof DRUM_GROUPS;

/** A share of the bars played, then a row of digits for each drum of the group. */
type Rows = Readonly<Record<DrumGroup, readonly (readonly (number | string)[])[]>>;

/** Too few songs are in these meters to fit on, so a waltz and backbeats with loose endings stand in. */
const PLAIN_BARS: Record<string, Rows> = {
  '3/4': {
    kickAndSnare: [
      [0.75, '901010102020', '000060107010'],
      [0.25, '301020203020', '700010103010'],
    ],
    hats: [
      [0.9, '815181518151'],
      [0.1, '888888888888'],
    ],
  },
  '5/4': {
    kickAndSnare: [[1, '81113111511151113111', '11115111311131116111']],
    hats: [[1, '82'.repeat(10)]],
  },
  '7/4': {
    kickAndSnare: [[1, '8111211161112111611121114111', '1111711121117111211171114111']],
    hats: [[1, '82'.repeat(14)]],
  },
  '7/8': { kickAndSnare: [[1, '81112111611131', '11117111211161']], hats: [[1, '82'.repeat(7)]] },
};
/** The fitted songs have hardly any reggae, and would have this beat turned or filled up to four on the floor. */
const ONE_DROP = [0.015, '0000900000009000', '0000800101108001'];
const ROWS: Record<string, Rows> = {
  ...fitted,
  '4/4': { ...fitted['4/4'], kickAndSnare: [...fitted['4/4'].kickAndSnare, ONE_DROP] },
  ...PLAIN_BARS,
};

export interface TypicalBar {
  readonly weight: number;
  /** The group's drums, one after the other. */
  readonly chances: readonly number[];
}

export type TypicalBars = Readonly<Record<DrumGroup, readonly TypicalBar[]>>;

/** Songs of one kind share their typical bars. A bar of 12/8 counts as two of 6/8. */
export function kindOfBar({ timeSig, swingUnit }: Pick<KnownPattern, 'timeSig' | 'swingUnit'>): string {
  if (readTimeSig(timeSig).family === 'compound') return '6/8';
  return timeSig === '4/4' && swingUnit === 'eighth' ? 'shuffle' : timeSig;
}

const toMixture = (rows: Rows[DrumGroup]) =>
  rows.map(([weight, ...digits]) => ({
    weight: Number(weight),
    chances: toChances(digits.join('')).map((chance) => clamp(chance, LEAST_CHANCE, 1 - LEAST_CHANCE)),
  }));

/** What drummers play, as mixtures. `npm run fit:advice` writes them. */
export const typicalBars = memoize((kind: string): TypicalBars => ({
  kickAndSnare: toMixture(ROWS[kind].kickAndSnare),
  hats: toMixture(ROWS[kind].hats),
}));
