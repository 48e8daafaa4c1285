import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles';

const PULSE_DURATION_MS = 800;
// At MIN_OPACITY, colors.divider over the background matches colors.surface.
const MIN_OPACITY = 0.3;
const MAX_OPACITY = 0.65;

/** A pulsing block, sized by `style`. It is still under reduced motion. */
export function Skeleton({ style }) {
  const styles = useStyles();
  const opacity = useSharedValue(MIN_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MAX_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />
  );
}
