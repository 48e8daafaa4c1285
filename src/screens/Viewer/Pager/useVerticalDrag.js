import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ACTIVE_OFFSETS, projectRelease, SNAP_TIMING } from '../snapping';

const CLOSE_DISTANCE = 140;

/**
 * Returns the gesture that moves the info sheet, or pulls the Viewer down to
 * close it when the drag starts with the sheet closed.
 */
export function useVerticalDrag({ infoSheet, pullDistance, onClose }) {
  const { progress, startDrag, updateDrag, endDrag } = infoSheet;
  const canPull = useSharedValue(false);

  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY(ACTIVE_OFFSETS)
    .onStart(() => {
      canPull.set(progress.get() === 0);
      startDrag();
    })
    .onUpdate(({ translationY }) => {
      updateDrag(translationY);
      pullDistance.set(canPull.get() ? Math.max(translationY, 0) : 0);
    })
    .onEnd(({ velocityY }, isSuccessful) => {
      const distance = pullDistance.get();
      if (distance === 0) {
        endDrag(velocityY);
      } else if (
        isSuccessful &&
        projectRelease(distance, velocityY) > CLOSE_DISTANCE
      ) {
        scheduleOnRN(onClose);
      } else {
        pullDistance.set(withTiming(0, SNAP_TIMING));
      }
    });
}
