import { useCallback, useSyncExternalStore } from 'react';

import type { ReadableStore } from '@/lib/store';

/** Draws again only when the picked value changes. */
export function useStoreValue<State, Value>(
  store: ReadableStore<State>,
  pick: (state: State) => Value,
): Value {
  const subscribe = useCallback(
    (compare: () => void) => {
      // When a hidden Activity shows again, React subscribes anew but can miss what changed meanwhile.
      compare();
      return store.subscribe(compare);
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => pick(store.get()));
}

const whole = <State>(state: State) => state;

export const useStore = <State>(store: ReadableStore<State>): State => useStoreValue(store, whole);
