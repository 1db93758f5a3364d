import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { setStore } from '@/data/sets/set-store';
import { stagePlaces } from '@/data/sets/stage-place';

import { openSet, openStage } from '../open-set';

/** An app that was stopped on stage starts there again, unless a link asks for another screen. */
export function useStageReturn(): void {
  const [firstPath] = useState(usePathname());
  useEffect(() => {
    const left = [...stagePlaces.get().items.values()].find(
      ({ id, onStage }) => onStage && setStore.get().items.has(id),
    );
    if (!left || firstPath !== '/') return;
    openSet(left.id);
    openStage(left.id);
  }, [firstPath]);
}
