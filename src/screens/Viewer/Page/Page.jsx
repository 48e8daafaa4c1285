import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { computeTransform } from '../layout';
import { useStyles } from './styles';

const DISMISSED_SCALE = 0.6;

/**
 * Lays `children` out in `rect`, and moves them with the pager, the info sheet
 * and the drag that dismisses the Viewer.
 */
export function Page({
  photo,
  index,
  isActive,
  rect,
  besideSheetRect,
  pageStride,
  position,
  sheetProgress,
  dismissDistance,
  children,
}) {
  const styles = useStyles();
  const { x, y, scale } = computeTransform(photo, rect, besideSheetRect);
  const { height } = rect;

  const pagingStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStride }],
  }));

  const contentStyle = useAnimatedStyle(() => {
    const progress = sheetProgress.get();
    const distance = dismissDistance.get();
    return {
      transform: [
        { translateX: x * progress },
        { translateY: y * progress + distance },
        { scale: interpolate(progress, [0, 1], [1, scale]) },
        { scale: interpolate(distance, [0, height], [1, DISMISSED_SCALE]) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden={!isActive} style={[styles.page, pagingStyle]}>
      <Animated.View style={[styles.content, rect, contentStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
