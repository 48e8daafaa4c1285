/** Wraps `task` so that calls made while it runs share its one promise. */
export function shareInFlight(task) {
  let pendingPromise = null;
  return () => {
    pendingPromise ??= task().finally(() => {
      pendingPromise = null;
    });
    return pendingPromise;
  };
}
