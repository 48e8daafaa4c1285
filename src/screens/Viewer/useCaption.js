import { useTranslation } from 'react-i18next';
import { formatPhotoCaption } from '@/utils/formatPhotoCaption';
import { useFormatters } from '@/utils/useFormatters';

/** Returns the date and place of `photo`, or "Undated" if it has neither. */
export function useCaption(photo) {
  const { t } = useTranslation('viewer');
  return formatPhotoCaption(photo, useFormatters()) || t('info.undated');
}
