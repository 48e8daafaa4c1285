import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function that calls `onClose`, after asking if `hasChanges`. */
export function useConfirmedClose(hasChanges, onClose) {
  const confirmDiscard = useConfirmDiscard();

  return async function closeEditor() {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  };
}
