import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { View } from 'react-native';
import { usePlatform } from '@/store';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** Draws `file` from the phone, or an icon if it cannot. `style` sizes it. */
export function LocalThumbnail({ file, style }) {
  const styles = useStyles();
  const { LocalImage } = usePlatform();
  const [failedUri, setFailedUri] = useState(null);
  // iOS would read a whole video into memory, only to find that it is no image.
  const hasPicture =
    failedUri !== file.uri && (file.kind === 'image' || !file.isTemporaryCopy);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasPicture ? (
        <LocalImage
          // A recycled cell must not keep the previous file's picture.
          key={file.uri}
          source={{ uri: file.uri }}
          resizeMode="cover"
          onError={() => setFailedUri(file.uri)}
          style={styles.image}
        />
      ) : (
        <Icon
          icon={file.kind === 'video' ? Film : ImageIcon}
          color="textMuted"
        />
      )}
    </View>
  );
}
