import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumGoneState, EmptyState, ErrorState } from '@/components/molecules';
import {
  Header,
  PhotoGrid,
  Screen,
  SelectionHeader,
  useSelection,
} from '@/components/template';
import { useAlbumQuery, usePhotosQuery } from '@/services';
import { AlbumHeader } from './AlbumHeader/AlbumHeader';
import { AlbumOverview } from './AlbumOverview/AlbumOverview';

export function AlbumScreen({ navigation, route }) {
  const { albumId } = route.params;
  const [isDeleted, setIsDeleted] = useState(false);

  function leaveDeletedAlbum() {
    setIsDeleted(true);
    navigation.popTo('Tabs');
  }

  // The content would request the deleted album while the screen slides away.
  if (isDeleted) {
    return <Screen />;
  }
  // A notification can replace albumId; the selection and scroll must not stay.
  return (
    <AlbumContent
      key={albumId}
      albumId={albumId}
      navigation={navigation}
      onDeleted={leaveDeletedAlbum}
    />
  );
}

function AlbumContent({ albumId, navigation, onDeleted }) {
  const { t } = useTranslation('album');
  const source = useMemo(() => ({ albumId }), [albumId]);
  const albumQuery = useAlbumQuery(albumId);
  const photosQuery = usePhotosQuery(source);
  const selection = useSelection();
  const album = albumQuery.data;

  async function refreshAlbum() {
    const results = await Promise.all([
      albumQuery.refetch(),
      photosQuery.refetch(),
    ]);
    return { error: results.find(result => result.error)?.error };
  }

  if ([albumQuery, photosQuery].some(({ error }) => error?.status === 404)) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <AlbumGoneState onBack={navigation.goBack} />
      </Screen>
    );
  }

  if (!album && albumQuery.error) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <ErrorState
          title={t('loadFailed')}
          error={albumQuery.error}
          isRetrying={albumQuery.isFetching}
          onRetry={refreshAlbum}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <SelectionHeader
          selection={selection}
          query={photosQuery}
          totalCount={album?.photoCount}
        >
          <AlbumHeader
            album={album}
            selection={selection}
            onDeleted={onDeleted}
          />
        </SelectionHeader>
      }
    >
      <PhotoGrid
        hasDayHeaders
        source={source}
        query={photosQuery}
        selection={selection}
        album={album}
        header={<AlbumOverview album={album} selection={selection} />}
        emptyState={
          <EmptyState
            isArtworkOptional
            icon={ImagePlus}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        onRefresh={refreshAlbum}
      />
    </Screen>
  );
}
