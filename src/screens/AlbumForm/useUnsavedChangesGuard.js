import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '@/components/template';

/** Asks before the close button, the back button or a swipe leaves the form. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
