import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { Easing } from 'react-native-reanimated';

// The time for which a drag is extrapolated at its release velocity.
const PROJECTION_SEC = 0.15;

/** The distance that decides between a tap, a horizontal and a vertical drag. */
export const DRAG_THRESHOLD = 12;

export const ACTIVE_OFFSETS = [-DRAG_THRESHOLD, DRAG_THRESHOLD];

export const SNAP_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.quad),
};

/** `velocity` is in units of `value` per second. */
export function projectRelease(value, velocity) {
  'worklet';
  return value + velocity * PROJECTION_SEC;
}
