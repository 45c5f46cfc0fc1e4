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

export function hasSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Caches the result of the most recent call only, for results that are too large to accumulate. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!lastCall || !hasSameItems(lastCall.args, args)) {
      lastCall = { args, result: compute(...args) };
    }
    return lastCall.result;
  };
}
