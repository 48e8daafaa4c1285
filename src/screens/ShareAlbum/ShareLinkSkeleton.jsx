import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/atoms';
import { useStyles } from './styles';

const ACTION_NAMES = ['copy', 'send', 'revoke'];

/** A placeholder with the layout of a ShareLinkCard. */
export function ShareLinkSkeleton() {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.card, styles.skeletonCard]}
    >
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.captionSkeleton} />
      <View style={styles.actions}>
        {ACTION_NAMES.map(name => (
          <Skeleton key={name} style={styles.actionSkeleton} />
        ))}
      </View>
    </View>
  );
}
