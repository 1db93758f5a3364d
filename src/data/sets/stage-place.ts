import { z } from 'zod';

import { createCollection } from '@/data/collection/collection';
import { keysWithPrefix } from '@/data/collection/record-storage';

import type { SetSong } from './set-songs';

const placeSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  /** Where that entry stood, in case it is gone by the next time. */
  index: z.int().min(0),
  onStage: z.boolean(),
});

export type StagePlace = Omit<z.infer<typeof placeSchema>, 'id'>;

/** By set id. They describe this device, so they are not among the collections that are backed up. */
export const stagePlaces = createCollection({
  name: 'stage',
  schema: placeSchema,
  storage: keysWithPrefix('stage:'),
});

export function indexOfPlace(setSongs: readonly SetSong[], place: Omit<StagePlace, 'onStage'> | undefined) {
  const index = setSongs.findIndex(({ entry }) => entry.id === place?.entryId);
  return index >= 0 ? index : Math.max(0, Math.min(place?.index ?? 0, setSongs.length - 1));
}
