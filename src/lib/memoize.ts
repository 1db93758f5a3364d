interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  cache: NoInfer<Cache<Key, Value>> = new Map(),
) {
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) cache.set(key, (value = compute(key)));
    return value;
  };
}
