import { useCallback, useEffect, useState } from 'react';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '@/store';
import { projectRelease, SNAP_TIMING } from './snapping';

/**
 * The state of the info sheet, which both the sheet and the photo can drag.
 * `progress` is 0 when closed and 1 when open. The drag functions are worklets;
 * their `translation` and `velocity` are negative in the opening direction.
 */
export function useInfoSheet(sheetTravel) {
  const { backButton } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const progress = useSharedValue(0);
  const startProgress = useSharedValue(0);

  const setOpen = useCallback(
    shouldOpen => {
      setIsOpen(shouldOpen);
      progress.set(withTiming(shouldOpen ? 1 : 0, SNAP_TIMING));
    },
    [progress],
  );

  // Android's back button closes the open sheet before it closes the Viewer.
  useEffect(() => {
    if (isOpen) {
      return backButton.subscribe(() => {
        setOpen(false);
        return true;
      });
    }
  }, [backButton, isOpen, setOpen]);

  function startDrag() {
    'worklet';
    startProgress.set(progress.get());
  }

  function updateDrag(translation) {
    'worklet';
    progress.set(clamp(startProgress.get() - translation / sheetTravel, 0, 1));
  }

  function endDrag(velocity) {
    'worklet';
    const shouldOpen =
      projectRelease(progress.get(), -velocity / sheetTravel) > 0.5;
    progress.set(withTiming(shouldOpen ? 1 : 0, SNAP_TIMING));
    scheduleOnRN(setIsOpen, shouldOpen);
  }

  return { isOpen, setOpen, progress, startDrag, updateDrag, endDrag };
}
