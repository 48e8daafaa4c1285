import { useWindowLayout } from '@/theme';

const COLUMN_COUNTS = {
  phone: { portrait: 4, landscape: 8 },
  tablet: { portrait: 6, landscape: 9 },
};

export function useGridLayout() {
  const { isTablet, isLandscape } = useWindowLayout();
  const counts = isTablet ? COLUMN_COUNTS.tablet : COLUMN_COUNTS.phone;
  return { columnCount: isLandscape ? counts.landscape : counts.portrait };
}
