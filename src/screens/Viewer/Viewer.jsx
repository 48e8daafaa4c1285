import { useEffect } from 'react';
import { ErrorState } from '@/components/molecules';
import { FullScreenState } from '@/components/template';
import { useAlbumQuery, usePhotosQuery } from '@/services';
import { PhotoBrowser } from './PhotoBrowser';

export function ViewerScreen({ navigation, route }) {
  const { source, photoId } = route.params;
  const photosQuery = usePhotosQuery(source, { refetchOnMount: false });
  const { data: album } = useAlbumQuery(source.albumId);
  const { data, error, refetch, isFetching } = photosQuery;
  const isEmpty = data?.photos.length === 0;

  // The last photo has been deleted or removed.
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  function closeViewer() {
    navigation.goBack();
  }

  function openSearch(filters) {
    navigation.popTo('Tabs', { screen: 'Search', params: { filters } });
  }

  if (!data || isEmpty) {
    return (
      <FullScreenState onClose={closeViewer}>
        {error && (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        )}
      </FullScreenState>
    );
  }
  return (
    <PhotoBrowser
      photosQuery={photosQuery}
      album={album}
      initialPhotoId={photoId}
      onSearch={openSearch}
      onClose={closeViewer}
    />
  );
}
