import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { usePlatform } from '@/store';
import { SelectionStore } from '@/store/SelectionStore';

/** Returns the screen's SelectionStore. Android's back button ends its mode. */
export function useSelection() {
  const { backButton } = usePlatform();
  const [selection] = useState(() => new SelectionStore());

  useFocusEffect(
    useCallback(
      () =>
        backButton.subscribe(() => {
          const wasActive = selection.isActive;
          selection.endSelection();
          return wasActive;
        }),
      [backButton, selection],
    ),
  );

  return selection;
}
