import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns an animated style that fades in on mount while moving from `offsetY`
 * to 0. withTiming jumps to the end when the system asks for reduced motion.
 */
export function useEntranceStyle(offsetY) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
