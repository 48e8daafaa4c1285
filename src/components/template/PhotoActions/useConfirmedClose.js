import { useTranslation } from 'react-i18next';
import { useConfirm } from '../OverlayProvider/OverlayProvider';

/** Returns a function that calls `onClose`, after asking if `hasChanges`. */
export function useConfirmedClose(hasChanges, onClose) {
  const { t } = useTranslation('selection');
  const confirm = useConfirm();

  return async function closeEditor() {
    const canClose =
      !hasChanges ||
      (await confirm({
        title: t('discard.title'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  };
}
