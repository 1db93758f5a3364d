import { useSyncExternalStore } from 'react';

import type { Store } from '@/lib/store';

export function useStore<State>(store: Pick<Store<State>, 'get' | 'subscribe'>): State {
  return useSyncExternalStore(store.subscribe, store.get);
}
