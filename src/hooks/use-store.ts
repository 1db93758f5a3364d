import { useSyncExternalStore } from 'react';

import type { ReadableStore } from '@/lib/store';

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.get);
}
