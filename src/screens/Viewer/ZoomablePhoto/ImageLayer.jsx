import { PixelRatio } from 'react-native';
import { usePlatform } from '@/store';
import { useStyles } from './styles';

/**
 * Shows `media`, a result of useMediaSource, `fittedWidth` points wide. Android
 * decodes an image at the size of its view, so the view has the image's
 * `pixelSize` and is scaled to fit; otherwise zooming would add no detail.
 */
export function ImageLayer({ media, pixelSize, fittedWidth }) {
  const { CachedImage } = usePlatform();
  const styles = useStyles();
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();

  return (
    <CachedImage
      key={media.loadKey}
      source={media.source}
      onError={media.onError}
      style={[
        styles.layer,
        { width, height, transform: [{ scale: fittedWidth / width }] },
      ]}
    />
  );
}
