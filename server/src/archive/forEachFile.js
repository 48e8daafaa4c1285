import pMap from 'p-map';

// The files that are not being read wait for a flush, and the file system
// commits concurrent flushes together.
const MAX_PARALLEL_FILES = 16;

/**
 * Calls `processFile` for each of `files`, concurrently. After a failure it starts
 * no further call, and throws the first error once the calls in progress have
 * ended, so that none outlives the caller's lock or database connection.
 */
export async function forEachFile(files, processFile) {
  const errors = [];

  async function* iterateUntilFailure() {
    try {
      for await (const file of files) {
        if (errors.length > 0) {
          return;
        }
        yield file;
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await pMap(
    iterateUntilFailure(),
    file => processFile(file).catch(error => errors.push(error)),
    { concurrency: MAX_PARALLEL_FILES },
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
