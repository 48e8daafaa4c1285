import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/atoms';
import { CardRow } from '../CardRow/CardRow';
import { CollageSkeleton } from '../Collage/Collage';
import { useColumnCount } from '../columns';
import { useStyles } from './styles';

const ROW_INDEXES = [0, 1, 2];

export function AlbumListSkeleton() {
  const styles = useStyles();
  const columnCount = useColumnCount();

  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton style={styles.groupTag} />
      {ROW_INDEXES.map(rowIndex => (
        <CardRow
          key={rowIndex}
          columnCount={columnCount}
          hasDivider={rowIndex > 0}
          renderCell={columnIndex => (
            <>
              <CollageSkeleton seed={String(rowIndex + columnIndex)} />
              <View style={styles.caption}>
                <Skeleton style={styles.number} />
                <View style={styles.texts}>
                  <Skeleton style={styles.title} />
                  <Skeleton style={styles.details} />
                </View>
              </View>
            </>
          )}
        />
      ))}
    </SkeletonGroup>
  );
}
