import { useIsFocused } from '@react-navigation/native';
import { usePhotoQuery } from '@/services';

/** Updates the cached video `photoId` when its rendition is ready. */
export function RenditionPoller({ photoId }) {
  usePhotoQuery(photoId, { enabled: useIsFocused() });
  return null;
}
