/** Calls `computeValue` once per argument object, which must never be mutated. */
export function memoizeByIdentity<K extends object, V>(computeValue: (key: K) => V): (key: K) => V {
  const cache = new WeakMap<K, V>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, computeValue(key));
    return cache.get(key) as V;
  };
}
