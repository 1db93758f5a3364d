export interface Store<State> {
  readonly get: () => State;
  readonly set: (state: State) => void;
  readonly subscribe: (listener: () => void) => () => void;
}

export function createStore<State>(initial: State): Store<State> {
  let state = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    set(next) {
      state = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type ReadableStore<State> = Pick<Store<State>, 'get' | 'subscribe'>;

/** Follows its sources, and tells its listeners only when `derive` gives something else. */
export function deriveStore<State>(
  sources: readonly ReadableStore<unknown>[],
  derive: () => State,
): ReadableStore<State> {
  const store = createStore(derive());
  const refresh = () => {
    const state = derive();
    if (state !== store.get()) store.set(state);
  };
  sources.forEach((source) => source.subscribe(refresh));
  return store;
}
