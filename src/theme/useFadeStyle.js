import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** Returns an animated style that fades in or out when `isVisible` changes. */
export function useFadeStyle(isVisible) {
  return useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
}
