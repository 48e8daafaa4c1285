import { View } from 'react-native';
import { Skeleton } from '@/components/atoms';
import { useStyles } from './styles';

export function AlbumSummarySkeleton() {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <Skeleton style={styles.titleSkeleton} />
        <Skeleton style={styles.detailsSkeleton} />
      </View>
      <View style={styles.buttons}>
        <Skeleton style={styles.buttonSkeleton} />
        <Skeleton style={styles.buttonSkeleton} />
      </View>
    </View>
  );
}
