import { useEffect } from 'react';
import { useAppContext } from '@/store';

/**
 * The system has one keep-awake flag, so its holders are counted. Returns a
 * function that acquires the flag and returns the function that releases it.
 */
export function createKeepAwakeLock(platform) {
  let holderCount = 0;

  return function acquireKeepAwake() {
    holderCount += 1;
    if (holderCount === 1) {
      platform.keepAwake.activate();
    }
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        platform.keepAwake.deactivate();
      }
    };
  };
}

/** Keeps the screen on while the component is mounted and `isActive`. */
export function useKeepAwake(isActive = true) {
  const { acquireKeepAwake } = useAppContext();
  useEffect(
    () => (isActive ? acquireKeepAwake() : undefined),
    [acquireKeepAwake, isActive],
  );
}
