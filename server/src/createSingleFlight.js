/**
 * Returns `run(key, operation)`, which calls `operation` unless a call with the
 * same `key` is still pending, and then returns that call's promise.
 */
export function createSingleFlight() {
  const promisesByKey = new Map();
  return function runOperation(key, operation) {
    if (!promisesByKey.has(key)) {
      promisesByKey.set(
        key,
        operation().finally(() => promisesByKey.delete(key)),
      );
    }
    return promisesByKey.get(key);
  };
}
