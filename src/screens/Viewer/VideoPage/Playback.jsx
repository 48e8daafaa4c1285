import CloudOff from 'lucide-react-native/icons/cloud-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaSource, useRenditionPolling } from '@/services';
import { useIsOffline } from '@/store';
import { isProcessing } from '@/utils/isProcessing';
import { MediaNotice } from '../MediaNotice/MediaNotice';
import { Player } from './Player';
import { useStyles } from './styles';

/**
 * Plays the display rendition. While that is pending it tries the original,
 * which the phone may be unable to decode.
 */
export function Playback({ photo, size }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const path = photo.isDisplayReady ? photo.displayUrl : photo.originalUrl;
  const media = useMediaSource(path);
  const positionSecRef = useRef(0);
  useRenditionPolling(photo.id, { enabled: isProcessing(photo) });

  function renderFailure() {
    if (isOffline) {
      return <MediaNotice icon={CloudOff} message={t('video.offline')} />;
    }
    if (photo.hasRenditionFailed) {
      return (
        <MediaNotice
          icon={VideoOff}
          message={t('errors:messages.RENDITION_FAILED')}
        />
      );
    }
    if (isProcessing(photo)) {
      return <MediaNotice message={t('video.processing')} />;
    }
    return (
      <MediaNotice
        icon={VideoOff}
        message={t('video.failed')}
        onRetry={media.retry}
      />
    );
  }

  return (
    <View style={styles.centeredLayer}>
      {media.hasFailed ? (
        renderFailure()
      ) : (
        <Player
          key={`${path}:${media.loadKey}`}
          media={media}
          size={size}
          positionSecRef={positionSecRef}
        />
      )}
    </View>
  );
}
