import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/atoms';
import {
  EmptyState,
  ErrorState,
  SegmentedControl,
  usePullToRefresh,
} from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useAlbumsQuery } from '@/services';
import { useIsOffline } from '@/store';
import { AlbumList } from './AlbumList/AlbumList';
import { AlbumListSkeleton } from './AlbumListSkeleton/AlbumListSkeleton';

const GROUPINGS = ['year', 'place'];

export function AlbumsScreen({ navigation }) {
  const { t } = useTranslation('albums');
  const isOffline = useIsOffline();
  const { data: albums, error, isFetching, refetch } = useAlbumsQuery();
  const refreshControl = usePullToRefresh(refetch);
  const [grouping, setGrouping] = useState('year');

  const openAlbum = useCallback(
    albumId => navigation.navigate('Album', { albumId }),
    [navigation],
  );

  function openAlbumForm() {
    navigation.navigate('AlbumForm', {});
  }

  function renderContent() {
    if (!albums) {
      return error ? (
        <ErrorState
          title={t('loadFailed')}
          error={error}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      ) : (
        <AlbumListSkeleton />
      );
    }
    if (albums.length === 0) {
      return (
        <EmptyState
          icon={ImagePlus}
          title={t('empty')}
          action={{
            label: t('newAlbum'),
            icon: Plus,
            isDisabled: isOffline,
            onPress: openAlbumForm,
          }}
          refreshControl={refreshControl}
        />
      );
    }
    return (
      <>
        <AlbumList
          // A new grouping starts at the top.
          key={grouping}
          albums={albums}
          grouping={grouping}
          refreshControl={refreshControl}
          onAlbumPress={openAlbum}
        />
        <FloatingButton
          icon={Plus}
          accessibilityLabel={t('newAlbum')}
          isDisabled={isOffline}
          onPress={openAlbumForm}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('title')}>
          <SegmentedControl
            isCompact
            accessibilityLabel={t('grouping.label')}
            options={GROUPINGS.map(value => ({
              value,
              label: t(`grouping.${value}`),
            }))}
            value={grouping}
            onChange={setGrouping}
          />
        </Header>
      }
    >
      {renderContent()}
    </Screen>
  );
}
