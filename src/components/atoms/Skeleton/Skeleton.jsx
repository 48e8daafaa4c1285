import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

/** A pulsing block, sized by `style`. It is still under reduced motion. */
export function Skeleton({ style }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />
  );
}
