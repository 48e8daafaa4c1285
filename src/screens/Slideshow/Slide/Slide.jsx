import { useEffect, useState } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RemoteImage } from '@/components/atoms';
import { useStyles } from './styles';

const CROSSFADE_TIMING = {
  duration: 800,
  easing: Easing.inOut(Easing.quad),
  // Nothing moves in a crossfade, and a cut is the more abrupt change.
  reduceMotion: ReduceMotion.Never,
};

/**
 * Loads while transparent, and fades in over the slide below once `isShown`.
 * Falls back to the thumbnail, which is more often in the cache.
 */
export function Slide({ photo, isShown, onLoad, onError }) {
  const styles = useStyles();
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const path = hasDisplayFailed ? photo.thumbUrl : photo.displayUrl;

  useEffect(() => {
    if (isShown) {
      opacity.set(withTiming(1, CROSSFADE_TIMING));
    }
  }, [isShown, opacity]);

  return (
    <Animated.View
      testID={isShown ? 'shown-slide' : 'loading-slide'}
      // Android otherwise blends the image and its background separately.
      needsOffscreenAlphaCompositing
      style={[styles.slide, fadeStyle]}
    >
      <RemoteImage
        key={path}
        path={path}
        resizeMode="contain"
        onLoad={onLoad}
        onError={hasDisplayFailed ? onError : () => setHasDisplayFailed(true)}
        style={styles.image}
      />
    </Animated.View>
  );
}
