import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
// Two columns of a phone's width, at the default text size.
const TWO_COLUMN_MIN_WIDTH = 720;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    width,
    height,
    fontScale,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH * Math.max(fontScale, 1),
  };
}
