import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;

/** Tracks and controls the ResumableZoom that gets `zoomRef` and `onUpdate`. */
export function useZoom({
  rect,
  isActive,
  isSheetOpen,
  originalMinScale,
  onZoomChange,
}) {
  const zoomRef = useRef(null);
  const scale = useSharedValue(1);
  const [needsOriginal, setNeedsOriginal] = useState(false);

  function onUpdate(state) {
    'worklet';
    scale.set(state.scale);
  }

  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== Boolean(wasZoomed)) {
        scheduleOnRN(onZoomChange, isZoomed);
      }
    },
  );

  useAnimatedReaction(
    () => scale.get() > originalMinScale,
    (isAboveMinScale, wasAboveMinScale) => {
      if (isAboveMinScale && !wasAboveMinScale) {
        scheduleOnRN(setNeedsOriginal, true);
      }
    },
  );

  // The offsets of a zoomed photo do not apply to a rotated window.
  useEffect(() => {
    zoomRef.current.reset();
    setNeedsOriginal(false);
  }, [isActive, rect.width]);

  // Only an unzoomed photo fits besideSheetRect.
  useEffect(() => {
    if (isSheetOpen) {
      zoomRef.current.reset();
    }
  }, [isSheetOpen]);

  // The library's own double tap goes to maxScale, which shows too little.
  function toggleZoom({ x, y }) {
    if (scale.get() > 1) {
      zoomRef.current.reset();
      return;
    }
    zoomRef.current.setTransformState({
      scale: DOUBLE_TAP_SCALE,
      translateX: (rect.width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
      translateY: (rect.height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
    });
  }

  return { zoomRef, onUpdate, toggleZoom, needsOriginal };
}
