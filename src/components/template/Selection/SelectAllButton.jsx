import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms/Button/Button';
import { useErrorToast } from '../OverlayProvider/OverlayProvider';

/** Selects every photo of `query`, loading its remaining pages first. */
export const SelectAllButton = observer(function SelectAllButton({
  selection,
  query,
}) {
  const { t } = useTranslation('selection');
  const showErrorToast = useErrorToast();
  const [isLoading, setIsLoading] = useState(false);
  const photos = query.data?.photos ?? [];
  const isEverythingSelected =
    photos.length > 0 &&
    !query.hasNextPage &&
    selection.filterSelected(photos).length === photos.length;

  // The button unmounts when selection mode ends, and pages that arrive later
  // must not replace the next selection.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function selectAll() {
    setIsLoading(true);
    try {
      const allPhotos = await query.loadAllPhotos();
      if (isMountedRef.current) {
        selection.replaceSelection(allPhotos);
      }
    } catch (error) {
      showErrorToast(error);
    }
    setIsLoading(false);
  }

  return isEverythingSelected ? (
    <Button
      variant="link"
      label={t('selectNone')}
      onPress={() => selection.replaceSelection([])}
    />
  ) : (
    <Button
      variant="link"
      label={t('selectAll')}
      isBusy={isLoading}
      isDisabled={photos.length === 0}
      onPress={selectAll}
    />
  );
});
