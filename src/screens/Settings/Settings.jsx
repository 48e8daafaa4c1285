import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Skeleton, Text } from '@/components/atoms';
import { ListRow, SectionHeading } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useMeQuery, usePhotosInNoAlbumCountQuery } from '@/services';
import { useStores } from '@/store';
import { CacheRow } from './CacheRow/CacheRow';
import { NotificationsRow } from './NotificationsRow/NotificationsRow';
import { SignOutButton } from './SignOutButton/SignOutButton';
import { useStyles } from './styles';

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { server } = useStores().session;
  const { data: me, isPending, refetch: refetchMe } = useMeQuery();
  const { data: photoCount, refetch: refetchPhotoCount } =
    usePhotosInNoAlbumCountQuery();

  // A tab stays mounted, and other members' actions change both.
  useFocusEffect(
    useCallback(() => {
      refetchMe({ cancelRefetch: false });
      refetchPhotoCount({ cancelRefetch: false });
    }, [refetchMe, refetchPhotoCount]),
  );

  return (
    <Screen isScrollable header={<Header title={t('title')} />}>
      <View style={styles.user}>
        {me && <Avatar name={me.displayName} />}
        {isPending && <Skeleton style={styles.avatarSkeleton} />}
        <View style={styles.userTexts}>
          {me && <Text variant="heading">{me.displayName}</Text>}
          {isPending && <Skeleton style={styles.nameSkeleton} />}
          <Text color="textMuted">
            {t('signedInTo', { siteName: server.siteName })}
          </Text>
        </View>
      </View>

      <View style={styles.section}>
        <SectionHeading isSmall title={t('thisPhone')} />
        <NotificationsRow />
        <CacheRow style={styles.lastRow} />
      </View>

      <View style={styles.section}>
        <SectionHeading isSmall title={t('library')} />
        <ListRow title={t('serverAddress')} subtitle={server.baseUrl} />
        <ListRow
          title={t('serverInfo.title')}
          subtitle={t('serverInfo.version', { version: server.version })}
          onPress={() => navigation.navigate('ServerInfo')}
        />
        <ListRow
          title={t('photosInNoAlbum')}
          subtitle={
            photoCount !== undefined &&
            t('common:photoCount', { count: photoCount })
          }
          onPress={() => navigation.navigate('PhotosInNoAlbum')}
          style={!me?.hasPassword && styles.lastRow}
        />
        {me?.hasPassword && (
          <ListRow
            title={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
            style={styles.lastRow}
          />
        )}
      </View>

      <SignOutButton />
    </Screen>
  );
});
