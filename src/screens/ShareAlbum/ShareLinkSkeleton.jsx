import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/atoms';
import { useStyles } from './styles';

const ACTION_NAMES = ['copy', 'send', 'revoke'];

/** A placeholder with the layout of a ShareLinkCard. */
export function ShareLinkSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup style={[styles.card, styles.skeletonCard]}>
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.captionSkeleton} />
      <View style={styles.actions}>
        {ACTION_NAMES.map(name => (
          <Skeleton key={name} style={styles.actionSkeleton} />
        ))}
      </View>
    </SkeletonGroup>
  );
}
