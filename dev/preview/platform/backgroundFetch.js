let scheduledTask = null;

/** Runs the task as the system does about every 30 minutes. */
export async function runBackgroundFetch() {
  if (!scheduledTask) {
    throw new Error('No task is scheduled: backgroundFetch.start has not run');
  }
  await scheduledTask();
}

export const backgroundFetch = {
  async start(task) {
    scheduledTask = task;
  },

  async stop() {
    scheduledTask = null;
  },
};
