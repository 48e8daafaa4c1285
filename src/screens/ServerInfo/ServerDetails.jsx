import ExternalLink from 'lucide-react-native/icons/external-link';
import Server from 'lucide-react-native/icons/server';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Icon, Text } from '@/components/atoms';
import {
  FittedHeading,
  ListRow,
  RequestErrorMessage,
  RetryButton,
} from '@/components/molecules';
import { useErrorToast } from '@/components/template';
import { useMeQuery, useServerInfoQuery } from '@/services';
import { useIsOffline, useStores } from '@/store';
import { useStyles } from './styles';

/** Shows the saved description of the server while it loads a fresh one. */
export const ServerDetails = observer(function ServerDetails() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const { baseUrl, siteName, ssoEnabled, version } = useStores().session.server;
  const { error, isFetching, refetch } = useServerInfoQuery();
  const { data: me } = useMeQuery();
  const isEncrypted = baseUrl.startsWith('https:');

  function openAdministration() {
    Linking.openURL(`${baseUrl}/admin`).catch(showErrorToast);
  }

  return (
    <>
      <View style={styles.identity}>
        <View style={styles.badge}>
          <Icon icon={Server} size={28} maxFontScale={1} color="background" />
        </View>
        <View style={styles.texts}>
          <FittedHeading variant="heading" text={siteName} />
          <Text color="textMuted">{t('serverInfo.version', { version })}</Text>
        </View>
      </View>

      {error && !isOffline && (
        <>
          <RequestErrorMessage error={error} />
          <RetryButton
            isCompact
            isBusy={isFetching}
            onPress={() => refetch()}
            style={styles.retry}
          />
        </>
      )}

      <View style={styles.rows}>
        <ListRow title={t('serverAddress')} subtitle={baseUrl} />
        <ListRow
          title={t('serverInfo.connection')}
          subtitle={t(
            isEncrypted ? 'serverInfo.encrypted' : 'serverInfo.unencrypted',
          )}
        />
        <ListRow
          title={t('serverInfo.signInMethods')}
          subtitle={t(
            ssoEnabled
              ? 'serverInfo.passwordAndSso'
              : 'serverInfo.passwordOnly',
          )}
        />
        {me && (
          <ListRow
            title={t('serverInfo.role')}
            subtitle={t(
              me.isAdmin ? 'serverInfo.administrator' : 'serverInfo.member',
            )}
          />
        )}
      </View>

      {me?.isAdmin && (
        <>
          <Text color="textMuted">{t('serverInfo.administration')}</Text>
          <Button
            label={t('serverInfo.openAdministration')}
            trailingIcon={ExternalLink}
            isDisabled={isOffline}
            onPress={openAdministration}
          />
        </>
      )}
    </>
  );
});
