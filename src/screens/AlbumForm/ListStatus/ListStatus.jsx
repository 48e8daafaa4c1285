import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import {
  ErrorMessage,
  ListSkeleton,
  RetryButton,
} from '@/components/molecules';
import { getErrorMessage } from '@/utils/errors';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

/** Replaces a sheet's rows with `message`, or the state of a `query` without data. */
export function ListStatus({ message, query }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  useAnnouncement(message);

  if (message) {
    return (
      <Text color="textMuted" style={styles.status}>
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
        <RetryButton
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </View>
    );
  }
  return <ListSkeleton />;
}
