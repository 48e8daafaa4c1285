import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { View } from 'react-native';
import { usePlatform } from '@/store';
import { Hatching } from '../Hatching/Hatching';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/**
 * Draws the local image `file`, or the first frame of a video. A file that the
 * device cannot decode gets a placeholder. `style` sets the size.
 */
export function LocalThumbnail({ file, style }) {
  const styles = useStyles();
  const { LocalImage, VideoFrame } = usePlatform();
  const [failedUri, setFailedUri] = useState(null);
  const { uri } = file;
  const isVideo = file.kind === 'video';

  if (failedUri === uri) {
    return (
      <View aria-hidden style={[styles.frame, styles.placeholder, style]}>
        <Hatching />
        <Icon
          icon={isVideo ? Film : ImageIcon}
          maxFontScale={1}
          style={styles.icon}
        />
      </View>
    );
  }

  const mediaProps = { onError: () => setFailedUri(uri), style: styles.media };
  // With `key`, a recycled cell does not keep the previous file's picture.
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isVideo ? (
        <VideoFrame key={uri} uri={uri} {...mediaProps} />
      ) : (
        <LocalImage
          key={uri}
          source={{ uri }}
          resizeMode="cover"
          {...mediaProps}
        />
      )}
    </View>
  );
}
