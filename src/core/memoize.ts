/** Calls `computeValue` once per argument object, which must never be mutated. */
export function memoizeByIdentity<K extends object, V extends object>(
  computeValue: (key: K) => V,
): (key: K) => V {
  const cache = new WeakMap<K, V>();
  return (key) => {
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}
