import { useReducedMotion } from 'react-native-reanimated';

/** The options that every stack shares. Each screen draws its own header. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : undefined,
    cardStyle: { flex: 1 },
  };
}
