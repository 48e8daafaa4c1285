import { isServerUnavailable } from './http';

const CONCURRENCY = 4;

/**
 * Awaits `task(item)` for each item, a few at a time, and returns
 * `[{ item, value, error }]` in order. Once the server is unavailable, the
 * remaining items fail with that error instead of each awaiting a timeout.
 */
export async function runBatch(items, task) {
  const outcomes = [];
  let nextIndex = 0;
  let unavailableError;

  async function runItem(item) {
    if (unavailableError) {
      return { item, error: unavailableError };
    }
    try {
      return { item, value: await task(item) };
    } catch (error) {
      if (isServerUnavailable(error)) {
        unavailableError = error;
      }
      return { item, error };
    }
  }

  async function runWorker() {
    while (nextIndex < items.length) {
      const index = nextIndex++;
      outcomes[index] = await runItem(items[index]);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return outcomes;
}

/** Returns `{ succeeded: [photo], failed: [{ photo, error }] }` for a batch of photos. */
export function summarizeOutcomes(outcomes) {
  return {
    succeeded: outcomes
      .filter(({ error }) => !error)
      .map(({ item, value }) => value ?? item),
    failed: outcomes
      .filter(({ error }) => error)
      .map(({ item, error }) => ({ photo: item, error })),
  };
}
