import { useStore, useStoreValue } from '@/hooks/use-store';
import { createStore } from '@/lib/store';

import { patternOf } from './plan-sound';
import { listeningStore, type PlayerState } from './player';

/** Draws again only when the picked value changes, so that a long list does not follow every change. */
export function useListening<Value>(songId: string, pick: (listening: PlayerState) => Value): Value | null {
  return useStoreValue(listeningStore, (listening) =>
    listening?.songId === songId ? pick(listening) : null,
  );
}

export const usePlayingPatternId = (songId: string) =>
  useListening(songId, ({ plan }) => patternOf(plan)?.pattern.id ?? null);

/** Its place in the drum part's sections. Null while no section plays. */
export const usePlayingSection = (songId: string) => useListening(songId, ({ plan }) => plan.section);

/** As the pedal counts. Null unless this pattern plays. */
export const usePlayingPart = (songId: string, patternId: string) =>
  useListening(songId, ({ plan }) =>
    plan.drums !== 'click' && plan.drums.pattern.id === patternId ? plan.drums.part : null,
  );

export const playerHeightStore = createStore(0);

/** The height that the floating player takes from the foot of the screen: 0 while it is hidden. */
export function usePlayerRoom(): number {
  const shown = useStoreValue(listeningStore, (listening) => (listening?.plan.drums ?? 'click') !== 'click');
  const height = useStore(playerHeightStore);
  return shown ? height : 0;
}
