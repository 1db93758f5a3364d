import { snapshotOf } from '@/core/catalog/chosen-pattern';
import type { Pattern } from '@/core/catalog/types';

import { songStore } from './song-store';

export const choosePattern = (songId: string, pattern: Pattern, pedalBpm: number) =>
  songStore.edit(songId, () => ({ chosenPattern: snapshotOf(pattern, pedalBpm) }));

export const forgetChoice = (songId: string) => songStore.edit(songId, () => ({ chosenPattern: null }));

export const setPedalBpm = (songId: string, pedalBpm: number) =>
  songStore.edit(songId, ({ chosenPattern }) => ({
    chosenPattern: chosenPattern && { ...chosenPattern, pedalBpm },
  }));
