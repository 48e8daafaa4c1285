import { Skeleton } from '@/components/atoms/Skeleton/Skeleton';
import { SkeletonGroup } from '@/components/atoms/SkeletonGroup/SkeletonGroup';
import { GridRow } from './GridRow';
import { useStyles } from './styles';
import { useGridLayout } from './useGridLayout';

// Enough rows to fill a tablet in portrait.
const SCREEN_ROW_COUNT = 7;

export function GridSkeleton({
  rowCount = SCREEN_ROW_COUNT,
  hasDayHeader = false,
}) {
  const styles = useStyles();
  const { columnCount } = useGridLayout();

  return (
    <SkeletonGroup>
      {hasDayHeader && <Skeleton style={styles.dayHeaderSkeleton} />}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <GridRow
          key={rowIndex}
          columnCount={columnCount}
          renderCell={() => <Skeleton style={styles.fill} />}
        />
      ))}
    </SkeletonGroup>
  );
}
