import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, SectionHeading } from '@/components/molecules';
import { useMeQuery, usePhotosInNoAlbumCountQuery } from '@/services';
import { useStores } from '@/store';
import { useStyles } from '../styles';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

/** `onOpenPage` receives the route name 'ServerInfo' or 'ChangePassword'. */
export const LibrarySection = observer(function LibrarySection({
  selectedPage,
  onOpenPage,
}) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const navigation = useNavigation();
  const { server } = useStores().session;
  const hasPassword = useMeQuery().data?.hasPassword;
  const { data: photoCount, refetch } = usePhotosInNoAlbumCountQuery();
  useRefetchOnFocus(refetch);

  return (
    <View style={styles.section}>
      <SectionHeading isSmall title={t('library')} />
      <ListRow title={t('serverAddress')} subtitle={server.baseUrl} />
      <ListRow
        title={t('serverInfo.title')}
        subtitle={t('serverInfo.version', { version: server.version })}
        isSelected={selectedPage === 'ServerInfo'}
        onPress={() => onOpenPage('ServerInfo')}
      />
      <ListRow
        title={t('photosInNoAlbum')}
        subtitle={
          photoCount !== undefined &&
          t('common:photoCount', { count: photoCount })
        }
        onPress={() => navigation.navigate('PhotosInNoAlbum')}
        style={!hasPassword && styles.lastRow}
      />
      {hasPassword && (
        <ListRow
          title={t('password.title')}
          isSelected={selectedPage === 'ChangePassword'}
          onPress={() => onOpenPage('ChangePassword')}
          style={styles.lastRow}
        />
      )}
    </View>
  );
});
