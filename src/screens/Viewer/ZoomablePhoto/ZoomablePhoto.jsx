import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { RemoteImage } from '@/components/atoms';
import { useMediaSource } from '@/services';
import { useIsOffline } from '@/store';
import { fitPhoto } from '../layout';
import { MediaNotice } from '../MediaNotice/MediaNotice';
import { DRAG_THRESHOLD } from '../snapping';
import { useCaption } from '../useCaption';
import { ImageLayer } from './ImageLayer';
import { OriginalLayer } from './OriginalLayer';
import { getDisplaySize, getOriginalMinScale } from './renditions';
import { useStyles } from './styles';
import { useZoom } from './useZoom';

const MAX_ZOOM_SCALE = 5;
const DOUBLE_TAP_DELAY_MS = 250;
// The library's long press cannot be disabled, and would cancel a drag that starts
// after a pause.
const LONG_PRESS_DURATION_MS = 60_000;

/** Stacks the thumbnail, the display rendition and, once zoomed, the original. */
export function ZoomablePhoto({
  photo,
  layout,
  isActive,
  isZoomed,
  isSheetOpen,
  paging,
  onZoomChange,
  onTap,
}) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const caption = useCaption(photo);
  const isOffline = useIsOffline();
  const displayMedia = useMediaSource(photo.displayUrl);
  const size = fitPhoto(photo, layout.windowRect);
  const { zoomRef, onUpdate, toggleZoom, needsOriginal } = useZoom({
    rect: layout.windowRect,
    isActive,
    isSheetOpen,
    originalMinScale: getOriginalMinScale(photo, size.width),
    onZoomChange: isPhotoZoomed => onZoomChange(photo.id, isPhotoZoomed),
  });

  const tapGesture = Gesture.Exclusive(
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .onStart(toggleZoom),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onTap),
  );

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} style={styles.fill}>
          <ResumableZoom
            ref={zoomRef}
            extendGestures
            maxScale={MAX_ZOOM_SCALE}
            tapsEnabled={false}
            panEnabled={isZoomed}
            longPressDuration={LONG_PRESS_DURATION_MS}
            onUpdate={onUpdate}
            // Panning past an edge drags the pager. The release passes no
            // velocity, so a fast pan that only reaches the edge keeps the page.
            onOverPanning={paging.updateDrag}
            onPanEnd={() => paging.endDrag(0)}
          >
            <View
              accessible
              role="img"
              aria-label={t('photoLabel', { caption })}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={onTap}
              style={[styles.frame, size]}
            >
              <RemoteImage
                path={photo.thumbUrl}
                thumbHash={photo.thumbHash}
                style={size}
              />
              <ImageLayer
                media={displayMedia}
                pixelSize={getDisplaySize(photo)}
                fittedWidth={size.width}
              />
              {needsOriginal && (
                <OriginalLayer photo={photo} fittedWidth={size.width} />
              )}
            </View>
          </ResumableZoom>
        </View>
      </GestureDetector>
      {isActive && displayMedia.hasFailed && !isOffline && (
        <View style={[styles.noticeArea, layout.unobstructedRect]}>
          <MediaNotice
            icon={ImageOff}
            message={t('photoFailed')}
            onRetry={displayMedia.retry}
          />
        </View>
      )}
    </>
  );
}
