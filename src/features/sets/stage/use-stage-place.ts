import { useEffect, useState } from 'react';

import type { SetSong } from '@/data/sets/set-songs';
import { indexOfPlace, stagePlaces } from '@/data/sets/stage-place';

/**
 * The song on stage, and the ways to another. The screen moves first and the place is stored after it, so that
 * slow or full storage never holds up a gig.
 */
export function useStagePlace(setId: string, setSongs: readonly SetSong[], fromTop: boolean) {
  const [place, setPlace] = useState<{ entryId: string; index: number } | undefined>(() =>
    fromTop ? undefined : stagePlaces.get().items.get(setId),
  );
  const index = indexOfPlace(setSongs, place);
  const entryId = setSongs[index].entry.id;

  useEffect(() => {
    void stagePlaces.put({ [setId]: { entryId, index, onStage: true } });
  }, [setId, entryId, index]);

  useEffect(() => () => void stagePlaces.edit(setId, () => ({ onStage: false })), [setId]);

  const placeAt = (wanted: number) => {
    const within = Math.max(0, Math.min(wanted, setSongs.length - 1));
    return { entryId: setSongs[within].entry.id, index: within };
  };

  return {
    index,
    jumpTo: (wanted: number) => setPlace(placeAt(wanted)),
    step: (by: 1 | -1) => setPlace((current) => placeAt(indexOfPlace(setSongs, current) + by)),
  };
}
