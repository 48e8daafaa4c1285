import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    width,
    height,
    fontScale,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
  };
}
