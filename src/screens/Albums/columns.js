import { useWindowLayout } from '@/theme';

export const COLUMN_GAP = 24;

const TWO_COLUMN_MIN_WIDTH = 560;
const THREE_COLUMN_MIN_WIDTH = 800;
const LARGE_FONT_SCALE = 1.3;

/** Returns the number of album cards in a row. */
export function useColumnCount() {
  const { width, fontScale, isLandscape } = useWindowLayout();

  if (width < TWO_COLUMN_MIN_WIDTH) {
    return 1;
  }
  const hasRoomForThree =
    isLandscape &&
    width >= THREE_COLUMN_MIN_WIDTH &&
    fontScale < LARGE_FONT_SCALE;
  return hasRoomForThree ? 3 : 2;
}
