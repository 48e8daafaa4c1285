import { useTranslation } from 'react-i18next';
import { useConfirm } from '../OverlayProvider/OverlayProvider';

/** Returns a function that resolves with whether to discard unsaved changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation('common');
  const confirm = useConfirm();

  return function confirmDiscard() {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  };
}
