import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Skeleton, Text } from '@/components/atoms';
import { ErrorMessage } from '@/components/molecules';
import { getErrorMessage } from '@/utils/errors';
import { useStyles } from './styles';

const SKELETON_WIDTHS = ['64%', '48%', '56%'];

/** Replaces a sheet's rows with `message`, or the state of a `query` without data. */
export function ListStatus({ message, query }) {
  const { t } = useTranslation('common');
  const styles = useStyles();

  if (message) {
    return (
      <Text color="textMuted" aria-live="polite" style={styles.status}>
        {message}
      </Text>
    );
  }
  if (query.error) {
    return (
      <View style={styles.status}>
        <ErrorMessage
          message={t('loadFailed')}
          advice={getErrorMessage(t, query.error)}
        />
        <Button
          icon={RotateCw}
          label={t('retry')}
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.status}
    >
      {SKELETON_WIDTHS.map(width => (
        <Skeleton key={width} style={[styles.skeleton, { width }]} />
      ))}
    </View>
  );
}
