import { View } from 'react-native';
import { Skeleton } from '@/components/atoms/Skeleton/Skeleton';
import { useStyles } from './styles';
import { useMapHeight } from './useMapHeight';

export function AlbumMapSkeleton({ style }) {
  const styles = useStyles();
  const height = useMapHeight();

  return (
    <View style={[styles.frame, style]}>
      <Skeleton style={[styles.grow, { height }]} />
    </View>
  );
}
