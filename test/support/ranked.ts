import { bundledCatalog } from '@/core/catalog/catalog';
import { rankPatterns } from '@/core/ranking/rank-patterns';

import { aDrumPart, aLoop, aRhythm } from './rhythms';

export const rank = (song) => rankPatterns(song, bundledCatalog);
export const itemFor = (song, name) => rank(song).find(({ pattern }) => pattern.name === name);

/** What a player states of a song that has no file. */
export const stated = (overrides = {}) => ({
  bpm: 120,
  beatUnit: 'quarter',
  timeSig: '4/4',
  groove: 'eighth',
  feel: 'straight',
  swingUnit: null,
  ...overrides,
});

/** A song whose drummer plays one beat throughout. */
export const playing = (overrides, loop, drive = 0.7) =>
  aRhythm({ ...overrides, drumPart: { ...aDrumPart([aLoop(loop)]), drive } });
