import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns an animated style that fades in on mount while moving from `offsetY`
 * to 0, and reverses while `isExiting`. withTiming jumps to the end when the
 * system asks for reduced motion.
 */
export function useEntranceStyle(offsetY, isExiting = false) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isExiting ? 0 : 1, { duration: ANIMATION_DURATION_MS }),
    );
  }, [progress, isExiting]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
