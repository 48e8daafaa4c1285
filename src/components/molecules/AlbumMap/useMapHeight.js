import { useWindowLayout } from '@/theme';

const WINDOW_HEIGHT_FRACTION = 0.37;
const MIN_HEIGHT = 240;

/** Leaves room under the map for the album's title and its first photos. */
export function useMapHeight() {
  const { height } = useWindowLayout();
  return Math.max(Math.round(height * WINDOW_HEIGHT_FRACTION), MIN_HEIGHT);
}
