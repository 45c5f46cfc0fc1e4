/** Caches the result of `compute` for as long as its argument, which must be immutable, is alive. */
export function memoizeByReference<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, { result: Result }>();
  return (key) => {
    let entry = cache.get(key);
    if (entry === undefined) {
      entry = { result: compute(key) };
      cache.set(key, entry);
    }
    return entry.result;
  };
}
