import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/components/molecules';
import { FullScreenState } from '@/components/template';
import { useAlbumQuery, usePhotosQuery } from '@/services';
import { ThemeProvider } from '@/theme';
import { SlideshowPlayer } from './SlideshowPlayer';

export function SlideshowScreen({ navigation, route }) {
  const { t } = useTranslation('viewer');
  const { albumId } = route.params;
  const { data: album } = useAlbumQuery(albumId);
  const photosQuery = usePhotosQuery({ albumId }, { refetchOnMount: false });
  const { data, error, refetch, isFetching, hasNextPage } = photosQuery;

  function closeSlideshow() {
    navigation.goBack();
  }

  if (!data) {
    return (
      <FullScreenState onClose={closeSlideshow}>
        {error && (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        )}
      </FullScreenState>
    );
  }

  const photos = data.photos.filter(photo => photo.kind === 'image');
  if (photos.length === 0 && !hasNextPage) {
    const hasVideos = data.photos.length > 0;
    return (
      <FullScreenState onClose={closeSlideshow}>
        <EmptyState
          icon={hasVideos ? Film : Images}
          title={t('slideshow.emptyTitle')}
          message={
            hasVideos ? t('slideshow.onlyVideos') : t('slideshow.noPhotos')
          }
          action={{ label: t('slideshow.back'), onPress: closeSlideshow }}
        />
      </FullScreenState>
    );
  }

  return (
    <ThemeProvider scheme="dark">
      <SlideshowPlayer
        title={album?.title}
        photos={photos}
        photosQuery={photosQuery}
        onClose={closeSlideshow}
      />
    </ThemeProvider>
  );
}
