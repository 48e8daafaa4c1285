import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ACTIVE_OFFSETS, projectRelease, SNAP_TIMING } from '../snapping';

const MIN_DISMISS_DISTANCE = 140;

/**
 * Returns the gesture that moves the info sheet. A downward drag that starts
 * with the sheet closed sets `dismissDistance` instead, and can close the Viewer.
 */
export function useVerticalDrag({ infoSheet, dismissDistance, onClose }) {
  const { progress, startDrag, updateDrag, endDrag } = infoSheet;
  const canDismiss = useSharedValue(false);

  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY(ACTIVE_OFFSETS)
    .onStart(() => {
      canDismiss.set(progress.get() === 0);
      startDrag();
    })
    .onUpdate(({ translationY }) => {
      updateDrag(translationY);
      dismissDistance.set(canDismiss.get() ? Math.max(translationY, 0) : 0);
    })
    .onEnd(({ velocityY }, isSuccessful) => {
      const distance = dismissDistance.get();
      if (distance === 0) {
        endDrag(velocityY);
      } else if (
        isSuccessful &&
        projectRelease(distance, velocityY) > MIN_DISMISS_DISTANCE
      ) {
        scheduleOnRN(onClose);
      } else {
        dismissDistance.set(withTiming(0, SNAP_TIMING));
      }
    });
}
