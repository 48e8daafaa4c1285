import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteImage } from '@/components/atoms';
import { fitPhoto } from '../layout';
import { useCaption } from '../useCaption';
import { Playback } from './Playback';
import { useStyles } from './styles';

// A narrower player has no room for its native controls.
const MIN_PLAYER_WIDTH = 320;

/** Only the active page has a player, so a video stops when it is swiped away. */
export function VideoPage({ photo, rect, isActive }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const caption = useCaption(photo);
  const size = fitPhoto(photo, rect);
  const playerWidth = Math.min(
    Math.max(size.width, MIN_PLAYER_WIDTH),
    rect.width,
  );

  return (
    <View style={styles.centeredLayer}>
      <View accessible role="img" aria-label={t('videoLabel', { caption })}>
        <RemoteImage
          path={photo.thumbUrl}
          thumbHash={photo.thumbHash}
          style={size}
        />
      </View>
      {isActive && (
        <Playback
          photo={photo}
          size={{ width: playerWidth, height: size.height }}
        />
      )}
    </View>
  );
}
