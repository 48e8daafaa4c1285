import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from '@/components/template';

/** Asks before the close button, the back button or a swipe leaves the form. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation('albumForm');
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    Keyboard.dismiss();
    const shouldDiscard = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
}
