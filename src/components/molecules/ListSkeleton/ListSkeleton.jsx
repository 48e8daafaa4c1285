import { Skeleton } from '@/components/atoms/Skeleton/Skeleton';
import { SkeletonGroup } from '@/components/atoms/SkeletonGroup/SkeletonGroup';
import { useStyles } from './styles';

const ROW_WIDTHS = ['55%', '40%', '65%', '35%'];

/** A placeholder for ListRows that are loading. */
export function ListSkeleton({ style }) {
  const styles = useStyles();

  return (
    <SkeletonGroup style={style}>
      {ROW_WIDTHS.map(width => (
        <Skeleton key={width} style={[styles.row, { width }]} />
      ))}
    </SkeletonGroup>
  );
}
