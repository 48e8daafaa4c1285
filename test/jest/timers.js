import { act } from '@testing-library/react-native';

/**
 * Makes the global function `schedulerName` run its callbacks inside act().
 * Sheets, toasts and lists set state from timers, which can fire at any await.
 */
export function wrapSchedulerInAct(schedulerName) {
  const schedule = global[schedulerName];

  function scheduleInAct(callback, ...scheduleArguments) {
    return schedule(
      (...callbackArguments) => {
        act(() => {
          callback(...callbackArguments);
        });
      },
      ...scheduleArguments,
    );
  }

  // Testing Library detects fake timers by the properties of setTimeout.
  global[schedulerName] = Object.assign(scheduleInAct, schedule);
}

/** Installs fake timers that also advance with real time. */
export function installAdvancingTimers() {
  jest.useFakeTimers({ advanceTimers: true });
  wrapSchedulerInAct('setTimeout');
}
