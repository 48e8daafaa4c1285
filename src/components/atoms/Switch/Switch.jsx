import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles';

const THUMB_TRAVEL = 24;

export function Switch({ value, onValueChange, accessibilityLabel }) {
  const styles = useStyles();
  const thumbPositionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, value && styles.thumbOn, thumbPositionStyle]}
        />
      </View>
    </Pressable>
  );
}
