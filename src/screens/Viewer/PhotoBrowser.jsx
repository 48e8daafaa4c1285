import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { SheetPresence } from '@/components/molecules';
import { usePhotoActions } from '@/components/template';
import { useNextPagePrefetch } from '@/services';
import { DateEditor } from './DateEditor/DateEditor';
import { InfoSheet } from './InfoSheet/InfoSheet';
import { Pager } from './Pager/Pager';
import { PhotoCounter } from './PhotoCounter/PhotoCounter';
import { PhotoDetails } from './PhotoDetails/PhotoDetails';
import { useStyles } from './styles';
import { Toolbar } from './Toolbar/Toolbar';
import { useCaption } from './useCaption';
import { useCurrentIndex } from './useCurrentIndex';
import { useInfoSheet } from './useInfoSheet';
import { useViewerLayout } from './useViewerLayout';

// The values of dismissDistance at which the backdrop and the controls are transparent.
const BACKDROP_FADE_DISTANCE = 400;
const CONTROLS_FADE_DISTANCE = 60;

function getTotalCount({ data, hasNextPage }, album) {
  const loadedCount = data.photos.length;
  const reportedCount = data.totalCount ?? album?.photoCount ?? 0;
  return hasNextPage ? Math.max(reportedCount, loadedCount) : loadedCount;
}

/** The Viewer once `photosQuery` holds at least one photo. */
export function PhotoBrowser({
  photosQuery,
  album,
  initialPhotoId,
  onSearch,
  onClose,
}) {
  const styles = useStyles();
  const { photos } = photosQuery.data;
  const [index, setIndex] = useCurrentIndex(photos, initialPhotoId);
  const { layout, onToolbarLayout } = useViewerLayout();
  const infoSheet = useInfoSheet(layout.sheetTravel);
  const actions = usePhotoActions({ album });
  const dismissDistance = useSharedValue(0);
  const [isImmersive, setIsImmersive] = useState(false);
  const [editedPhoto, setEditedPhoto] = useState(null);
  useNextPagePrefetch(photosQuery, photos.length - 1 - index);

  const photo = photos[index];
  const caption = useCaption(photo);
  // A tap on a video goes to its player, and could not bring the controls back.
  const areControlsVisible =
    !isImmersive || infoSheet.isOpen || photo.kind === 'video';

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - dismissDistance.get() / BACKDROP_FADE_DISTANCE, 0),
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - dismissDistance.get() / CONTROLS_FADE_DISTANCE, 0),
  }));

  function handleTap() {
    setIsImmersive(areControlsVisible && !infoSheet.isOpen);
    infoSheet.setOpen(false);
  }

  function handleAccessibilityEscape() {
    if (infoSheet.isOpen) {
      infoSheet.setOpen(false);
    } else {
      onClose();
    }
  }

  return (
    <View
      onAccessibilityEscape={handleAccessibilityEscape}
      style={styles.screen}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Pager
        photos={photos}
        index={index}
        layout={layout}
        infoSheet={infoSheet}
        dismissDistance={dismissDistance}
        onIndexChange={setIndex}
        onTap={handleTap}
        onClose={onClose}
      />
      <Animated.View
        pointerEvents="box-none"
        style={[styles.controls, controlsStyle]}
      >
        <Toolbar
          photo={photo}
          actions={actions}
          title={
            <PhotoCounter
              number={index + 1}
              totalCount={getTotalCount(photosQuery, album)}
              onStep={step => setIndex(index + step)}
            />
          }
          isVisible={areControlsVisible}
          onLayout={onToolbarLayout}
          onClose={onClose}
        />
        <InfoSheet
          infoSheet={infoSheet}
          layout={layout}
          caption={caption}
          isDimmed={!areControlsVisible}
        >
          <PhotoDetails
            photo={photo}
            album={album}
            actions={actions}
            onEditDate={() => setEditedPhoto(photo)}
            onSearch={onSearch}
          />
        </InfoSheet>
      </Animated.View>
      {actions.overlay}
      <SheetPresence>
        {editedPhoto && (
          <DateEditor
            photo={editedPhoto}
            onClose={() => setEditedPhoto(null)}
          />
        )}
      </SheetPresence>
    </View>
  );
}
