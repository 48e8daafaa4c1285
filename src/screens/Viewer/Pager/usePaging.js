import { useLayoutEffect, useRef } from 'react';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectRelease, SNAP_TIMING } from '../snapping';

const PAGE_CHANGE_FRACTION = 0.3;
const OVERSCROLL_RESISTANCE = 0.3;

/**
 * Scrolls pages that are `pageStride` apart. `position` is a fractional index,
 * so a rotation needs no correction. The drag functions are worklets, and only
 * a drag that can interrupt a page change needs `startDrag`.
 */
export function usePaging({ index, pageCount, pageStride, onIndexChange }) {
  const position = useSharedValue(index);
  const startPosition = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const reportedIndexRef = useRef(index);
  const lastIndex = pageCount - 1;

  // An index that no drag produced comes from a change of the list or from a
  // screen reader, and applies without an animation.
  useLayoutEffect(() => {
    if (index !== reportedIndexRef.current) {
      reportedIndexRef.current = index;
      targetIndex.set(index);
      startPosition.set(index);
      position.set(index);
    }
  }, [index, position, startPosition, targetIndex]);

  function reportIndex(newIndex) {
    reportedIndexRef.current = newIndex;
    onIndexChange(newIndex);
  }

  function startDrag() {
    'worklet';
    startPosition.set(position.get());
  }

  function updateDrag(translationX) {
    'worklet';
    const draggedPosition = startPosition.get() - translationX / pageStride;
    const clampedPosition = clamp(draggedPosition, 0, lastIndex);
    const overscroll = draggedPosition - clampedPosition;
    position.set(clampedPosition + overscroll * OVERSCROLL_RESISTANCE);
  }

  function endDrag(velocityX) {
    'worklet';
    const distance = projectRelease(
      position.get() - startPosition.get(),
      -velocityX / pageStride,
    );
    const step =
      Math.abs(distance) > PAGE_CHANGE_FRACTION ? Math.sign(distance) : 0;
    const newIndex = clamp(targetIndex.get() + step, 0, lastIndex);
    targetIndex.set(newIndex);
    startPosition.set(newIndex);
    position.set(withTiming(newIndex, SNAP_TIMING));
    scheduleOnRN(reportIndex, newIndex);
  }

  return { position, startDrag, updateDrag, endDrag };
}
