import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { ErrorMessage, RetryButton } from '@/components/molecules';
import { useIsOffline } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { ShareLinkCard } from './ShareLinkCard';
import { ShareLinkSkeleton } from './ShareLinkSkeleton';
import { useStyles } from './styles';

export function ActiveLinks({ album, linksQuery }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = linksQuery;
  const shareLinks = data?.shareLinks;

  if (shareLinks?.length > 0) {
    return shareLinks.map(shareLink => (
      <ShareLinkCard key={shareLink.id} album={album} shareLink={shareLink} />
    ));
  }
  if (shareLinks || (error && isOffline)) {
    return (
      <View style={styles.placeholder}>
        <Text color="textMuted" isCentered>
          {t(shareLinks ? 'noLinks' : 'common:offline.notSavedMessage')}
        </Text>
      </View>
    );
  }
  if (error) {
    return (
      <View style={styles.card}>
        <ErrorMessage
          message={t('linksFailed')}
          advice={getErrorMessage(t, error)}
        />
        <RetryButton isCompact isBusy={isFetching} onPress={() => refetch()} />
      </View>
    );
  }
  return <ShareLinkSkeleton />;
}
