import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { computeSeekArea } from '../layout';
import { Page } from '../Page/Page';
import { ACTIVE_OFFSETS } from '../snapping';
import { VideoPage } from '../VideoPage/VideoPage';
import { ZoomablePhoto } from '../ZoomablePhoto/ZoomablePhoto';
import { useStyles } from './styles';
import { usePaging } from './usePaging';
import { useVerticalDrag } from './useVerticalDrag';

const PAGE_GAP = 16;

/**
 * Mounts the current item and its two neighbours, which preloads them. This is
 * not zoom-toolkit's Gallery because that covers its items with a gesture layer,
 * through which no touch reaches a video's controls.
 */
export function Pager({
  photos,
  index,
  layout,
  infoSheet,
  dismissDistance,
  onIndexChange,
  onTap,
  onClose,
}) {
  const styles = useStyles();
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);
  const isZoomed = zoomedPhotoId === photos[index].id;
  const pageStride = layout.windowRect.width + PAGE_GAP;
  const paging = usePaging({
    index,
    pageCount: photos.length,
    pageStride,
    onIndexChange,
  });
  const { position, startDrag, updateDrag, endDrag } = paging;

  const seekArea =
    photos[index].kind === 'video' && !infoSheet.isOpen
      ? computeSeekArea(photos[index], layout.unobstructedRect)
      : null;

  const verticalPan = useVerticalDrag({
    infoSheet,
    dismissDistance,
    onClose,
  }).enabled(!isZoomed);
  const horizontalPan = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX(ACTIVE_OFFSETS)
    .onTouchesDown(({ changedTouches: [{ y }] }, stateManager) => {
      if (seekArea && y > seekArea.top && y < seekArea.bottom) {
        stateManager.fail();
      }
    })
    .onStart(() => startDrag())
    .onUpdate(({ translationX }) => updateDrag(translationX))
    .onEnd(({ velocityX }) => endDrag(velocityX));

  function handleZoomChange(photoId, isPhotoZoomed) {
    if (isPhotoZoomed) {
      setZoomedPhotoId(photoId);
      infoSheet.setOpen(false);
    } else {
      setZoomedPhotoId(id => (id === photoId ? null : id));
    }
  }

  function renderPage(pageIndex) {
    const photo = photos[pageIndex];
    const isActive = pageIndex === index;
    const isVideo = photo.kind === 'video';
    const rect = isVideo ? layout.unobstructedRect : layout.windowRect;
    return (
      <Page
        key={photo.id}
        photo={photo}
        index={pageIndex}
        isActive={isActive}
        rect={rect}
        besideSheetRect={layout.besideSheetRect}
        pageStride={pageStride}
        position={position}
        sheetProgress={infoSheet.progress}
        dismissDistance={dismissDistance}
      >
        {isVideo ? (
          <VideoPage photo={photo} rect={rect} isActive={isActive} />
        ) : (
          <ZoomablePhoto
            photo={photo}
            layout={layout}
            isActive={isActive}
            isZoomed={photo.id === zoomedPhotoId}
            isSheetOpen={infoSheet.isOpen}
            paging={paging}
            onZoomChange={handleZoomChange}
            onTap={onTap}
          />
        )}
      </Page>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(horizontalPan, verticalPan)}>
      <View collapsable={false} style={styles.pager}>
        {[index - 1, index, index + 1]
          .filter(pageIndex => photos[pageIndex])
          .map(renderPage)}
      </View>
    </GestureDetector>
  );
}
