/** Caches compute's result for as long as its argument is reachable. The argument must not be mutated. */
export const memoizeByObject = <Key extends object, Value extends {}>(
    compute: (key: Key) => Value,
): ((key: Key) => Value) => {
    const cache = new WeakMap<Key, Value>()
    return key => {
        let value = cache.get(key)
        if (value === undefined) {
            value = compute(key)
            cache.set(key, value)
        }
        return value
    }
}
