import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePresence } from '@/theme';

/**
 * Returns `confirm`, and the props of the dialog to draw, or null. `confirm`
 * resolves only once the dialog has unmounted, because its caller may open a
 * sheet, and iOS refuses to present one modal while another is on screen.
 */
export function useConfirmationState() {
  const [openDialog, setOpenDialog] = useState(null);
  const resolveRef = useRef(null);
  const { value: dialog, isExiting } = usePresence(openDialog);

  // The cleanup runs after the commit that removes or replaces `dialog`.
  useEffect(() => dialog?.resolveAnswer, [dialog]);

  const confirm = useCallback(options => {
    Keyboard.dismiss();
    // A dialog that is replaced before its answer counts as declined.
    resolveRef.current?.();

    return new Promise(resolve => {
      let answer = null;
      const resolveAnswer = () => resolve(answer ?? false);
      resolveRef.current = resolveAnswer;
      setOpenDialog({
        ...options,
        resolveAnswer,
        onAnswer: isConfirmed => {
          // The back button still works during the exit animation.
          answer ??= isConfirmed;
          setOpenDialog(null);
        },
      });
    });
  }, []);

  return { confirm, confirmation: dialog && { ...dialog, isExiting } };
}
