import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Spinner } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { FullScreenState } from '@/components/template';
import { useKeepAwake, useNextPagePrefetch } from '@/services';
import { useIsOffline } from '@/store';
import { formatPhotoCaption } from '@/utils/formatPhotoCaption';
import { useFormatters } from '@/utils/useFormatters';
import { Slide } from './Slide/Slide';
import { SlideshowControls } from './SlideshowControls/SlideshowControls';
import { useStyles } from './styles';
import { useSlides } from './useSlides';

/** `photos` are the images that `photosQuery` has loaded so far. */
export function SlideshowPlayer({ title, photos, photosQuery, onClose }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const formatters = useFormatters();
  const isOffline = useIsOffline();
  const [isPaused, setIsPaused] = useState(false);
  const isListComplete = !photosQuery.hasNextPage || photosQuery.isError;
  const slides = useSlides({ photos, isPaused, canRestart: isListComplete });
  const { previous, current, next } = slides;
  const hasFailed = !current && !next && isListComplete;
  const isSinglePhoto = photos.length === 1 && isListComplete;
  const clearFailures = useEffectEvent(slides.clearFailures);

  useNextPagePrefetch(photosQuery, slides.remainingCount);
  useKeepAwake(!isPaused && !hasFailed);
  useEffect(() => {
    if (!isOffline) {
      clearFailures();
    }
  }, [isOffline]);

  function retryLoading() {
    slides.clearFailures();
    photosQuery.loadNextPage();
  }

  function getHint() {
    if (isSinglePhoto) {
      return t('slideshow.onePhoto');
    }
    return isPaused ? t('slideshow.tapToResume') : t('slideshow.tapToPause');
  }

  if (hasFailed) {
    return (
      <FullScreenState onClose={onClose}>
        <EmptyState
          icon={ImageOff}
          title={t('slideshow.failedTitle')}
          message={t('slideshow.failedMessage')}
          action={{
            label: t('common:retry'),
            icon: RotateCw,
            onPress: retryLoading,
          }}
        />
      </FullScreenState>
    );
  }
  return (
    <View onAccessibilityEscape={onClose} style={styles.screen}>
      <Pressable
        role="button"
        aria-label={isPaused ? t('slideshow.resume') : t('slideshow.pause')}
        disabled={isSinglePhoto}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.slideArea}
      >
        {!current && <Spinner />}
        {[previous, current, next].filter(Boolean).map(slide => (
          <Slide
            key={slide.key}
            photo={slide.photo}
            isShown={slide !== next}
            onLoad={slide === next ? slides.markNextLoaded : undefined}
            onError={slide === next ? slides.markNextFailed : undefined}
          />
        ))}
      </Pressable>
      <SlideshowControls
        title={title}
        caption={current && formatPhotoCaption(current.photo, formatters)}
        hint={getHint()}
        isPaused={isPaused}
        // The first slide shows how to pause and where to close.
        isVisible={isPaused || isSinglePhoto || !previous}
        onClose={onClose}
      />
    </View>
  );
}
