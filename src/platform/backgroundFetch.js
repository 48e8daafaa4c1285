import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 30,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
  // requiredNetworkType is unset because Android's network constraint demands
  // internet access, which a home network may lack.
};

// The system throttles an app that leaves a task unfinished.
async function runTask(taskId, task) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Registers the `task` that Android runs after the app is terminated. */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}

export const backgroundFetch = {
  async start(task) {
    // configure rejects on iOS when Background App Refresh is off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      FETCH_OPTIONS,
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },

  stop: () => BackgroundFetch.stop(),
};
