import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns padding that clears a notch or a navigation bar in landscape. */
export function useSideInsetStyle() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
