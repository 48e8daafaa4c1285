import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Image, View } from 'react-native';
import { useMediaSource } from '@/services';
import { usePlatform } from '@/store';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';
import { createThumbHashSource } from './thumbHashSource';

/**
 * Shows the image at the API path `path`, over its ThumbHash until it loads.
 * `onError` is called once a reload with a renewed token has failed too.
 */
export function RemoteImage({
  path,
  thumbHash,
  resizeMode = 'cover',
  onLoad,
  onError,
  style,
}) {
  const styles = useStyles();
  const { CachedImage } = usePlatform();
  const media = useMediaSource(path);
  // A path, not a flag: a recycled cell keeps its state when `path` changes.
  const [loadedPath, setLoadedPath] = useState(null);
  const placeholderSource = useMemo(
    () => (thumbHash ? createThumbHashSource(thumbHash) : null),
    [thumbHash],
  );
  const reportFailure = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (media.hasFailed) {
      reportFailure();
    }
  }, [media.hasFailed]);

  function handleLoad(event) {
    setLoadedPath(path);
    onLoad?.(event);
  }

  const isLoaded = loadedPath === path;

  return (
    <View style={[styles.frame, style]}>
      {!isLoaded && placeholderSource && (
        <Image
          source={placeholderSource}
          resizeMode={resizeMode}
          fadeDuration={0}
          style={styles.layer}
        />
      )}
      {media.hasFailed && !placeholderSource && (
        <Icon icon={ImageOff} color="disabled" maxFontScale={1} />
      )}
      <CachedImage
        // A new native view for each path, so that a recycled cell never shows
        // its previous image.
        key={`${path}:${media.loadKey}`}
        source={media.source}
        resizeMode={resizeMode}
        onLoad={handleLoad}
        onError={media.onError}
        style={styles.layer}
      />
    </View>
  );
}
