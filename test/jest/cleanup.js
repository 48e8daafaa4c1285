const cleanups = [];

/** Runs `cleanup` after the current test, latest registration first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}
