import { useMediaSource } from '@/services';
import { ImageLayer } from './ImageLayer';

/** Reports no failure, because the display rendition stays visible below it. */
export function OriginalLayer({ photo, fittedWidth }) {
  const media = useMediaSource(photo.originalUrl);
  return (
    <ImageLayer media={media} pixelSize={photo} fittedWidth={fittedWidth} />
  );
}
