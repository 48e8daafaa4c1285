import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
// Two columns of a phone's width, at the default text size.
const TWO_COLUMN_MIN_WIDTH = 720;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isLandscape = width > height;

  return {
    width,
    height,
    fontScale,
    isTablet,
    isLandscape,
    isShort: isLandscape && !isTablet,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH * Math.max(fontScale, 1),
  };
}
